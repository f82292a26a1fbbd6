import { medianBy } from 'es-toolkit';
import { isWithin } from '../../../utils/numbers';
import { readNumber } from '../csv/readNumber';
import { segmentsEndingAt, type AimHeader, type Segment } from './aimSegments';

/** As shares of the median. Tighter below it, where an in-lap would pass for the best lap. */
const WHOLE_LAP = { min: 0.95, max: 1.15 };

/** The markers share one cell, and the first and last segments may be whole laps. */
export function raceStudio2Segments(header: AimHeader): Segment[] {
  const markers =
    header
      .get('beaconmarkers')
      ?.join(' ')
      .match(/\d+([.,]\d+)?/g) ?? [];
  const segments = segmentsEndingAt(markers.map((marker) => readNumber(marker)));
  const inner = segments.filter(({ isTimed }) => isTimed);
  const medianS = medianBy(inner.length > 0 ? inner : segments, ({ timeS }) => timeS);

  return segments.map((segment) => ({
    ...segment,
    isTimed: segment.isTimed || isWithin(segment.timeS / medianS, WHOLE_LAP),
  }));
}

/** Turns a clock that restarts each lap, read in order, into the time since the session's start. */
export function sessionClock(segments: Segment[]): (clockS: number) => number {
  let restarts = 0;
  let lapStartS = 0;
  let previousS = -Infinity;
  return (clockS) => {
    if (clockS < previousS) lapStartS = segments[restarts++]?.endS ?? Infinity;
    previousS = clockS;
    return lapStartS + clockS;
  };
}
