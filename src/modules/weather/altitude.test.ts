import { aFetchedAir, GARDA, kmNorth } from '../../../test/support/airs';
import { anAir } from '../../../test/support/builders';
import { airAtTrack } from './airAtTrack';
import {
  atCorrectedAltitude,
  gpsAltitudeAt,
  likeliestAltitudeM,
  mayBeSeaLevel,
  needsAltitude,
} from './altitude';

test.each([
  [1013, 100, 0, false],
  [1013, 101, 0, true],
  [1006, 130, 0, true],
  [1005, 130, 0, false],
  [962, 900, 0, true],
  [961, 900, 0, false],
  [1009, 135, 130, false],
  [1009, 900, 130, true],
])('%d hPa at %d m, last accepted at %d m, is doubted: %s', (hPa, altitudeM, atM, isDoubted) => {
  expect(mayBeSeaLevel(hPa, altitudeM, atM)).toBe(isDoubted);
});

test.each([
  ['in the paddock', kmNorth(0.9), 131.6, 132],
  ['at a hotel up the road', kmNorth(1.1), 400, null],
  ['with no altitude', kmNorth(0), null, null],
  ['with an absurd altitude', kmNorth(0), 9000, null],
  ['with no position', null, 130, null],
])('a device %s', (_case, coordinates, altitudeM, taken) => {
  expect(gpsAltitudeAt(GARDA.coordinates, { coordinates, altitudeM })).toBe(taken);
});

it('gives a track with no coordinates no GPS altitude, since the user may be at home', () => {
  expect(gpsAltitudeAt(null, GARDA)).toBeNull();
});

it('believes the GPS over a reading’s own altitude only where they are over 100 m apart', () => {
  expect([null, 500, 499, 701].map((gpsM) => likeliestAltitudeM(600, gpsM))).toEqual([
    600, 600, 499, 701,
  ]);
});

it('carries a corrected altitude to the next reading, on the same spot only', () => {
  const corrected = airAtTrack(aFetchedAir(), GARDA);
  const at = (km, altitudeM = 600) =>
    aFetchedAir({ place: { coordinates: kmNorth(km), altitudeM } });
  expect(atCorrectedAltitude(at(0), corrected)).toEqual(corrected);
  expect(atCorrectedAltitude(at(2), corrected)).toEqual(at(2));
  for (const uncorrected of [aFetchedAir(), anAir({ place: GARDA }), null])
    expect(atCorrectedAltitude(at(0, 200), uncorrected)).toEqual(at(0, 200));
});

it('needs a track’s altitude only for a pressure that was given for some other height', () => {
  const unsurveyed = { ...GARDA, altitudeM: null };
  expect(needsAltitude(aFetchedAir(), unsurveyed)).toBe(true);
  expect(needsAltitude(aFetchedAir(), GARDA)).toBe(false);
  expect(needsAltitude(anAir(), unsurveyed)).toBe(false);
});
