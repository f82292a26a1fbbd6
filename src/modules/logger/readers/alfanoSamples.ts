import { findChannels } from '../channels';
import { readNumber } from '../csv/readNumber';
import { scanRows } from '../csv/scanRows';
import { columnOf, rowNaming, type Table } from '../csv/table';
import { LoggerError } from '../loggerError';
import type { Pace } from '../pace';
import { readStart } from '../readStart';
import { addLap, raisePeaks, type RecordedLap, type Recording } from '../recording';
import type { SessionStart } from '../session';

const START_IN_NAME = /(?:^|\D)(\d\d)(\d\d)(\d\d)[_ -](\d\dH\d\d)/i;
/** Two samples at the slower rate. */
const LAST_SAMPLE_WITHIN_S = 0.2;

function startInName(fileName: string): SessionStart {
  const [, day, month, year, time] = START_IN_NAME.exec(fileName) ?? [];
  return time ? readStart(`20${year}-${month}-${day}`, time) : readStart();
}

/** Alfano's Excel export, and its Dashware export, which adds a title and units to the same rows. */
export async function readAlfanoSamples(
  table: Table,
  pace: Pace,
  fileName: string,
): Promise<Recording | null> {
  const namesRow = rowNaming(table, 'lap', 'timelap', 'time');
  if (namesRow < 0) return null;

  const [names = [], ...rows] = table.head.slice(namesRow);
  const units = rows.find((cells) => cells.some((cell) => cell.startsWith('[')));
  const channels = findChannels(names, units);
  const lapTimeColumn = columnOf(names, 'timelap');
  const clockColumn = columnOf(names, 'time');
  // The clock's first fractions show the decimal mark, and the other mark groups thousands.
  const groupMark = rows.some((cells) => cells[clockColumn]?.includes(',')) ? '.' : ',';

  const laps: RecordedLap[] = [];
  let lap: RecordedLap | undefined;
  let isWithinLap = false;

  function onRow(cells: string[]): void {
    const clockS = readNumber(cells[clockColumn], groupMark);
    // An empty row follows each lap.
    isWithinLap = false;
    if (Number.isNaN(clockS)) return;

    const lapTimeS = readNumber(cells[lapTimeColumn], groupMark);
    if (!Number.isNaN(lapTimeS)) lap = addLap(laps, lapTimeS, channels);
    if (!lap) return;
    raisePeaks(lap, channels, cells, groupMark);
    isWithinLap = clockS < lap.timeS - LAST_SAMPLE_WITHIN_S;
  }

  const columns = [lapTimeColumn, clockColumn, ...channels.map(({ column }) => column)];
  await scanRows(table, { afterRow: namesRow, columns, onRow }, pace);
  if (isWithinLap) throw new LoggerError('cutOff');

  const format = units ? 'alfanoDashware' : 'alfanoExcel';
  return { format, start: startInName(fileName), channels, laps };
}
