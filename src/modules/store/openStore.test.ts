import fc from 'fast-check';
import { sampleSeason, storedEntries } from '../../../dev/sampleSeason';
import { aDraft, aNote, clockAndIds } from '../../../test/support/builders';
import { createMemoryStorage, failingAt } from '../../../test/support/memoryStorage';
import { anyActions, expectWhole, perform } from '../../../test/support/userActions';
import { visibilityToggled } from '../logbook/logbookSlice';
import { selectReference } from '../logbook/selectors';
import { saveNote, saveSetup } from '../logbook/thunks';
import { changePreferences } from '../preferences/preferencesSlice';
import { NewerVersionError } from './decodeEntries';
import { saveRetried, unreadableAcknowledged } from './storageSlice';
import { allDataDeleted } from './store';
import { openStore } from './openStore';

const SEASON = sampleSeason({ until: new Date('2026-06-01'), setupCount: 4, notesPerSetup: 2 });
const ENTRIES = storedEntries(SEASON);

const open = (storage) => openStore({ storage, ...clockAndIds() });
const settled = () => new Promise(setImmediate);
const dataOf = (store) => ({ ...store.getState(), storage: null });
const reloaded = async (disk) => dataOf(await open(createMemoryStorage(disk.contents())));

it('reloads to a state that existed whichever storage call fails, and loses nothing on Retry', async () => {
  await fc.assert(
    fc.asyncProperty(anyActions, fc.constantFrom('before', 'after'), async (actions, moment) => {
      for (let call = 1, hasFailed = true; hasFailed; call++) {
        const disk = createMemoryStorage({ ...ENTRIES, 'notes/deleted': 'null' });
        const faulty = failingAt(disk, call, moment);
        const store = await open(faulty).catch(() => open(faulty));
        const existed = [dataOf(store)];

        for (const { pick } of perform(store, actions)) {
          existed.push(dataOf(store));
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
    { numRuns: 20 },
  );
}, 60_000);

it('writes only the records that changed, in one batch', async () => {
  const disk = createMemoryStorage(ENTRIES);
  const store = await open(disk);
  const reference = selectReference(store.getState());
  for (const action of [
    saveSetup(aDraft()),
    visibilityToggled(reference.id),
    saveNote(aNote(reference)),
  ]) {
    store.dispatch(action);
    await settled();
  }
  expect(disk.batches).toEqual([
    ['setups/id-1', 'weather/id-1'],
    [`setups/${reference.id}`],
    ['notes/id-2'],
  ]);
});

it('fails to open, and writes nothing, when the read fails', async () => {
  const disk = createMemoryStorage(ENTRIES);
  await expect(open(failingAt(disk, 1))).rejects.toThrow();
  expect(disk.contents()).toEqual(ENTRIES);
});

it('leaves the store of a newer version untouched', async () => {
  const entries = { ...ENTRIES, 'notes/deleted': 'null', preferences: '{"version":2,"data":{}}' };
  const disk = createMemoryStorage(entries);
  await expect(open(disk)).rejects.toThrow(NewerVersionError);
  expect(disk.contents()).toEqual(entries);
});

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
        expect({ ...storedEntries(state), [key]: bytes }).toEqual({ ...ENTRIES, [key]: bytes });
        expect(selectReference(state)).toBeDefined();
        expect(disk.contents()[key]).toBe(bytes);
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
    const disk = createMemoryStorage({ ...ENTRIES, referenceId: '{broken' });
    const store = await open(disk);
    store.dispatch(saveSetup(aDraft()));
    await settled();
    expect((await reloaded(disk)).logbook).toEqual(store.getState().logbook);
  });

  it('is reported until the user has acknowledged it', async () => {
    const disk = createMemoryStorage({ 'notes/x': '{broken' });
    (await open(disk)).dispatch(unreadableAcknowledged());
    await settled();
    expect((await open(disk)).getState().storage.unreadableCount).toBe(0);
    expect(disk.contents()['notes/x']).toBe('{broken');
  });
});

it('leaves nothing on the device after "Delete all data"', async () => {
  const disk = createMemoryStorage({
    ...ENTRIES,
    'notes/x': '{broken',
    'kept/1/notes/y': '{broken',
  });
  const store = await open(disk);
  const { id } = store.dispatch(saveSetup(aDraft()));
  await settled();
  await disk.setMany({ [`setups/${id}`]: '{broken' });

  (await open(disk)).dispatch(allDataDeleted());
  await settled();
  await open(disk);
  expect(disk.contents()).toEqual({});
});
