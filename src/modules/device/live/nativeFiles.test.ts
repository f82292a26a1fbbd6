import { cachedPaths, contentsOf, disk, fileSystem } from '../../../../test/support/phone/disk';
import { nativeError, pathOf, picker, shareSheet } from '../../../../test/support/phone/sheets';
import { nativeFiles } from './nativeFiles';

const BACKUP = {
  name: 'kart #7 100%.json',
  mimeType: 'application/json',
  text: '{"note":"1½ giri, 18 °C"}',
};
const TABLE = { name: 'runs.csv', mimeType: 'text/csv', text: '\uFEFFmain,180' };
const TARGET = 'content://drive/backup';
const NO_METADATA = 'Could not read file metadata because cursor was null.';

const textAt = (uri) => contentsOf(pathOf(uri)).toString();

function userSaves({ error = null, afterwards = () => {} } = {}) {
  picker.writeDocuments.mockImplementation(async ({ sourceUris }) => {
    await new Promise((resolve) => setTimeout(resolve));
    disk.set(TARGET, contentsOf(pathOf(sourceUris[0])));
    afterwards();
    return [{ uri: TARGET, name: null, error }];
  });
}

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

describe('saving', () => {
  it('writes the text under its name and type, and leaves no copy behind', async () => {
    userSaves();
    expect(await nativeFiles.save(BACKUP)).toBe('saved');
    expect(textAt(TARGET)).toBe(BACKUP.text);
    expect(picker.writeDocuments.mock.calls[0][0]).toMatchObject({
      fileName: BACKUP.name,
      mimeType: BACKUP.mimeType,
    });
    expect(cachedPaths()).toEqual([]);
  });

  it('reports a cancelled sheet', async () => {
    picker.writeDocuments.mockRejectedValue(nativeError('OPERATION_CANCELED'));
    expect(await nativeFiles.save(BACKUP)).toBe('cancelled');
    expect(cachedPaths()).toEqual([]);
  });

  test.each([
    ['its name cannot be looked up', { error: NO_METADATA }],
    [
      'its provider lets nothing be read',
      {
        error: 'Could not read file metadata: SecurityException',
        afterwards: () => disk.delete(TARGET),
      },
    ],
    [
      'the cache cannot be cleared',
      { afterwards: () => fileSystem.unlink.mockRejectedValueOnce(nativeError('EBUSY')) },
    ],
  ])('counts a written file as saved though %s', async (_case, how) => {
    userSaves(how);
    expect(await nativeFiles.save(BACKUP)).toBe('saved');
  });

  test.each([
    ['says so', { error: 'No output stream found for destination file' }, 'No output stream'],
    [
      'blames the metadata',
      { error: NO_METADATA, afterwards: () => disk.set(TARGET, Buffer.alloc(0)) },
      'empty',
    ],
  ])('fails when nothing was written and the picker %s', async (_case, how, message) => {
    userSaves(how);
    await expect(nativeFiles.save(BACKUP)).rejects.toThrow(message);
  });

  test.each([
    ['the phone', fileSystem.writeFile],
    ['the chosen drive', picker.writeDocuments],
  ])('fails when %s is full, and can be tried again', async (_case, write) => {
    userSaves();
    write.mockRejectedValueOnce(nativeError('ENOSPC'));
    await expect(nativeFiles.save(BACKUP)).rejects.toThrow('ENOSPC');
    expect(cachedPaths()).toEqual([]);
    expect(await nativeFiles.save(BACKUP)).toBe('saved');
  });

  it('lets no second tap disturb the first save', async () => {
    userSaves();
    const outcomes = await Promise.all([nativeFiles.save(BACKUP), nativeFiles.save(TABLE)]);
    expect(outcomes).toEqual(['saved', 'cancelled']);
    expect(textAt(TARGET)).toBe(BACKUP.text);
  });
});

describe('sharing', () => {
  beforeEach(() => {
    shareSheet.open.mockResolvedValue({ success: true, message: 'OK' });
  });

  it('hands over a file that the other app can still read after a backup', async () => {
    expect(await nativeFiles.shareFile(TABLE)).toBe('shared');
    userSaves();
    await nativeFiles.save(BACKUP);
    const [{ url, urls = [url], type }] = shareSheet.open.mock.calls[0];
    expect([textAt(urls[0]), type]).toEqual([TABLE.text, TABLE.mimeType]);
  });

  it('keeps only the last shared file', async () => {
    await nativeFiles.shareFile(TABLE);
    await nativeFiles.shareFile(BACKUP);
    expect(cachedPaths().filter(contentsOf)).toEqual([expect.stringContaining(BACKUP.name)]);
  });

  it('hands over text', async () => {
    expect(await nativeFiles.shareText('180, K98/3')).toBe('shared');
    expect(shareSheet.open.mock.calls[0][0].message).toBe('180, K98/3');
  });

  it('tells a dismissed sheet from a failed one', async () => {
    shareSheet.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    expect(await nativeFiles.shareFile(TABLE)).toBe('cancelled');
    shareSheet.open.mockRejectedValue(nativeError('not_available'));
    await expect(nativeFiles.shareFile(TABLE)).rejects.toThrow('not_available');
  });
});
