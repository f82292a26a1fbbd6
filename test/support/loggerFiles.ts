import { strFromU8, strToU8 } from 'fflate';
import { readSession, type LoggerFile } from '../../src/modules/logger/readSession';

export function textFile(text: string, name = 'session.csv'): LoggerFile {
  return { name, bytes: strToU8(text) };
}

/** The file after each replacement, all of which must find something to replace. */
export function edited(file: LoggerFile, ...edits: [string | RegExp, string][]): LoggerFile {
  const text = edits.reduce((before, [from, to]) => {
    const after = before.replace(from, to);
    if (after === before) throw new Error(`The file has no ${from}`);
    return after;
  }, strFromU8(file.bytes));
  return textFile(text, file.name);
}

export function cutAt(file: LoggerFile, length: number): LoggerFile {
  return { ...file, bytes: file.bytes.subarray(0, length) };
}

export function failureOf(file: LoggerFile): Promise<string> {
  return readSession(file).then(
    () => 'none',
    (error) => error.failure ?? error.stack,
  );
}
