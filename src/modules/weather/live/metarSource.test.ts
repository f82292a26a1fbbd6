import { loopbackServer } from '../../../../test/support/loopbackServer';
import { airDensity } from '../air';
import { createMetarSource } from './metarSource';

const NOW = new Date('2026-10-24T06:40:00Z');
const server = loopbackServer();

const minutesAgo = (minutes) => NOW.getTime() / 1000 - minutes * 60;
const report = (fields = {}) => ({
  icaoId: 'KDEN',
  name: 'Denver Intl',
  lat: 39.8466,
  lon: -104.6562,
  elev: 1656,
  obsTime: minutesAgo(15),
  temp: 15.6,
  dewp: -0.6,
  altim: 1017.4,
  ...fields,
});
const next = (fields) => report({ icaoId: 'NEAR', lat: 39.74, lon: -104.98, ...fields });

function fetchAt(lat = 39.7392, lon = -104.9847, signal = new AbortController().signal) {
  return createMetarSource({
    baseUrl: server.url,
    now: () => NOW,
    userAgent: 'Spillo/test',
  }).fetchNearest(lat, lon, signal);
}

it('turns QNH into the pressure at the station', async () => {
  server.reply = () => ({ body: [report()] });
  const reading = await fetchAt();
  expect(reading).toEqual({
    tempC: 15.6,
    humidityPct: expect.closeTo(33, 1),
    pressureHpa: expect.closeTo(833, 1),
    altitudeM: 1656,
    fetchedAt: NOW.toISOString(),
    observedAt: '2026-10-24T06:25:00.000Z',
    station: {
      id: 'KDEN',
      name: 'Denver Intl',
      distanceKm: expect.closeTo(30.5, 1),
      elevationM: 1656,
    },
  });
  expect(airDensity(reading)).toBeCloseTo(1.002, 3);
});

it('sends a rounded box and nothing else', async () => {
  server.reply = () => ({ body: [report()] });
  await fetchAt();
  expect(server.requests).toMatchObject([
    { path: '/api/data/metar', headers: { 'user-agent': 'Spillo/test' } },
  ]);
  expect(server.requests[0].query).toEqual({ bbox: '39.2,-105.65,40.2,-104.35', format: 'json' });
});

test.each([
  ['three hours old', { obsTime: minutesAgo(180) }],
  ['without a dew point', { dewp: undefined }],
  ['with a null temperature', { temp: null }],
  ['without a height', { elev: null }],
  ['with its pressure in inches', { altim: 30.04 }],
])('passes over a nearer report that is %s', async (_case, fault) => {
  server.reply = () => ({ body: [next(fault), report()] });
  expect((await fetchAt()).station.id).toBe('KDEN');
});

it('takes the newest report of the nearest station, and reads 0 as a value', async () => {
  server.reply = () => ({
    body: [
      report(),
      next({ temp: 0, dewp: 0.5, elev: 0, obsTime: minutesAgo(5) }),
      next({ obsTime: minutesAgo(65) }),
    ],
  });
  expect(await fetchAt()).toMatchObject({ tempC: 0, humidityPct: 100, altitudeM: 0 });
});

it('widens the search once, then gives up', async () => {
  server.reply = () => ({ status: 204 });
  await expect(fetchAt(0, 0)).rejects.toMatchObject({ failure: 'noStation' });
  expect(server.requests.map(({ query }) => query.bbox)).toEqual([
    '-0.5,-0.5,0.5,0.5',
    '-1.5,-1.5,1.5,1.5',
  ]);
});

it('looks on both sides of the date line', async () => {
  server.reply = ({ bbox }) =>
    bbox === '-0.5,-180,0.5,-179.6' ? { body: [report({ lat: 0, lon: -179.9 })] } : { status: 204 };
  expect((await fetchAt(0, 179.9)).station.distanceKm).toBeCloseTo(22.2, 1);
  expect(server.requests).toHaveLength(2);
});

test.each([
  [{ status: 400, body: { status: 'error' } }, 'refused'],
  [{ status: 403, body: '<html>Forbidden</html>' }, 'refused'],
  [{ status: 429 }, 'refused'],
  [{ body: '<html>Sign in to Paddock Wi-Fi</html>' }, 'malformed'],
  [{ body: '[{"icaoId":"KD' }, 'malformed'],
  [{ body: { rows: [] } }, 'malformed'],
])('fails on %j as %s, without trying again', async (answer, failure) => {
  server.reply = () => answer;
  await expect(fetchAt()).rejects.toMatchObject({ failure });
  expect(server.requests).toHaveLength(1);
});

describe('a service that never answers', () => {
  beforeEach(() => {
    server.reply = () => null;
  });
  afterEach(() => jest.useRealTimers());

  it('times out 10 s after the first request, however many follow', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    server.reply = () => {
      jest.advanceTimersByTime(5000);
      return server.requests.length === 1 ? { status: 204 } : null;
    };
    await expect(fetchAt()).rejects.toMatchObject({ failure: 'timeout' });
    expect(server.requests).toHaveLength(2);
  });

  it('is unreachable once the connection drops', async () => {
    server.nextRequest().then(server.hangUp);
    await expect(fetchAt()).rejects.toMatchObject({ failure: 'unreachable' });
  });

  it('can be given up on', async () => {
    const controller = new AbortController();
    server.nextRequest().then(() => controller.abort());
    await expect(fetchAt(0, 0, controller.signal)).rejects.toThrow();
  });
});
