import { greatCircleKm } from '../../utils/geography';
import { roundTo } from '../../utils/numbers';
import { minutesApart } from '../../utils/time';
import { type Conditions, pressureAfterClimbHpa, stationPressureHpa } from './air';
import { type Air, airOfConditions, conditionsSchema } from './airValue';
import type { TrackPlace } from './place';

/** Within this distance, two positions share their weather. */
export const SAME_PLACE_KM = 10;

/** For this long either side of a reading, the air counts as unchanged. */
export const AIR_LASTS_MINUTES = 90;

export function isAirOfTime({ readAt }: Air, moment: string | Date): boolean {
  return readAt !== null && minutesApart(readAt, moment) <= AIR_LASTS_MINUTES;
}

export function isFromElsewhere(air: Air, track: TrackPlace): boolean {
  const isForThisTrack = air.trackId === track.id;
  // Typed air was read at the track itself, wherever its coordinates then said that it was.
  if (isForThisTrack && air.fetchedAt === null) return false;
  if (air.place.coordinates && track.coordinates)
    return greatCircleKm(air.place.coordinates, track.coordinates) > SAME_PLACE_KM;
  return air.trackId !== null && !isForThisTrack;
}

function pressureAtHpa(
  altitudeM: number,
  { pressureHpa, atM }: NonNullable<Air['reported']>,
  conditions: Conditions,
): number {
  if (atM === altitudeM) return pressureHpa;
  return roundTo(
    atM === 'seaLevel'
      ? stationPressureHpa(pressureHpa, altitudeM)
      : pressureAfterClimbHpa({ ...conditions, pressureHpa }, altitudeM - atM),
    1,
  );
}

/**
 * The same air as an engine breathes it at this track, with the pressure moved to the track's
 * altitude. `null` for air from another place, and for a move that leaves the model's range.
 */
export function airAtTrack(air: Air, track: TrackPlace): Air | null {
  if (isFromElsewhere(air, track)) return null;
  const { altitudeM } = track;
  if (altitudeM === null) return air;

  const { conditions, reported } = air;
  const place = { ...air.place, altitudeM };
  if (!conditions || !reported) return { ...air, place };
  const moved = { ...conditions, pressureHpa: pressureAtHpa(altitudeM, reported, conditions) };
  return conditionsSchema.safeParse(moved).success
    ? airOfConditions(moved, { ...air, place })
    : null;
}
