import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { LoggerError } from '../loggerError';
import type { Pace } from '../pace';
import { rawText, type Table } from './table';

interface Scan {
  /** The row of the head after which to start. */
  afterRow: number;
  columns: number[];
  /** Only `columns` are filled in. */
  onRow: (cells: string[]) => void;
}

const CHUNK_BYTES = 8192;
const MAX_COLUMNS = 500;

/**
 * Cuts out only the wanted cells, about five of a logger's dozens. A pattern does it in native
 * code, which matters on Hermes. Each part of it is optional, so it never has to backtrack.
 */
function cellPicker(delimiter: string, columns: number[]): (line: string) => string[] {
  const all = range(Math.max(...columns) + 1);
  if (all.length > MAX_COLUMNS) throw new LoggerError('damaged');
  const toNextCell = `[^${delimiter}]*[${delimiter}]?`;
  const take = `"?((?<=")[^"]*|[^${delimiter}]*)${toNextCell}`;
  const skip = `()(?:"[^"]*")?${toNextCell}`;
  const row = new RegExp(all.map((column) => (columns.includes(column) ? take : skip)).join(''));
  return (line) => row.exec(line)?.slice(1) ?? [];
}

/** None if a quote is left open. */
function countCells(line: string, delimiter: string): number {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return errors.length > 0 ? 0 : (data[0]?.length ?? 0);
}

/** Walks the rows of figures a chunk at a time, and refuses a file that ends within a row. */
export async function scanRows(table: Table, scan: Scan, pace: Pace): Promise<void> {
  const { afterRow, columns, onRow } = scan;
  const { bytes, delimiter, newline } = table;
  const pickCells = cellPicker(delimiter, columns);
  let lastLine = '';
  let rest = '';

  for (let at = table.rowEnds[afterRow] ?? Infinity; at < bytes.length; at += CHUNK_BYTES) {
    await pace(at / bytes.length);
    const lines = (rest + rawText(bytes, at, CHUNK_BYTES)).split(newline);
    rest = lines.pop() ?? '';
    if (rest.length > CHUNK_BYTES) throw new LoggerError('damaged');
    lines.forEach((line) => onRow(pickCells(line)));
    lastLine = lines.pop() ?? lastLine;
  }

  if (rest.trim() === '') return;
  const cells = pickCells(rest);
  const width = Math.max(cells.length, countCells(lastLine, delimiter));
  if (countCells(rest, delimiter) < width) throw new LoggerError('cutOff');
  onRow(cells);
}
