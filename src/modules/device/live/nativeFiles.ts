import { CachesDirectoryPath, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share, { type ShareOptions } from 'react-native-share';
import type { Files, Outcome, PickedFile, TextFile } from '../files';

/** The system's sheets take a file's address, not its text. */
async function cachedUri({ name, text }: TextFile): Promise<string> {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
  return encodeURI(`file://${path}`);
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

async function localCopyOf(uri: string): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURI(copy.localUri).replace(/^file:\/\//, '');
  return { sizeBytes: (await stat(path)).size, readText: () => readFile(path, 'utf8') };
}

export const nativeFiles: Files = {
  async save(file) {
    const sourceUris = [await cachedUri(file)];
    const saved = await unlessCancelled(
      saveDocuments({ sourceUris, copy: true, fileName: file.name, mimeType: file.mimeType }),
    );
    if (saved?.[0].error) throw new Error(saved[0].error);
    return saved ? 'saved' : 'cancelled';
  },

  async pick() {
    const picked = await unlessCancelled(pick());
    return picked && localCopyOf(picked[0].uri);
  },

  shareFile: async (file) => openShareSheet({ url: await cachedUri(file), type: file.mimeType }),

  shareText: (message) => openShareSheet({ message }),
};
