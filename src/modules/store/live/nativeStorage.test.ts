import { addSetup } from '../../../../test/support/builders';
import { openOn } from '../../../../test/support/devices';
import { createSqliteStore } from '../../../../test/support/memoryStorage';
import { whenSaved } from '../saving';
import { createNativeStorage } from './nativeStorage';

const entriesOf = (length, text) =>
  Object.fromEntries(Array.from({ length }, (_, index) => [`runs/${index}`, text]));
const [OLD, NEW] = [entriesOf(1000, 'old'), entriesOf(1900, 'new')];

/** As "1000 old". */
async function summaryOf(disk) {
  const entries = await createNativeStorage(createSqliteStore(disk.contents())).readAll(String);
  return `${entries.length} ${[...new Set(entries.map(([, text]) => text))].sort().join()}`;
}

it('reads, writes and removes a long log in queries that SQLite accepts', async () => {
  const disk = createSqliteStore(OLD);
  const storage = createNativeStorage(disk);
  expect(await storage.readAll(String)).toEqual(Object.entries(OLD));
  await storage.setMany(NEW);
  expect(disk.contents()).toEqual(NEW);
  await storage.removeMany(Object.keys(NEW).slice(1));
  expect(await storage.readAll(String)).toEqual([['runs/0', 'new']]);
});

test.each([
  ['one call fails', (step, failing) => step === failing],
  ['the app is killed', (step, failing) => step >= failing],
])('a long batch is all or nothing wherever %s', async (_fault, fails) => {
  const outcomes = new Set();
  for (let failing = 1, step = Infinity; step >= failing - 1; failing++) {
    let isFaulty = true;
    step = 0;
    const disk = createSqliteStore(OLD, () => {
      if (isFaulty && fails(++step, failing)) throw new Error('disk I/O error');
    });
    const storage = createNativeStorage(disk);
    const isWritten = await storage.setMany(NEW).then(
      () => true,
      () => false,
    );
    const outcome = await summaryOf(disk);
    expect(isWritten ? ['1900 new'] : ['1000 old', '1900 new']).toContain(outcome);
    outcomes.add(outcome);

    // What is left of the journal must neither stay nor undo a later write.
    isFaulty = false;
    await (failing % 2 ? storage : createNativeStorage(disk)).setMany({ 'runs/999': 'later' });
    expect(await summaryOf(disk)).toBe(outcome.replace(' ', ' later,'));
    expect(Object.keys(disk.contents())).toHaveLength(parseInt(outcome, 10));
  }
  expect(outcomes.size).toBe(2);
});

describe('on a full disk', () => {
  /** AsyncStorage passes on SQLite's own message, which Android and iOS word differently. */
  const MESSAGES = [
    'database or disk is full (code 13 SQLITE_FULL)',
    'Error code: 13, message: database or disk is full',
  ];

  function diskWithRoomFor(keyCount, initial, message = MESSAGES[0]) {
    const disk = createSqliteStore(initial, (method, moment, batch) => {
      const isWrite = method === 'setMany' && moment === 'before';
      if (isWrite && Object.keys({ ...disk.contents(), ...batch }).length > keyCount)
        throw Object.assign(new Error(message), {
          name: 'AsyncStorageError',
          type: 'SqliteStorageError',
        });
    });
    return disk;
  }

  it('gives back the room of a long batch that did not fit', async () => {
    const disk = diskWithRoomFor(2000, OLD);
    await expect(createNativeStorage(disk).setMany(NEW)).rejects.toThrow('full');
    expect(disk.contents()).toEqual(OLD);
  });

  test.each(MESSAGES)('knows “%s” for what it is', async (message) => {
    const store = await openOn(createNativeStorage(diskWithRoomFor(0, {}, message)));
    store.dispatch(addSetup());
    expect(await store.dispatch(whenSaved())).toBe(false);
    expect(store.getState().storage.saveFailure).toBe('diskFull');
  });
});
