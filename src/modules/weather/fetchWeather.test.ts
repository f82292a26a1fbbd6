import { createWeatherStandIns } from '../../../dev/standIns/weatherStandIns';
import { aFetchedAir, GARDA, HILLS, READ_AT } from '../../../test/support/airs';
import { LocationError } from '../device/locator';
import {
  availableService,
  fetchFailureOf,
  fetchForecast,
  fetchWeather,
  storedAirHere,
} from './fetchWeather';
import { placedForecastSchema } from './forecast';
import { UNKNOWN_PLACE } from './place';

const STAND_INS = createWeatherStandIns(
  () => new Date(READ_AT),
  () => 'answers',
);
const { signal } = new AbortController();
const UNSURVEYED = { ...GARDA, altitudeM: null };

const DENIED = { locate: () => Promise.reject(new LocationError('permissionDenied')) };
const deviceAt = (altitudeM, { coordinates } = GARDA) => ({
  locate: async () => ({ coordinates, altitudeM }),
});
const airAt = (track, locator, service = 'station', weatherSources = STAND_INS) =>
  fetchWeather({ locator, weatherSources }, service, track, signal);
const forecastAt = (track, locator, weatherSources = STAND_INS) =>
  fetchForecast({ locator, weatherSources }, track, signal);

test.each([
  ['the track’s altitude', GARDA, deviceAt(900), 130, 1004],
  ['a GPS altitude far from the station’s', UNKNOWN_PLACE, deviceAt(609), 609, 946.7],
  ['a GPS altitude far below the station’s', UNKNOWN_PLACE, deviceAt(8), 8, 1019.1],
  ['the station’s height when GPS is near it', UNKNOWN_PLACE, deviceAt(209), 109, 1006.6],
  ['the station’s height when there is no other', UNKNOWN_PLACE, deviceAt(null), 109, 1006.6],
  ['the GPS altitude at a track that has none', UNSURVEYED, deviceAt(609), 609, 946.7],
  ['the station’s height for a track elsewhere', UNSURVEYED, deviceAt(900, HILLS), 109, 1006.6],
  ['the station’s height when location is denied', UNSURVEYED, DENIED, 109, 1006.6],
])('gives a station’s pressure at %s', async (_case, track, locator, altitudeM, pressureHpa) => {
  expect(await airAt(track, locator)).toMatchObject({
    place: { altitudeM },
    conditions: { pressureHpa },
  });
});

it('keeps where and when the air is from, and asks no device where a surveyed track is', async () => {
  const locator = { locate: jest.fn() };
  expect(await airAt(GARDA, locator)).toMatchObject({
    source: 'station',
    readAt: '2026-06-05T07:47:30.000Z',
    fetchedAt: READ_AT,
    station: { id: 'LIPO' },
    place: { coordinates: GARDA.coordinates },
    trackId: 'garda',
    reported: { pressureHpa: 1006.6, atM: 109 },
  });
  expect(locator.locate).not.toHaveBeenCalled();
});

it('gives the model the track’s altitude, or else moves its pressure as a station’s', async () => {
  expect((await airAt(HILLS, DENIED, 'model')).reported.atM).toBe(900);
  expect(await airAt(UNSURVEYED, deviceAt(10), 'model')).toMatchObject({
    source: 'model',
    place: { altitudeM: 10 },
    conditions: { pressureHpa: 1018.5 },
  });
});

it('fetches a forecast for the track as it now is, or else for the device', async () => {
  const stored = async (...where) => placedForecastSchema.parse(await forecastAt(...where));
  const hills = { coordinates: HILLS.coordinates, altitudeM: 900 };
  expect(await stored(HILLS, deviceAt(130))).toMatchObject({ ...hills, trackId: 'hills' });
  expect(await stored(UNKNOWN_PLACE, deviceAt(900, HILLS))).toMatchObject({
    ...hills,
    trackId: null,
  });
  expect(await stored(GARDA, DENIED)).toEqual(await forecastAt(GARDA, DENIED));
});

const answering = (method, fields) => ({
  model: {
    [method]: async (...asked) => ({ ...(await STAND_INS.model[method](...asked)), ...fields }),
  },
});

test.each([
  ['permissionDenied', () => airAt(UNKNOWN_PLACE, DENIED)],
  ['noStation', () => airAt(GARDA, DENIED, 'station', { model: STAND_INS.model })],
  ['outOfRange', () => airAt(GARDA, DENIED, 'model', answering('fetchNearest', { tempC: -25 }))],
  ['outOfRange', () => airAt({ ...GARDA, altitudeM: 4000 }, DENIED)],
  ['malformed', () => forecastAt(GARDA, DENIED, answering('fetchForecast', { hours: [] }))],
  ['unreachable', () => Promise.reject(new Error('Anything else'))],
])('fails as %s', async (failure, fetching) => {
  expect(await fetching().catch(fetchFailureOf)).toBe(failure);
});

it('falls back on the model in a build with no stations', () => {
  expect(availableService(STAND_INS, 'station')).toBe('station');
  expect(availableService({ model: STAND_INS.model }, 'station')).toBe('model');
});

it('takes stored air only where it is from, asking the device if the track does not say', async () => {
  const here = (track, locator) => storedAirHere(aFetchedAir(), track, locator);
  expect((await here(GARDA, DENIED)).place.altitudeM).toBe(130);
  expect((await here(UNKNOWN_PLACE, deviceAt(150))).place.altitudeM).toBe(150);
  expect(await here(HILLS, deviceAt(130))).toBeNull();
  expect(await here({ ...HILLS, coordinates: null }, deviceAt(900, HILLS))).toBeNull();
  await expect(here(UNKNOWN_PLACE, DENIED)).rejects.toThrow(LocationError);
});
