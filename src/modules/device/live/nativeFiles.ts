import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  type SaveDocumentsResponse,
} from '@react-native-documents/picker';
import Share, { type ShareOptions } from 'react-native-share';
import type { Files, Outcome, PickedFile, TextFile } from '../files';
import { discard, emptyCacheFolder } from './nativeCache';
import { toPickedFiles } from './nativePickedFiles';

/** The second of two quick taps finds the sheet open, which is no failure either. */
const CANCELLED_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** How the picker answers on Android when it cannot look up the name of the file that it saved. */
const METADATA_ERROR = 'Could not read file metadata';

/** The system's sheets take a file's address, not its text. */
async function writeInto(folder: string, { name, text }: TextFile): Promise<string> {
  await writeFile(`${folder}/${name}`, text, 'utf8');
  return `file://${encodeURI(folder)}/${encodeURIComponent(name)}`;
}

async function unlessCancelled<T>(picking: Promise<T>): Promise<T | null> {
  try {
    return await picking;
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLED_CODES.includes(error.code)) return null;
    throw error;
  }
}

async function assertWritten({ uri, error }: SaveDocumentsResponse): Promise<void> {
  if (!error) return;
  if (!error.startsWith(METADATA_ERROR)) throw new Error(error);
  // That error also replaces the one for a file into which nothing was written.
  const contents = await readFile(uri, 'base64').catch(() => null);
  if (contents === '') throw new Error('The saved file is empty');
}

async function openSaveSheet(file: TextFile): Promise<Outcome> {
  const folder = await emptyCacheFolder('saving');
  try {
    const sourceUris = [await writeInto(folder, file)];
    const saved = await unlessCancelled(
      saveDocuments({ sourceUris, copy: true, fileName: file.name, mimeType: file.mimeType }),
    );
    if (!saved) return 'cancelled';
    await assertWritten(saved[0]);
    return 'saved';
  } finally {
    await discard(folder);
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

let isSaving = false;

export const nativeFiles: Files = {
  async save(file) {
    // A second save would delete the file that the open sheet is about to copy.
    if (isSaving) return 'cancelled';
    isSaving = true;
    try {
      return await openSaveSheet(file);
    } finally {
      isSaving = false;
    }
  },

  pick: async () => (await pickFiles({ multiple: false }))[0] ?? null,

  pickMany: () => pickFiles({ multiple: true }),

  async shareFile(file) {
    // The file stays until the next share: the other app may read it after the sheet has closed.
    const url = await writeInto(await emptyCacheFolder('sharing'), file);
    return openShareSheet({ url, type: file.mimeType });
  },

  shareText: (message) => openShareSheet({ message }),
};
