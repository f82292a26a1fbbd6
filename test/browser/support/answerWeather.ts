import type { BrowserContext } from '@playwright/test';

const UNITS = { temperature_2m: '°C', relative_humidity_2m: '%', surface_pressure: 'hPa' };

/** Answers the real app's weather requests inside the browser, with made-up replies. */
export async function answerWeather(context: BrowserContext) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.42553, longitude: 10.50601 });

  await context.route('**/api/data/metar?*', (route) => {
    const report = {
      icaoId: 'LIPO',
      name: 'Brescia Montichiari',
      lat: 45.429,
      lon: 10.331,
      elev: 109,
      temp: 7,
      dewp: 3.8,
      altim: 1017,
    };
    return route.fulfill({ json: [{ ...report, obsTime: Date.now() / 1000 - 750 }] });
  });

  await context.route('https://api.open-meteo.com/**', (route) => {
    const hours = Array.from({ length: 72 }, (_, hour) => hour);
    const hourly = {
      time: hours.map((hour) =>
        new Date(new Date().setUTCHours(hour, 0)).toISOString().slice(0, 16),
      ),
      temperature_2m: hours.map((hour) => 26 + 6 * Math.sin(((hour - 9) * Math.PI) / 12)),
      relative_humidity_2m: hours.map(() => 55),
      surface_pressure: hours.map(() => 1004),
    };
    return route.fulfill({
      json: { elevation: 130, timezone: 'GMT', utc_offset_seconds: 0, hourly_units: UNITS, hourly },
    });
  });
}
