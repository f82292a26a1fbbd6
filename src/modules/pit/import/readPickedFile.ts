import type { PickedFile } from '../../device/files';
import { LoggerError, type LoggerFailure } from '../../logger/loggerError';
import type { ReadOptions } from '../../logger/pace';
import { MAX_FILE_BYTES, readSession } from '../../logger/readSession';
import type { LoggerSession } from '../../logger/session';

/** `unreadable`: the device could not hand the file over. */
export type FileFailure = Exclude<LoggerFailure, 'cancelled'> | 'unreadable';

export type ReadFile = { name: string } & ({ session: LoggerSession } | { failure: FileFailure });

async function read(file: PickedFile, options: ReadOptions): Promise<LoggerSession> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new LoggerError('tooLarge');
  return readSession({ name: file.name, bytes: await file.readBytes() }, options);
}

/** Never rejects, so that one bad file cannot stop the others. `null` once it is cancelled. */
export async function readPickedFile(
  file: PickedFile,
  options: ReadOptions = {},
): Promise<ReadFile | null> {
  const { name } = file;
  try {
    const session = await read(file, options);
    return options.signal?.aborted ? null : { name, session };
  } catch (error) {
    const failure = error instanceof LoggerError ? error.failure : 'unreadable';
    return failure === 'cancelled' || options.signal?.aborted ? null : { name, failure };
  }
}
