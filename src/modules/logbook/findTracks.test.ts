import { GARDA, HILLS, kmNorth } from '../../../test/support/airs';
import { circuitOfRow } from '../circuits/circuit';
import { rows } from '../circuits/circuits.json';
import { createLocale } from '../i18n/locale';
import { draftOfFound, findTracks, nameOfFound, nearestTracks } from './findTracks';
import { trackSchema } from './track';

const locale = createLocale({ language: 'en', units: 'metric' });
const circuits = rows.map(circuitOfRow);
const names = (found) => found.map((each) => nameOfFound(each, locale));
const find = (query, tracks = []) => findTracks({ tracks, circuits }, query);

it('can make a track of every bundled circuit', () => {
  const fields = trackSchema.pick({ name: true, coordinates: true });
  const unfit = circuits.filter(
    (each) => !fields.safeParse(draftOfFound(each, [], locale)).success,
  );
  expect([circuits.length, unfit]).toEqual([2092, []]);
});

test.each([
  ['south garda', 'South Garda Karting'],
  [' LONATO ', 'South Garda Karting'],
  ['garda sou', 'South Garda Karting'],
  ['aristobulo', 'Circuit near Aristóbulo del Valle'],
])('%j finds %s first', (query, name) => {
  expect(names(find(query))[0]).toBe(name);
});

it('ignores strokes and hyphens as it does accents', () => {
  expect(find('bialystok')[0].towns).toContain('Białystok');
  expect(find('saint amand')).toEqual(find('Saint-Amand'));
});

it('finds the user’s own track in place of the circuit that it is', () => {
  expect(find('lonato', [HILLS, GARDA])).toEqual([GARDA]);
  expect(find('hills', [GARDA, HILLS])[0]).toBe(HILLS);
  expect(find('', [HILLS, GARDA])).toEqual([HILLS, GARDA]);
});

it('lists the nearest first, and tracks with no coordinates last', () => {
  const unplaced = { ...HILLS, coordinates: null };
  const nearest = names(nearestTracks({ tracks: [unplaced], circuits }, kmNorth(1)));
  expect([nearest[0], nearest.at(-1)]).toEqual(['South Garda Karting', 'Hills']);
});

it('joins a circuit to its namesake, unless that is somewhere else', () => {
  const [circuit] = find('lonato');
  const beside = (track) => draftOfFound(circuit, [{ ...track, name: circuit.name }], locale);
  const { coordinates } = circuit;
  expect(beside({ ...GARDA, coordinates: null })).toMatchObject({
    id: 'garda',
    altitudeM: 130,
    coordinates,
  });
  expect(beside({ ...GARDA, coordinates: kmNorth(1) }).coordinates).toEqual(kmNorth(1));
  expect(beside(HILLS)).toEqual({
    name: 'South Garda Karting (2)',
    lengthM: null,
    altitudeM: null,
    coordinates,
  });
});
