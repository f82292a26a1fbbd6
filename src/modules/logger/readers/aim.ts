import { firstIndexWhere } from '../../../utils/firstIndexWhere';
import { findChannels } from '../channels';
import { readNumber } from '../csv/readNumber';
import { scanRows } from '../csv/scanRows';
import { keyOf, rowNaming, type Table } from '../csv/table';
import { LoggerError } from '../loggerError';
import type { Pace } from '../pace';
import { readStart } from '../readStart';
import { addLap, raisePeaks, type RecordedLap, type Recording } from '../recording';
import type { AimHeader, Segment } from './aimSegments';
import { raceStudio2Segments, sessionClock } from './raceStudio2';
import { raceStudio3Segments } from './raceStudio3';

/** An export of one lap has no markers, and a `Segment` such as `Lap 2 - 0:59.814`. */
function loneLap(header: AimHeader, durationS: number): Segment[] {
  const isLap = /^lap\s*\d+(\s*-\s*\d+:[\d.,]+)?$/i.test(header.get('segment')?.[0] ?? '');
  return isLap ? [{ endS: durationS, timeS: durationS, isTimed: true }] : [];
}

/** Race Studio's CSV: rows of key and value, then names, units and samples. */
export async function readAim(table: Table, pace: Pace): Promise<Recording | null> {
  if (rowNaming(table, 'format', 'aimcsvfile') < 0) return null;

  // `Time` starts both a key's row and the names, so the units are the landmark.
  const unitsRow = table.head.findIndex(([unit]) => ['s', 'sec'].includes(keyOf(unit)));
  const endsInHead = table.rowEnds.includes(table.bytes.length);
  if (unitsRow < 0) throw new LoggerError(endsInHead ? 'cutOff' : 'damaged');
  const rows = table.head.slice(0, unitsRow).filter(([key]) => key);
  const channels = findChannels(rows.pop() ?? [], table.head[unitsRow]);
  // Reversed, so that of two rows with one key the first is kept.
  const header: AimHeader = new Map(rows.reverse().map(([key, ...cells]) => [keyOf(key), cells]));
  const valueOf = (key: string): string | undefined => header.get(key)?.[0];

  const isVersion2 = header.has('datasource');
  const durationS = readNumber(valueOf('duration'));
  const marked = isVersion2 ? raceStudio2Segments(header) : raceStudio3Segments(header);
  const segments = marked.length > 1 ? marked : loneLap(header, durationS);
  const toSessionS = isVersion2 ? sessionClock(segments) : (clockS: number) => clockS;

  const laps: RecordedLap[] = [];
  const lapOfSegment = segments.map(
    ({ isTimed, timeS }) => isTimed && addLap(laps, timeS, channels),
  );

  function onRow(cells: string[]): void {
    const clockS = readNumber(cells[0]);
    if (Number.isNaN(clockS)) return;
    const sessionS = toSessionS(clockS);
    const lap = lapOfSegment[firstIndexWhere(segments, ({ endS }) => sessionS < endS)];
    if (lap) raisePeaks(lap, channels, cells);
  }

  const columns = [0, ...channels.map(({ column }) => column)];
  await scanRows(table, { afterRow: unitsRow, columns, onRow }, pace);

  return {
    format: isVersion2 ? 'raceStudio2' : 'raceStudio3',
    start: readStart(valueOf('date'), valueOf('time')),
    trackName: valueOf('venue') || valueOf('session'),
    durationS: Math.max(durationS || 0, ...segments.map(({ endS }) => endS)),
    channels,
    laps,
  };
}
