import { CachesDirectoryPath, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { noop } from 'es-toolkit';

/** Never fails: the path may be gone already, and the system clears what stays in the cache. */
export function discard(path: string): Promise<void> {
  return unlink(path).catch(noop);
}

/** Each job has one folder, emptied before each use, so that copies do not pile up. */
export async function emptyCacheFolder(job: 'picked' | 'saving' | 'sharing'): Promise<string> {
  const folder = `${CachesDirectoryPath}/${job}`;
  await discard(folder);
  await mkdir(folder);
  return folder;
}
