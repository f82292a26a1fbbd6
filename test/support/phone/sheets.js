/* global jest */
import { NativeModules, Platform } from 'react-native';
import { CACHE, disk } from './disk';

const isIos = Platform.OS === 'ios';

export const pathOf = (uri) =>
  uri.startsWith('file:') ? decodeURIComponent(new URL(uri).pathname) : uri;

export const nativeError = (code) => Object.assign(new Error(code), { code });

/** A file as the picker reports it: a temporary copy on iOS, a provider's address on Android. */
export function documentOf(name, contents, reported) {
  const uri = isIos
    ? `file:///tmp/Inbox/${encodeURIComponent(name)}`
    : `content://storage/document/${encodeURIComponent(`primary:Download/${name}`)}`;
  const bytes = Buffer.from(contents);
  disk.set(pathOf(uri), bytes);
  return { uri, name, size: bytes.length, type: null, error: null, ...reported };
}

let folderCount = 0;

function copyToCache({ uri, fileName }) {
  const contents = disk.get(pathOf(uri));
  if (!contents) return { status: 'error', copyError: 'No such file' };
  if (!isIos && contents.length === 0) {
    return { status: 'error', copyError: 'No data was copied to the destination file' };
  }
  const folder = `${CACHE}/unique-${++folderCount}`;
  disk.set(folder, null).set(`${folder}/${fileName}`, contents);
  if (isIos) disk.delete(pathOf(uri));
  return { status: 'success', localUri: encodeURI(`file://${folder}/${fileName}`) };
}

/** The native half of the document picker. A test says what the user does in each sheet. */
export const picker = {
  pick: jest.fn(),
  // Android's first step, which hands its result to the second.
  saveDocument: async (options) => options,
  writeDocuments: jest.fn(),
  keepLocalCopy: async ({ files }) => files.map(copyToCache),
};

/** The native half of react-native-share. */
export const shareSheet = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};

Object.assign(NativeModules, { RNDocumentPicker: picker, RNShare: shareSheet });
