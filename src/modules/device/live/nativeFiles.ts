import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import Share, { type ShareOptions } from 'react-native-share';
import type { Files, Outcome, PickedFile, TextFile } from '../files';
import { toPickedFiles } from './nativePickedFiles';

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

async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const documents = await unlessCancelled(pick({ allowMultiSelection: multiple }));
  return documents ? toPickedFiles(documents) : [];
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

  pick: async () => (await pickFiles({ multiple: false }))[0] ?? null,

  pickMany: () => pickFiles({ multiple: true }),

  shareFile: async (file) => openShareSheet({ url: await cachedUri(file), type: file.mimeType }),

  shareText: (message) => openShareSheet({ message }),
};
