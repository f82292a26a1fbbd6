import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share, { type ShareOptions } from 'react-native-share';
import type { Files, Outcome, TextFile } from '../files';

/** One folder, emptied before each use, so that copies of the log do not pile up in the cache. */
const OUTBOX = `${CachesDirectoryPath}/outbox`;

async function emptyOutbox(): Promise<void> {
  if (await exists(OUTBOX)) await unlink(OUTBOX);
}

/** The system's sheets take a file's address, not its text. */
async function cachedUri({ name, text }: TextFile): Promise<string> {
  await emptyOutbox();
  await mkdir(OUTBOX);
  await writeFile(`${OUTBOX}/${name}`, text, 'utf8');
  return encodeURI(`file://${OUTBOX}/${name}`);
}

async function unlessCancelled<T>(picking: Promise<T>): Promise<T | null> {
  try {
    return await picking;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function openShareSheet(options: ShareOptions): Promise<Outcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

async function readPicked(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURI(copy.localUri).replace(/^file:\/\//, '');
  return readFile(path, 'utf8').finally(() => void unlink(path));
}

export const nativeFiles: Files = {
  async save(file) {
    const sourceUris = [await cachedUri(file)];
    const saved = await unlessCancelled(
      saveDocuments({ sourceUris, copy: true, fileName: file.name, mimeType: file.mimeType }),
    );
    await emptyOutbox();
    if (saved?.[0].error) throw new Error(saved[0].error);
    return saved ? 'saved' : 'cancelled';
  },

  async pick() {
    const picked = await unlessCancelled(pick());
    return picked && { sizeBytes: picked[0].size ?? 0, readText: () => readPicked(picked[0].uri) };
  },

  shareFile: async (file) => openShareSheet({ url: await cachedUri(file), type: file.mimeType }),

  shareText: (message) => openShareSheet({ message }),
};
