import { airAtTrack } from '../weather/airAtTrack';
import type { Run } from './run';
import type { Setup } from './setup';
import type { Track } from './track';

/** About 1 % of air density. */
const SAME_HEIGHT_M = 100;

/**
 * The record once its track is no longer at `wasM`. Otherwise today's air would follow the new
 * altitude and the log's would not, and the gap would be jetted for.
 */
export function atAltitudeOf<T extends Setup | Run>(
  track: Track,
  wasM: number | null,
  record: T,
): T {
  const { air } = record;
  const { altitudeM } = track;
  if (!air?.conditions || altitudeM === null || altitudeM === wasM) return record;
  if (air.reported) return { ...record, air: airAtTrack(air, track) ?? air };

  // A note of Spillo 1.0 does not say whether its pressure was measured or fetched for another height.
  const isFar = (otherM: number | null): boolean =>
    otherM === null || Math.abs(otherM - altitudeM) > SAME_HEIGHT_M;
  const isInDoubt = air.readAt === null && isFar(air.place.altitudeM) && isFar(wasM);
  return isInDoubt && 'isAirAssumed' in record ? { ...record, isAirAssumed: true } : record;
}
