import fc from 'fast-check';
import { sampleSeason, storedEntries } from '../../../dev/sampleSeason';
import { addRunOn, addSetup, clockAndIds } from '../../../test/support/builders';
import { backupOf, editSetup, logOf, openOn as open } from '../../../test/support/devices';
import { createMemoryStorage, failingAt } from '../../../test/support/memoryStorage';
import { anyActions, expectWhole, perform } from '../../../test/support/userActions';
import { restoreBackup } from '../backup/restoreBackup';
import { selectReference } from '../logbook/selectors';
import { changePreferences } from '../preferences/preferencesSlice';
import { NewerVersionError } from './decodeEntries';
import { selectIsLogAtRisk, selectIsRiskWorthSaying } from './evictionRisk';
import { backupMade, riskNoted } from './lastBackupSlice';
import { openStore } from './openStore';
import { savedOrUndone, whenSaved } from './saving';
import { saveRetried, unreadableAcknowledged } from './storageSlice';
import { allDataDeleted } from './store';

const SEASON = sampleSeason({ until: new Date('2026-06-01'), runCount: 4 });
const ENTRIES = storedEntries(SEASON);
const REFERENCE = selectReference(SEASON);

const settled = () => new Promise(setImmediate);
const dataOf = (store) => ({ ...store.getState(), storage: null });
const reloaded = async (disk) => dataOf(await open(createMemoryStorage(disk.contents())));

it('reloads to a state that existed whichever storage call fails, and loses nothing on Retry', async () => {
  await fc.assert(
    fc.asyncProperty(anyActions, fc.constantFrom('before', 'after'), async (actions, moment) => {
      for (let call = 1, hasFailed = true; hasFailed; call++) {
        const disk = createMemoryStorage({ ...ENTRIES, 'runs/deleted': 'null' });
        const faulty = failingAt(disk, call, moment);
        const store = await open(faulty).catch(() => open(faulty));
        const existed = [dataOf(store)];
        store.subscribe(() => existed.push(dataOf(store)));

        for (const { pick } of perform(store, actions)) {
          // Some actions follow at once, while the write before them is still in flight.
          if (pick % 3 === 0) continue;
          await settled();
          const state = await reloaded(disk);
          expectWhole(state.logbook);
          expect(store.getState().storage.saveFailure ? existed : existed.slice(-1)).toContainEqual(
            state,
          );
        }

        await settled();
        if (store.getState().storage.saveFailure) store.dispatch(saveRetried());
        await settled();
        expect(store.getState().storage.saveFailure).toBeNull();
        expect(await reloaded(disk)).toEqual(dataOf(store));
        hasFailed = faulty.hasFailed();
      }
    }),
    { numRuns: 10 },
  );
}, 60_000);

it('writes only the records that changed, in one batch', async () => {
  const disk = createMemoryStorage(ENTRIES);
  const store = await open(disk);
  for (const action of [editSetup(REFERENCE.id, { name: 'Renamed' }), addRunOn(REFERENCE.id)]) {
    store.dispatch(action);
    await settled();
  }
  expect(disk.batches).toEqual([[`setups/${REFERENCE.id}`], ['runs/opened-2']]);
});

it('fails to open, and writes nothing, when the read fails', async () => {
  const disk = createMemoryStorage(ENTRIES);
  await expect(open(failingAt(disk, 1))).rejects.toThrow();
  expect(disk.contents()).toEqual(ENTRIES);
});

test.each(['preferences', 'tyres/1', 'sponsor', 'kept/1/runs/x'])(
  'leaves the store untouched if %s is of a newer version',
  async (key) => {
    const entries = { ...ENTRIES, 'runs/deleted': 'null', [key]: '{"version":3,"records":[]}' };
    const disk = createMemoryStorage(entries);
    await expect(open(disk)).rejects.toThrow(NewerVersionError);
    expect(disk.contents()).toEqual(entries);
  },
);

