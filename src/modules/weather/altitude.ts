import { type Coordinates, greatCircleKm, type Place } from '../../utils/geography';
import { STANDARD_PRESSURE_HPA, stationPressureHpa } from './air';
import { airAtTrack } from './airAtTrack';
import type { Air } from './airValue';
import { altitudeSchema } from './place';

/** Within this distance, two positions share their altitude: a circuit and its paddock. */
const SAME_GROUND_KM = 1;

/** Android's GPS altitude is off by up to about 50 m, so only a larger gap is believed. */
const GPS_DOUBT_M = 100;

/** Over a smaller climb, taking one kind of pressure for the other costs about 1 % of density. */
const PRESSURE_DOUBT_M = 100;

function isSameGround(a: Coordinates | null, b: Coordinates | null): boolean {
  return a !== null && b !== null && greatCircleKm(a, b) <= SAME_GROUND_KM;
}

/** The device's altitude, if the device is at these coordinates. */
export function gpsAltitudeAt(coordinates: Coordinates | null, device: Place): number | null {
  const altitudeM = altitudeSchema.safeParse(device.altitudeM).data;
  return altitudeM !== undefined && isSameGround(coordinates, device.coordinates)
    ? Math.round(altitudeM)
    : null;
}

/** For a place whose altitude nobody has given. */
export function likeliestAltitudeM(readingM: number, gpsM: number | null): number {
  return gpsM !== null && Math.abs(gpsM - readingM) > GPS_DOUBT_M ? gpsM : readingM;
}

/** Fetching again on the same spot keeps the altitude that the earlier reading was moved to. */
export function atCorrectedAltitude(air: Air, earlier: Air | null): Air {
  if (!earlier?.reported || earlier.reported.atM === earlier.place.altitudeM) return air;
  if (!isSameGround(air.place.coordinates, earlier.place.coordinates)) return air;
  return airAtTrack(air, earlier.place) ?? air;
}

/** Whether this air's pressure is for an altitude that may not be the track's. */
export function needsAltitude(air: Air, track: Place): boolean {
  return track.altitudeM === null && typeof air.reported?.atM === 'number';
}

/**
 * Whether a typed pressure may well be a forecast's sea-level figure: it is nearer the standard
 * one at sea level than the one at this altitude. `acceptedAtM` is where it was last beyond doubt.
 */
export function mayBeSeaLevel(pressureHpa: number, altitudeM: number, acceptedAtM = 0): boolean {
  const usualHereHpa = stationPressureHpa(STANDARD_PRESSURE_HPA, altitudeM);
  return (
    altitudeM - acceptedAtM > PRESSURE_DOUBT_M &&
    pressureHpa > (STANDARD_PRESSURE_HPA + usualHereHpa) / 2
  );
}
