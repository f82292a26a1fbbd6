import { aTrack } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import {
  atDevice,
  isTrackTyped,
  placeOf,
  trackForm,
  trackFormSchema,
  withCoordinatesApart,
} from './trackForm';

const locale = createLocale({ language: 'en', units: 'metric' });
const typed = (text) => ({ text, exact: null });
const GARDA = aTrack({ id: 'garda' });
const [blank, garda] = [null, GARDA].map((track) => trackForm(track, locale));

test.each([
  ['52.52, 13.405', 52.52, 13.405],
  ['52.52,13.405', 52.52, 13.405],
  ['45,4253 10,5053', 45.4253, 10.5053],
  ['45,4253, 10,5053', 45.4253, 10.5053],
  ['(-33.176; -64.9981)', -33.176, -64.9981],
  [`48°17'24.45"N 3°30'00"W`, 48.290125, -3.5],
  [`N 48° 17.4075' E 3° 30'`, 48.290125, 3.5],
])('%j pasted into one field fills both', (text, lat, lon) => {
  const form = withCoordinatesApart({ ...blank, lat: typed(text) }, 'lat');
  expect(placeOf(form, locale).coordinates).toEqual({ lat, lon });
});

test.each(['45,42', '45 25', `48° 17' 24.45"`, '10° 30.5 E', '52.52,'])('%j is no pair', (text) => {
  expect(withCoordinatesApart({ ...blank, lon: typed(text) }, 'lon')).toBeNull();
});

it('takes the device’s position, and its altitude only into a blank', () => {
  const device = { coordinates: { lat: 45.123456, lon: 10 }, altitudeM: 161.6 };
  expect(placeOf(atDevice(blank, device, locale), locale)).toEqual({
    coordinates: { lat: 45.1235, lon: 10 },
    altitudeM: 162,
  });
  expect(placeOf(atDevice(garda, device, locale), locale).altitudeM).toBe(130);
});

it('tells typing from a track that was picked', () => {
  const circuit = trackForm(aTrack(), locale);
  const unplaced = trackForm({ ...GARDA, coordinates: null }, locale);
  expect([blank, garda, circuit, unplaced].some(isTrackTyped)).toBe(false);
  expect(
    [
      { ...blank, name: 'Mine' },
      { ...garda, lengthM: typed('900') },
    ].every(isTrackTyped),
  ).toBe(true);
});

describe('the track editor', () => {
  const schema = trackFormSchema([GARDA, aTrack({ id: 'sarno', name: 'Sarno' })], locale);

  it('needs a name and nothing else', () => {
    expect(schema.parse(garda)).toEqual(GARDA);
    expect(schema.parse({ ...blank, name: ' Ala ' })).toEqual({
      name: 'Ala',
      lengthM: null,
      coordinates: null,
      altitudeM: null,
    });
  });

  test.each([
    [{ name: '' }, 'name', 'Required'],
    [{ name: 'SARNÒ' }, 'name', 'Another track has this name'],
    [{ lon: typed('') }, 'lon', 'Give both coordinates'],
    [{ lat: typed('') }, 'lat', 'Give both coordinates'],
  ])('refuses %j', (edit, field, message) => {
    expect(schema.safeParse({ ...garda, ...edit }).error.issues).toMatchObject([
      { path: [field], message },
    ]);
  });
});
