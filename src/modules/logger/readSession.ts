import { DELIMITERS, openTable, rawText } from './csv/table';
import { LoggerError, type LoggerFailure } from './loggerError';
import { createPace, type Pace, type ReadOptions } from './pace';
import { readAim } from './readers/aim';
import { unpackSummary } from './readers/alfanoArchive';
import { readAlfanoSamples } from './readers/alfanoSamples';
import { readAlfanoSummary } from './readers/alfanoSummary';
import type { Recording } from './recording';
import type { LoggerSession } from './session';
import { toSession } from './toSession';
import { isZip } from './zip';

export interface LoggerFile {
  name: string;
  bytes: Uint8Array;
}

export const MAX_FILE_BYTES = 100_000_000;

/** Each gives `null` for a table that is not its own. The summary's mark is the weakest. */
const READERS = [readAim, readAlfanoSamples, readAlfanoSummary];

const BINARY_FORMATS = ['xrk', 'xrz', 'drk', 'uni'] as const;
const OLD_EXCEL_MARK = '\xd0\xcf\x11\xe0';

function whyUnread({ name, bytes }: LoggerFile): LoggerFailure {
  const opening = rawText(bytes, 0, 4096);
  if (/^(\xef\xbb\xbf)?\s*$/.test(opening)) return 'empty';
  if (/^\W*partiel\W+rpm/i.test(opening)) return 'alfanoLap';
  if (opening.startsWith(OLD_EXCEL_MARK)) return 'workbook';
  const format = BINARY_FORMATS.find((extension) => name.toLowerCase().endsWith(`.${extension}`));
  return format ?? (opening.includes('\0') ? 'binary' : 'foreign');
}

async function readCsv(file: LoggerFile, pace: Pace): Promise<Recording> {
  for (const delimiter of DELIMITERS) {
    const table = openTable(file.bytes, delimiter);
    for (const read of READERS) {
      await pace(0);
      const recording = await read(table, pace, file.name);
      if (recording) return recording;
    }
  }
  throw new LoggerError(whyUnread(file));
}

async function readArchive({ name, bytes }: LoggerFile, pace: Pace): Promise<Recording> {
  const summary = await readCsv({ name, bytes: await unpackSummary(bytes, pace) }, pace);
  return { ...summary, format: 'alfanoArchive' };
}

/** Goes by content, since people rename files. Rejects with a `LoggerError`. */
export async function readSession(
  file: LoggerFile,
  options: ReadOptions = {},
): Promise<LoggerSession> {
  if (file.bytes.length > MAX_FILE_BYTES) throw new LoggerError('tooLarge');
  const pace = createPace(options);
  const read = isZip(file.bytes) ? readArchive : readCsv;
  const session = toSession(await read(file, pace));
  options.onProgress?.(1);
  return session;
}
