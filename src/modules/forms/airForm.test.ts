import { aFetchedAir, GARDA, HILLS, READ_AT } from '../../../test/support/airs';
import { anAir } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { airAtTrack } from '../weather/airAtTrack';
import { airOfDensity } from '../weather/airValue';
import { UNKNOWN_PLACE } from '../weather/place';
import { airForm, airOfForm, fetchedInto } from './airForm';

const locale = createLocale({ language: 'en', units: 'metric' });
const typed = (text) => ({ text, exact: null });
const airAfter = (start, track, edit = {}) =>
  airOfForm({ ...airForm(start, track, locale), ...edit }, track, locale);

it('keeps a gauge’s density alone, with its track and time, and invents no weather', () => {
  expect(airAfter(aFetchedAir(), GARDA, { gauge: typed('1.262'), typedFor: READ_AT })).toEqual({
    density: 1.262,
    conditions: null,
    source: 'gauge',
    readAt: READ_AT,
    fetchedAt: null,
    station: null,
    place: { coordinates: GARDA.coordinates, altitudeM: 130 },
    trackId: 'garda',
    reported: null,
  });
});

test.each([aFetchedAir(), airOfDensity(1.2)])('gives untouched $source air back', (air) => {
  expect(airAfter(air, UNKNOWN_PLACE)).toEqual(air);
  expect(airAfter(air, GARDA)).toEqual(airAtTrack(air, GARDA));
});

it('gives no air for a gauge that is at fault or cleared, nor for a pressure in doubt', () => {
  expect(airAfter(anAir(), UNKNOWN_PLACE, { gauge: typed('9'), typedFor: READ_AT })).toBeNull();
  expect(airAfter(airOfDensity(1.2), GARDA, { gauge: typed('') })).toBeNull();
  expect(airAfter(anAir(), HILLS)).toBeNull();
});

it('needs an altitude for typed weather, so that the pressure can be questioned', () => {
  const figures = { tempC: typed('20'), humidityPct: typed('50'), pressureHpa: typed('990') };
  const typedAt = (track) =>
    airAfter(null, track, { weather: { ...airForm(null, track, locale).weather, ...figures } });
  expect(typedAt(UNKNOWN_PLACE)).toBeNull();
  expect(typedAt(GARDA).conditions.pressureHpa).toBe(990);
});

it('drops a gauge’s reading for a fetched one', () => {
  const gauged = { ...airForm(null, GARDA, locale), gauge: typed('1.1'), typedFor: '2026-01-01' };
  const form = fetchedInto(gauged, aFetchedAir(), GARDA, locale);
  expect(airOfForm(form, GARDA, locale)).toEqual(airAtTrack(aFetchedAir(), GARDA));
});
