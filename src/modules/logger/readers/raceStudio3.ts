import { dropRightWhile, takeWhile } from 'es-toolkit';
import { readNumber } from '../csv/readNumber';
import { segmentsEndingAt, type AimHeader, type Segment } from './aimSegments';

const AGREES_WITHIN_S = 0.02;

/** As `1:02.304`. One that a spreadsheet has rounded to `01:02,3` is worth less than its markers. */
function readSegmentTime(text = ''): number {
  const [, minutes, seconds] = /^(\d+):(\d\d[.,]\d{3})$/.exec(text) ?? [];
  return readNumber(minutes) * 60 + readNumber(seconds);
}

/** Markers keep only six digits, so the segment times are preferred where they agree. */
export function raceStudio3Segments(header: AimHeader): Segment[] {
  // A spreadsheet pads the row, and its user may have typed beside it.
  const cells = takeWhile(header.get('beaconmarkers') ?? [], Boolean);
  const markers = dropRightWhile(
    cells.map((cell) => readNumber(cell)),
    Number.isNaN,
  );

  return segmentsEndingAt(markers).map((segment, index) => {
    const timeS = readSegmentTime(header.get('segmenttimes')?.[index]);
    return Math.abs(timeS - segment.timeS) <= AGREES_WITHIN_S ? { ...segment, timeS } : segment;
  });
}