describe('a corrupt record', () => {
  it('costs only itself, and its bytes are kept', async () => {
    const anyDamage = fc.constantFrom(
      '',
      '{"version":1,"da',
      '{"version":1,"data":{}}',
      '[]',
      '\0\0\0',
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(ENTRIES)), anyDamage, async (key, bytes) => {
        const disk = createMemoryStorage({ ...ENTRIES, [key]: bytes });
        const state = (await open(disk)).getState();
        expect(state.storage.unreadableCount).toBe(1);
        expect(new Set([...Object.keys(storedEntries(state)), key])).toEqual(
          new Set(Object.keys(ENTRIES)),
        );
        expect(SEASON.logbook.runs).toMatchObject(state.logbook.runs);
        expectWhole(state.logbook);
        expect(Object.values(disk.contents())).toContain(bytes);
      }),
    );
  });

  it('is copied aside before its key is written again', async () => {
    const disk = createMemoryStorage({ preferences: '{broken' });
    (await open(disk)).dispatch(changePreferences({ theme: 'dark' }));
    await settled();
    expect(Object.values(disk.contents())).toContain('{broken');
    expect((await reloaded(disk)).preferences.theme).toBe('dark');
  });

  it('is made good once: a replaced reference stays put', async () => {
    const disk = createMemoryStorage({ ...ENTRIES, currentEngineId: '{broken' });
    const store = await open(disk);
    store.dispatch(addSetup());
    await settled();
    expect((await reloaded(disk)).logbook).toEqual(store.getState().logbook);
  });

  it('with one changed digit is caught at launch, so that later backups restore', async () => {
    const key = `setups/${REFERENCE.id}`;
    const text = ENTRIES[key].replace(/"tempC":\d/, '"tempC":4');
    const state = (await open(createMemoryStorage({ ...ENTRIES, [key]: text }))).getState();
    expect(state.storage.unreadableCount).toBe(1);
    expect(backupOf(state).logbook).toEqual(state.logbook);
  });

  test.each([
    `engines/${REFERENCE.engineId}`,
    `tracks/${REFERENCE.trackId}`,
    `runs/${Object.keys(SEASON.logbook.runs)[0]}`,
  ])('%s is reported no longer once a backup has replaced it', async (key) => {
    const disk = createMemoryStorage({ ...ENTRIES, [key]: '{broken', 'runs/other': '{lost' });
    const store = await open(disk);
    expect(store.getState().storage.unreadableCount).toBe(2);
    await store.dispatch(restoreBackup(backupOf(SEASON)));
    expect(store.getState().storage.unreadableCount).toBe(1);
    expect(disk.contents()[key]).toBe(ENTRIES[key]);
    expect(disk.batches).toHaveLength(1);
    expect((await open(disk)).getState().storage.unreadableCount).toBe(1);
  });

  it('is reported until the user has acknowledged it', async () => {
    const disk = createMemoryStorage({ 'runs/x': '{broken' });
    (await open(disk)).dispatch(unreadableAcknowledged());
    await settled();
    expect((await open(disk)).getState().storage.unreadableCount).toBe(0);
    expect(disk.contents()['runs/x']).toBe('{broken');
  });
});

it('leaves nothing on the device after "Delete all data"', async () => {
  const disk = createMemoryStorage({
    ...ENTRIES,
    'runs/x': '{broken',
    'kept/1/runs/y': '{broken',
  });
  const store = await open(disk);
  const { id } = store.dispatch(addSetup());
  await settled();
  await disk.setMany({ [`setups/${id}`]: '{broken' });

  (await open(disk)).dispatch(allDataDeleted());
  await settled();
  await open(disk);
  expect(disk.contents()).toEqual({});
});

test.each(['before', 'after'])(
  'keeps everything if "Delete all data" fails %s it is written',
  async (moment) => {
    const entries = { ...ENTRIES, 'runs/x': '{broken', 'kept/1/runs/y': '{lost' };
    const disk = createMemoryStorage(entries);
    const store = await open(failingAt(disk, 2, moment));
    const before = store.getState();
    expect(await store.dispatch(savedOrUndone(allDataDeleted()))).toBeNull();
    expect(await store.dispatch(whenSaved())).toBe(true);
    expect(store.getState()).toEqual(before);
    expect(disk.contents()).toEqual(entries);
  },
);

it('restores nothing that it cannot write', async () => {
  const disk = createMemoryStorage();
  const store = await open(failingAt(disk, 2));
  const before = dataOf(store);
  expect(await store.dispatch(restoreBackup(backupOf(SEASON)))).toBeNull();
  await settled();
  expect([dataOf(store), await reloaded(disk)]).toEqual([before, before]);
});

it('undoes a restore, and keeps what was entered since', async () => {
  const disk = createMemoryStorage();
  const store = await open(disk);
  const undo = await store.dispatch(restoreBackup(backupOf(SEASON)));
  const { id } = store.dispatch(addSetup({ engine: { brand: 'Pavesi', model: 'Evo' } }));
  store.dispatch(changePreferences({ theme: 'dark' }));
  store.dispatch(undo);
  await settled();
  expect(Object.keys(logOf(store).setups)).toEqual([id]);
  expectWhole(logOf(store));
  expect(await reloaded(disk)).toMatchObject({
    logbook: logOf(store),
    preferences: { theme: 'dark' },
    lastBackupAt: null,
  });
});

it('asks a browser to keep the log after each save until it agrees, and warns once a week', async () => {
  const keepStorage = jest.fn(async () => false);
  const store = await openStore({ storage: createMemoryStorage(), keepStorage, ...clockAndIds() });
  const after = async (action) => {
    store.dispatch(action);
    await settled();
    return selectIsRiskWorthSaying(store.getState(), () => new Date('2026-06-20'));
  };
  expect(await after(changePreferences({ theme: 'dark' }))).toBe(false);
  expect(keepStorage).not.toHaveBeenCalled();
  expect(await after(addSetup())).toBe(true);
  expect(await after(riskNoted('2026-06-14T00:00:00.000Z'))).toBe(false);
  expect(await after(riskNoted('2026-06-12T00:00:00.000Z'))).toBe(true);
  expect(await after(backupMade('2026-06-14T00:00:00.000Z'))).toBe(false);
  expect(selectIsLogAtRisk(store.getState())).toBe(true);

  keepStorage.mockResolvedValue(true);
  await after(addSetup());
  await after(addSetup());
  expect([selectIsLogAtRisk(store.getState()), keepStorage.mock.calls.length]).toEqual([false, 5]);
});
