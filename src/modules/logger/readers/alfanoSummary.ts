import { findChannels, type Channel } from '../channels';
import { readNumber } from '../csv/readNumber';
import { scanRows } from '../csv/scanRows';
import { columnOf, rowNaming, type Table } from '../csv/table';
import type { Pace } from '../pace';
import { readStart } from '../readStart';
import { addLap, raisePeaks, type RecordedLap, type Recording } from '../recording';

const DATE = /^\d+\W\w+\W\d+$/;
const TRACK_DECORATION = /^\*P\*\s*|\s\d\d?[/.-]\d\d?[/.-]\d{2,4}$/g;
/** Every figure is whole, so a mark that a spreadsheet added can only group thousands. */
const GROUP_MARKS = ',.';

/** Speeds and temperatures are in tenths. */
function maximumChannels(names: string[]): Channel[] {
  const maxima = names.map((name) => /^max[\s_.-]*(.*)/i.exec(name)?.[1] ?? '');
  return findChannels(maxima).map((channel) => ({
    ...channel,
    groupMarks: GROUP_MARKS,
    toMetric: (reading) => (channel.measures === 'rpm' ? reading : reading / 10),
  }));
}

/** The `SN….csv` of an Alfano archive: a line about the session, then a table with a row per lap. */
export async function readAlfanoSummary(table: Table, pace: Pace): Promise<Recording | null> {
  const namesRow = rowNaming(table, 'lap', 'timelap');
  const names = table.head[namesRow];
  if (!names) return null;

  const timeColumn = columnOf(names, 'timelap');
  const lapColumn = columnOf(names, 'lap');
  const channels = maximumChannels(names);
  const laps: RecordedLap[] = [];

  function onRow(cells: string[]): void {
    if (Number.isNaN(readNumber(cells[lapColumn]))) return;
    const lap = addLap(laps, readNumber(cells[timeColumn], GROUP_MARKS) / 1000, channels);
    raisePeaks(lap, channels, cells);
  }

  const columns = [lapColumn, timeColumn, ...channels.map(({ column }) => column)];
  await scanRows(table, { afterRow: namesRow, columns, onRow }, pace);

  const about = table.head.slice(0, namesRow).find(([date = '']) => DATE.test(date));
  const [date, time, , , track] = about ?? [];
  const trackName = track?.replace(TRACK_DECORATION, '').trim();
  return { format: 'alfanoSummary', start: readStart(date, time), trackName, channels, laps };
}
