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
const LAST_SAMPLE_WITHIN_S = 1;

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
  const lapColumn = columnOf(names, 'lap');
  const lapTimeColumn = columnOf(names, 'timelap');
  const clockColumn = columnOf(names, 'time');
  // The clock shows the decimal mark, and the other one groups thousands. Rpm has no decimals.
  const groupMark = rows.some((cells) => cells[clockColumn]?.includes(',')) ? '.' : ',';
  const channels = findChannels(names, units).map((channel) => ({
    ...channel,
    groupMarks: channel.measures === 'rpm' ? ',.' : groupMark,
  }));

  const laps: RecordedLap[] = [];
  let lap: RecordedLap | undefined;
  let lapNumber: number | undefined;
  let clock: string | undefined;

  function onRow(cells: string[]): void {
    clock = cells[clockColumn];
    if (cells[lapColumn]?.trim()) {
      const number = readNumber(cells[lapColumn]);
      if (Number.isNaN(number)) return;
      if (number !== lapNumber) lap = addLap(laps, readNumber(cells[lapTimeColumn]), channels);
      lapNumber = number;
    }
    if (lap && clock) raisePeaks(lap, channels, cells);
  }

  const columns = [lapColumn, lapTimeColumn, clockColumn, ...channels.map(({ column }) => column)];
  await scanRows(table, { afterRow: namesRow, columns, onRow }, pace);
  // A whole file ends with the empty row that follows each lap, or else with the lap's end.
  const missingS = (lap?.timeS ?? 0) - readNumber(clock);
  if (missingS > LAST_SAMPLE_WITHIN_S) throw new LoggerError('cutOff');

  const format = units ? 'alfanoDashware' : 'alfanoExcel';
  return { format, start: startInName(fileName), channels, laps };
}
