import { loopbackServer } from '../../../../test/support/loopbackServer';
import { createOpenMeteoSource } from './openMeteoSource';

const NOW = new Date('2026-06-05T08:05:00Z');
const UNITS = { temperature_2m: '°C', relative_humidity_2m: '%', surface_pressure: 'hPa' };
const VARIABLES = Object.keys(UNITS).join();
const CURRENT = {
  time: '2026-06-05T08:00',
  temperature_2m: 0,
  relative_humidity_2m: 72,
  surface_pressure: 837.6,
};
const REPLY = { elevation: 1599, utc_offset_seconds: 0, current_units: UNITS, current: CURRENT };

const server = loopbackServer();
const source = () => createOpenMeteoSource({ baseUrl: server.url, now: () => NOW });
const { signal } = new AbortController();

it('takes the surface pressure as it is', async () => {
  server.reply = () => ({ body: REPLY });
  expect(await source().fetchNearest(39.7392, -104.9847, signal)).toEqual({
    tempC: 0,
    humidityPct: 72,
    pressureHpa: 837.6,
    altitudeM: 1599,
    fetchedAt: NOW.toISOString(),
    observedAt: '2026-06-05T08:00:00.000Z',
    station: null,
  });
  expect(server.requests[0].path).toBe('/v1/forecast');
  expect(server.requests[0].query).toEqual({
    latitude: '39.74',
    longitude: '-104.98',
    current: VARIABLES,
  });
});

it('fetches three days in one request, in UTC, without the hours that lack a value', async () => {
  const hourly = {
    time: ['2026-06-05T00:00', '2026-06-05T01:00', '2026-06-05T02:00'],
    temperature_2m: [0, null, 9],
    relative_humidity_2m: [88, 90, 91],
    surface_pressure: [988.8, 988],
  };
  server.reply = () => ({
    body: {
      elevation: 0,
      timezone: 'Europe/Rome',
      utc_offset_seconds: 7200,
      hourly_units: UNITS,
      hourly,
    },
  });
  const forecast = await source().fetchForecast(45.4, 10.5, signal, 0);
  expect(forecast.hours).toEqual([
    { time: '2026-06-04T22:00:00.000Z', tempC: 0, humidityPct: 88, pressureHpa: 988.8 },
  ]);
  expect(server.requests.map(({ query }) => query)).toEqual([
    {
      latitude: '45.4',
      longitude: '10.5',
      elevation: '0',
      hourly: VARIABLES,
      forecast_days: '3',
      timezone: 'auto',
    },
  ]);
});

test.each([
  ['an error', { status: 400, body: { error: true, reason: 'Latitude' } }, 'refused'],
  [
    'other units',
    { body: { ...REPLY, current_units: { ...UNITS, temperature_2m: '°F' } } },
    'malformed',
  ],
  [
    'a missing value',
    { body: { ...REPLY, current: { ...CURRENT, surface_pressure: null } } },
    'malformed',
  ],
  [
    'a time that is none',
    { body: { ...REPLY, current: { ...CURRENT, time: 'soon' } } },
    'malformed',
  ],
])('fails on %s', async (_case, answer, failure) => {
  server.reply = () => answer;
  await expect(source().fetchNearest(0, 0, signal)).rejects.toMatchObject({ failure });
});
