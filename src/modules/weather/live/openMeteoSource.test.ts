import { loopbackServer } from '../../../../test/support/loopbackServer';
import { wallClockIn } from '../../../utils/wallClock';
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

// The service labels every hour by the one offset of its reply: no label is skipped or repeated.
test.each([
  {
    change: 'go forward, asked the day before',
    day: '2026-03-29',
    offsetS: 3600,
    firstHour: '2026-03-28T23:00:00Z',
    clocks: ['00:00', '01:00', '03:00', '04:00', '05:00'],
  },
  {
    change: 'go forward, asked afterwards',
    day: '2026-03-29',
    offsetS: 7200,
    firstHour: '2026-03-28T22:00:00Z',
    clocks: ['23:00', '00:00', '01:00', '03:00', '04:00'],
  },
  {
    change: 'go back, asked the day before',
    day: '2026-10-25',
    offsetS: 7200,
    firstHour: '2026-10-24T22:00:00Z',
    clocks: ['00:00', '01:00', '02:00', '02:00', '03:00'],
  },
  {
    change: 'go back, asked afterwards',
    day: '2026-10-25',
    offsetS: 3600,
    firstHour: '2026-10-24T23:00:00Z',
    clocks: ['01:00', '02:00', '02:00', '03:00', '04:00'],
  },
])(
  'keeps each hour with its air when the clocks $change',
  async ({ day, offsetS, firstHour, clocks }) => {
    const temperatures = [12, 11, 10, 9, 8];
    const hourly = {
      time: temperatures.map((_, hour) => `${day}T0${hour}:00`),
      temperature_2m: temperatures,
      relative_humidity_2m: temperatures.map(() => 80),
      surface_pressure: temperatures.map(() => 1002),
    };
    server.reply = () => ({
      body: {
        elevation: 130,
        timezone: 'Europe/Rome',
        utc_offset_seconds: offsetS,
        hourly_units: UNITS,
        hourly,
      },
    });

    const { hours, timeZone, utcOffsetS } = await source().fetchForecast(45.4, 10.5, signal);
    expect(hours.map(({ time, tempC }) => [Date.parse(time), tempC])).toEqual(
      temperatures.map((tempC, hour) => [Date.parse(firstHour) + hour * 3_600_000, tempC]),
    );
    const clockAt = wallClockIn(timeZone, utcOffsetS);
    expect(hours.map(({ time }) => clockAt(Date.parse(time)).time)).toEqual(clocks);
  },
);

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
