import { strFromU8, strToU8 } from 'fflate';
import Papa from 'papaparse';

/** A CSV file of which only the first rows are parsed. */
export interface Table {
  bytes: Uint8Array;
  delimiter: string;
  newline: '\n' | '\r';
  head: string[][];
  /** The byte at which each row of the head ends. */
  rowEnds: number[];
}

export const DELIMITERS = [',', ';', '\t', '|'];

const HEAD_BYTES = 32_768;
const HEAD_ROWS = 40;
const BYTE_ORDER_MARK = '\xef\xbb\xbf';
const UTF8_CHARACTER =
  /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3}/g;

/** One character for each byte, so that a place in the text is the same place in the file. */
export function rawText(bytes: Uint8Array, start: number, length: number): string {
  return strFromU8(bytes.subarray(start, start + length), true);
}

/** Race Studio 2 writes Latin-1, which raw text already is. The others write UTF-8. */
function cellText(raw: string): string {
  return raw.replace(UTF8_CHARACTER, (character) => strFromU8(strToU8(character, true))).trim();
}

export function openTable(file: Uint8Array, delimiter: string): Table {
  const bytes = rawText(file, 0, 3) === BYTE_ORDER_MARK ? file.subarray(3) : file;
  const text = rawText(bytes, 0, HEAD_BYTES);
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(text) ? '\r' : '\n';
  const table: Table = { bytes, delimiter, newline, head: [], rowEnds: [] };
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    preview: HEAD_ROWS,
    step: ({ data, meta }) => {
      table.head.push(data.map(cellText));
      table.rowEnds.push(meta.cursor);
    },
  });
  return table;
}

/** A name without case, spaces or punctuation. */
export function keyOf(name = ''): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function columnOf(names: string[], key: string): number {
  return names.findIndex((name) => keyOf(name) === key);
}

/** The first row of the head that has all these names, or −1. */
export function rowNaming({ head }: Table, ...keys: string[]): number {
  return head.findIndex((names) => keys.every((key) => columnOf(names, key) >= 0));
}
