import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import type { LoggerFile } from '../../src/modules/logger/readSession';

export type Row = (string | number)[];

export function csvFile(name: string, rows: Row[], config: Papa.UnparseConfig = {}): LoggerFile {
  const newline = config.newline ?? '\n';
  return { name, bytes: strToU8(Papa.unparse(rows, { ...config, newline }) + newline) };
}
