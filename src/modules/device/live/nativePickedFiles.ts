import { moveFile, read, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, type DocumentPickerResponse } from '@react-native-documents/picker';
import { once } from 'es-toolkit';
import { Platform } from 'react-native';
import type { PickedFile } from '../files';
import { discard, emptyCacheFolder } from './nativeCache';

const CHUNK_BYTES = 64 * 1024;

/** How the picker answers for an empty file on Android. */
const EMPTY_FILE_ERROR = 'No data was copied';

/** Names the copies, so that a file of an earlier pick can never read a later one's contents. */
let copyCount = 0;

async function copyInto(folder: string, uri: string): Promise<string> {
  const fileName = String(++copyCount);
  const path = `${folder}/${fileName}`;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    const copyPath = decodeURIComponent(copy.localUri);
    await moveFile(copyPath, path);
    // The picker makes a folder for each copy, and never removes it.
    await discard(copyPath.slice(0, copyPath.lastIndexOf('/')));
  } else if (copy.copyError.startsWith(EMPTY_FILE_ERROR)) {
    await writeFile(path, '');
  } else {
    throw new Error(copy.copyError);
  }
  return path;
}

async function sizeOf(path: string): Promise<number> {
  return (await stat(path)).size;
}

/** Bytes arrive as Base64. Small chunks keep the screen responsive, and one copy in memory. */
async function readBytes(path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await sizeOf(path));
  let offset = 0;
  while (offset < bytes.length) {
    const chunk = atob(await read(path, CHUNK_BYTES, offset, 'base64'));
    if (!chunk) throw new Error('The file ended early');
    for (let i = 0; i < chunk.length; i++) bytes[offset++] = chunk.charCodeAt(i);
  }
  return bytes;
}

async function toPickedFile(
  { uri, name, size }: DocumentPickerResponse,
  folder: string,
): Promise<PickedFile> {
  const localPath = once(() => copyInto(folder, uri));
  // A file that cannot be copied fails when it is read, and so does not stop the others.
  const measure = (): Promise<number> =>
    localPath()
      .then(sizeOf)
      .catch(() => 0);
  // iOS has made a temporary copy already, which it may soon delete. On Android the copying waits
  // until the file is read, unless its provider gives the size as null, 0 or -1.
  const canWait = Platform.OS === 'android' && size !== null && size > 0;

  return {
    name: name ?? decodeURIComponent(uri).replace(/^.*[/:]/, ''),
    sizeBytes: canWait ? size : await measure(),
    readText: async () => readFile(await localPath(), 'utf8'),
    readBytes: async () => readBytes(await localPath()),
  };
}

export async function toPickedFiles(documents: DocumentPickerResponse[]): Promise<PickedFile[]> {
  const folder = await emptyCacheFolder('picked');
  return Promise.all(documents.map((document) => toPickedFile(document, folder)));
}
