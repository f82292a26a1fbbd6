/* global jest */
import { NativeModules } from 'react-native';

export const CACHE = '/app data/cache';

/** Path to contents, which are `null` for a folder. */
export const disk = new Map();

const pathsUnder = (root) => [...disk.keys()].filter((path) => `${path}/`.startsWith(`${root}/`));

export const cachedPaths = () => pathsUnder(CACHE);

export function contentsOf(path) {
  if (!disk.has(path)) throw new Error(`ENOENT: ${path}`);
  return disk.get(path);
}

function put(path, contents) {
  contentsOf(path.slice(0, path.lastIndexOf('/')));
  disk.set(path, contents);
}

/** The native half of react-native-fs. Contents cross it as Base64. */
export const fileSystem = {
  getConstants: () => ({ CachesDirectoryPath: CACHE }),
  mkdir: async (path) => void disk.set(path, null),
  stat: async (path) => ({ size: contentsOf(path).length }),
  readFile: async (path) => contentsOf(path).toString('base64'),
  read: jest.fn(async (path, length, start) =>
    contentsOf(path).toString('base64', start, start + length),
  ),
  writeFile: jest.fn(async (path, base64) => put(path, Buffer.from(base64, 'base64'))),
  async moveFile(from, to) {
    put(to, contentsOf(from));
    disk.delete(from);
  },
  unlink: jest.fn(async (root) => {
    contentsOf(root);
    pathsUnder(root).forEach((path) => disk.delete(path));
  }),
};

NativeModules.ReactNativeFs = fileSystem;
