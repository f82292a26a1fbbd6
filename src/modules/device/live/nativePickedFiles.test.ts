import { Platform } from 'react-native';
import { cachedPaths, disk, fileSystem } from '../../../../test/support/phone/disk';
import { documentOf, nativeError, pathOf, picker } from '../../../../test/support/phone/sheets';
import { nativeFiles } from './nativeFiles';

function userPicks(...documents) {
  picker.pick.mockImplementation(async ({ allowMultiSelection }) =>
    allowMultiSelection ? documents : documents.slice(0, 1),
  );
}

function pickOne(...document) {
  userPicks(documentOf(...document));
  return nativeFiles.pick();
}

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

it('gives a file its name and size, and reads it more than once', async () => {
  const file = await pickOne('Lonato 1.csv', '18 °C');
  expect(file).toMatchObject({ name: 'Lonato 1.csv', sizeBytes: 6 });
  expect(await file.readText()).toBe('18 °C');
  expect([...(await file.readBytes())]).toEqual([0x31, 0x38, 0x20, 0xc2, 0xb0, 0x43]);
});

it('keeps several files apart and in order, even under one name', async () => {
  userPicks(
    documentOf('a', 'heat', { name: 'run.csv' }),
    documentOf('b', 'final', { name: 'run.csv' }),
  );
  const files = await nativeFiles.pickMany();
  expect(await Promise.all(files.map((file) => file.readText()))).toEqual(['heat', 'final']);
});

test.each([0, 1, 65_535, 65_536, 65_537, 1_000_000])(
  'reads %i bytes of any value exactly, in small pieces',
  async (length) => {
    const bytes = Uint8Array.from({ length }, (_, index) => index % 257);
    const file = await pickOne('session.zip', bytes);
    expect(file.sizeBytes).toBe(length);
    expect(Buffer.compare(await file.readBytes(), bytes)).toBe(0);
    expect(fileSystem.read.mock.calls.length).toBeGreaterThanOrEqual(length / 65_536);
  },
);

it('fails on a file that ends before its size', async () => {
  const file = await pickOne('run.csv', 'laps');
  fileSystem.read.mockResolvedValueOnce('');
  await expect(file.readBytes()).rejects.toThrow('ended early');
});

test.each([null, 0, -1])(
  'finds the name and size when the picker reports a size of %s',
  async (size) => {
    const file = await pickOne('Lonato 1.csv', 'laps', { name: null, size });
    expect(file).toMatchObject({ name: 'Lonato 1.csv', sizeBytes: 4 });
    expect(await file.readText()).toBe('laps');
  },
);

it('lets one unreadable file fail alone', async () => {
  const gone = documentOf('gone.csv', 'heat', { size: null });
  disk.delete(pathOf(gone.uri));
  userPicks(gone, documentOf('run.csv', 'final'));
  const [bad, good] = await nativeFiles.pickMany();
  await expect(bad.readBytes()).rejects.toThrow('No such file');
  expect(await good.readText()).toBe('final');
});

it('lets no copies pile up, and no old file read a new one', async () => {
  const old = await pickOne('run.csv', 'heat');
  await old.readText();
  const pathCount = cachedPaths().length;
  await (await pickOne('run.csv', 'final')).readText();
  expect(cachedPaths()).toHaveLength(pathCount);
  await expect(old.readText()).rejects.toThrow('ENOENT');
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'picks nothing on %s, and keeps the last pick',
  async (code) => {
    const file = await pickOne('run.csv', 'heat');
    picker.pick.mockRejectedValue(nativeError(code));
    expect(await nativeFiles.pick()).toBeNull();
    expect(await nativeFiles.pickMany()).toEqual([]);
    expect(await file.readText()).toBe('heat');
  },
);

it('fails when the sheet cannot open', async () => {
  picker.pick.mockRejectedValue(nativeError('NULL_PRESENTER'));
  await expect(nativeFiles.pickMany()).rejects.toThrow('NULL_PRESENTER');
});

if (Platform.OS === 'ios') {
  it('still reads a file after the system has cleared its temporary copy', async () => {
    const document = documentOf('run.csv', 'heat');
    userPicks(document);
    const file = await nativeFiles.pick();
    disk.delete(pathOf(document.uri));
    expect(await file.readText()).toBe('heat');
  });
} else {
  it('gives the size of a huge file without copying it', async () => {
    const file = await pickOne('onboard.mp4', 'video', { size: 4e9 });
    expect(file.sizeBytes).toBe(4e9);
    expect(cachedPaths().filter((path) => disk.get(path))).toEqual([]);
  });
}
