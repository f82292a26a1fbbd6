import fc from 'fast-check';
import { aFetchedAir, GARDA, HILLS, kmNorth, READ_AT } from '../../../test/support/airs';
import { anAir } from '../../../test/support/builders';
import { airAtTrack, isAirOfTime } from './airAtTrack';
import { airOfDensity, airSchema } from './airValue';
import { UNKNOWN_PLACE } from './place';

const forGarda = aFetchedAir({ trackId: 'garda' });
const typedAtGarda = anAir({ trackId: 'garda', place: forGarda.place });

test.each([
  ['fetched 9.9 km away', aFetchedAir(), { ...GARDA, coordinates: kmNorth(9.9) }, true],
  ['fetched 10.1 km away', aFetchedAir(), { ...GARDA, coordinates: kmNorth(10.1) }, false],
  ['fetched for a neighbouring track', forGarda, { ...GARDA, id: 'other' }, true],
  ['fetched before its track was moved', forGarda, { ...HILLS, id: 'garda' }, false],
  ['typed before its track was moved', typedAtGarda, { ...HILLS, id: 'garda' }, true],
  ['typed at another track', typedAtGarda, HILLS, false],
  [
    'of another track, with no coordinates to go by',
    forGarda,
    { ...HILLS, coordinates: null },
    false,
  ],
  ['of this track, with no coordinates to go by', forGarda, { ...GARDA, coordinates: null }, true],
  ['of a track, once none is chosen', forGarda, UNKNOWN_PLACE, false],
  ['typed with no track', anAir(), HILLS, true],
])('air %s', (_case, air, track, isTaken) => {
  expect(airAtTrack(air, track) !== null).toBe(isTaken);
});

it('is 5.6 % denser 470 m below its station', () => {
  const moved = airAtTrack(aFetchedAir(), GARDA);
  expect(moved).toEqual(
    aFetchedAir({ pressureHpa: 997.9, place: { ...forGarda.place, altitudeM: 130 } }),
  );
  expect(moved.density / aFetchedAir().density).toBeCloseTo(1.056, 3);
});

it('brings a sea-level pressure up to the track', () => {
  const air = airSchema.parse(anAir({ reported: { pressureHpa: 1013.25, atM: 'seaLevel' } }));
  expect(airAtTrack(air, { ...GARDA, altitudeM: 500 }).conditions.pressureHpa).toBe(954.6);
});

it('does not round a pressure that is already at the track’s altitude', () => {
  const air = aFetchedAir({ pressureHpa: 945.25, reported: { pressureHpa: 945.25, atM: 600 } });
  expect(airAtTrack(air, { ...GARDA, altitudeM: 600 })).toEqual(air);
  expect(airAtTrack(air, { ...GARDA, altitudeM: null })).toBe(air);
});

test.each([anAir(), airOfDensity(1.2)])('never changes $source air, read at the kart', (air) => {
  expect(airSchema.parse(airAtTrack(air, HILLS))).toEqual({
    ...air,
    place: { coordinates: null, altitudeM: 900 },
  });
});

it('refuses a move that leaves the range', () => {
  expect(airAtTrack(aFetchedAir(), { ...GARDA, altitudeM: 4000 })).toBeNull();
});

it('ends the same after any detour', () => {
  const altitudes = fc.array(fc.integer({ min: -100, max: 2800 }));
  const move = (air, altitudeM) => airAtTrack(air, { ...GARDA, altitudeM });
  fc.assert(
    fc.property(altitudes, (detour) => {
      expect([...detour, 130].reduce(move, aFetchedAir())).toEqual(move(aFetchedAir(), 130));
    }),
  );
});

it('lasts 90 minutes either side of its reading', () => {
  const lasts = (minutes) =>
    isAirOfTime(forGarda, new Date(Date.parse(READ_AT) + minutes * 60_000));
  expect([-91, -90, 90, 91].map(lasts)).toEqual([false, true, true, false]);
  expect(isAirOfTime(anAir(), new Date(0))).toBe(false);
});
