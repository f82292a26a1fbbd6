import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, type DocumentPickerResponse } from '@react-native-documents/picker';
import { once } from 'es-toolkit';
import type { PickedFile } from '../files';

/** Holds copies of the last pick only. */
const INBOX = `${CachesDirectoryPath}/inbox`;

const CHUNK_BYTES = 128 * 1024;

async function copyToInbox(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const copyPath = decodeURIComponent(copy.localUri);
  const path = `${INBOX}/${fileName}`;
  await moveFile(copyPath, path);
  // The picker makes a folder for each copy, and never removes it.
  await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return path;
}

/** Bytes arrive as Base64. Small chunks keep the screen responsive, and one copy in memory. */
async function readBytes(path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((await stat(path)).size);
  for (let offset = 0; offset < bytes.length;) {
    const chunk = atob(await read(path, CHUNK_BYTES, offset, 'base64'));
    if (!chunk) throw new Error('The file ended early');
    for (let i = 0; i < chunk.length; i++) bytes[offset++] = chunk.charCodeAt(i);
  }
  return bytes;
}

async function toPickedFile(
  { uri, name, size }: DocumentPickerResponse,
  index: number,
): Promise<PickedFile> {
  const localPath = once(() => copyToInbox(uri, String(index)));
  return {
    name: name ?? decodeURIComponent(uri).replace(/^.*[/:]/, ''),
    sizeBytes: size ?? (await stat(await localPath())).size,
    readText: async () => readFile(await localPath(), 'utf8'),
    readBytes: async () => readBytes(await localPath()),
  };
}

export async function toPickedFiles(documents: DocumentPickerResponse[]): Promise<PickedFile[]> {
  if (await exists(INBOX)) await unlink(INBOX);
  await mkdir(INBOX);
  return Promise.all(documents.map(toPickedFile));
}
