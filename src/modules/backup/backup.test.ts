import fc from 'fast-check';
import { sampleSeason, storedEntries } from '../../../dev/sampleSeason';
import {
  aDraft,
  aNote,
  aTrack,
  aWeather,
  clockAndIds,
  OWN_NEEDLE,
} from '../../../test/support/builders';
import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { anyActions, expectWhole, perform } from '../../../test/support/userActions';
import { STANDARD_CARB, withNeedle } from '../jetting/carb';
import { richness } from '../jetting/richness';
import { recordsOf } from '../logbook/logbook';
import { selectOwnNeedles, selectReference } from '../logbook/selectors';
import { addNeedle, saveNote, saveSetup } from '../logbook/thunks';
import { enableOnly, selectParts } from '../preferences/partsListSlice';
import { changePreferences } from '../preferences/preferencesSlice';
import { openStore } from '../store/openStore';
import { createStore, dataRestored } from '../store/store';
import { backupFile, setupFile } from './backupFile';
import { mergeBackup } from './mergeBackup';
import { parseBackup, readBackup } from './readBackup';

const NOW = new Date('2026-06-07T18:00:00Z');
const SEASON = sampleSeason({
  until: new Date('2026-06-01'),
  setupCount: 4,
  notesPerSetup: 1,
  seed: 2,
});
const TEXT = backupFile(SEASON, NOW).text;

const userData = ({ logbook, preferences, partsList }) => ({ logbook, preferences, partsList });
const newDevice = (state?, start = '2026-07-01T08:00:00Z', name = 'new') =>
  createStore(clockAndIds(start, name), state);
const backupOf = (store) => backupFile(store.getState(), NOW).text;

function restore(store, text) {
  const merge = mergeBackup(store.getState(), parseBackup(text));
  store.dispatch(dataRestored(merge.data));
  return merge;
}

function deviceAfter(actions, name) {
  const store = newDevice(undefined, '2026-06-05T08:00:00Z', name);
  Array.from(perform(store, actions));
  return store;
}

it('brings any log back unchanged, and only once', () => {
  fc.assert(
    fc.property(anyActions, (actions) => {
      const [old, fresh] = [deviceAfter(actions, 'old'), newDevice()];
      restore(fresh, backupOf(old));
      expect(restore(fresh, backupOf(old)).changesAnything).toBe(false);
      expect(userData(fresh.getState())).toEqual(userData(old.getState()));
    }),
  );
});

it('merges any two logs into a whole one, dropping nothing and moving no reference', () => {
  fc.assert(
    fc.property(anyActions, anyActions, (here, there) => {
      const [local, other] = [deviceAfter(here, 'here'), deviceAfter(there, 'there')];
      const before = local.getState().logbook;
      const after = restore(local, backupOf(other)).data.logbook;
      expectWhole(after);
      expect(after.referenceId).toBe(before.referenceId ?? other.getState().logbook.referenceId);
      for (const table of ['setups', 'notes']) {
        const records = [before, other.getState().logbook].flatMap((logbook) =>
          Object.values(logbook[table]),
        );
        expect(
          records.filter(({ id, updatedAt }) => !(after[table][id]?.updatedAt >= updatedAt)),
        ).toEqual([]);
      }
    }),
  );
});

it('keeps newer work, and takes a newer setup with its weather and without its old track', () => {
  const edited = newDevice(SEASON);
  const { id } = edited.dispatch(
    saveSetup(aDraft({ weather: aWeather({ tempC: 31 }) }), selectReference(SEASON)),
  );
  expect(restore(edited, TEXT).changesAnything).toBe(false);

  const { setups, data } = restore(newDevice(SEASON), backupOf(edited));
  expect(setups).toEqual({ added: 0, updated: 1 });
  expect(recordsOf(data.logbook, data.logbook.setups[id])).toMatchObject({
    weather: { tempC: 31 },
    track: null,
  });
});

it('keeps an edit that was made after the clock was set back', () => {
  const store = newDevice(SEASON, '2020-01-01T00:00:00Z');
  store.dispatch(saveSetup(aDraft({ name: 'Edited' }), selectReference(SEASON)));
  expect(selectReference(restore(store, TEXT).data).name).toBe('Edited');
});

it('restores the jet box to a new device on which a language was already chosen', () => {
  const [old, fresh] = [deviceAfter([], 'old'), newDevice()];
  old.dispatch(enableOnly('mainJet', [175, 180]));
  fresh.dispatch(changePreferences({ language: 'it' }));
  restore(fresh, backupOf(old));
  expect([selectParts(fresh.getState()).mainJets, fresh.getState().preferences.language]).toEqual([
    [175, 180],
    'it',
  ]);
});

it('keeps both of two different needles with one name, and one of two that are the same', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((name) => deviceAfter([], name));
  a.dispatch(addNeedle(OWN_NEEDLE));
  b.dispatch(addNeedle(OWN_NEEDLE));
  c.dispatch(addNeedle({ ...OWN_NEEDLE, tipMm: 1.5 }));
  for (const other of [b, c, c]) restore(a, backupOf(other));
  expect(selectOwnNeedles(a.getState()).map(({ name }) => name)).toEqual(['Mine', 'Mine (2)']);
});

test.each(['setups', 'weather', 'tracks'])(
  'replaces a damaged record of %s, in one write',
  async (table) => {
    const storage = createMemoryStorage({
      ...storedEntries(SEASON),
      [`${table}/${SEASON.logbook.referenceId}`]: '{broken',
    });
    const store = await openStore({ storage, ...clockAndIds() });
    restore(store, TEXT);
    expect(store.getState().logbook).toEqual(SEASON.logbook);
    expect(storage.batches).toHaveLength(1);
  },
);

it('shares a setup with its own needle, but not its notes, reference or preferences', () => {
  const sender = deviceAfter([], 'sender');
  sender.dispatch(changePreferences({ units: 'imperial' }));
  const setup = sender.dispatch(
    saveSetup(aDraft({ carb: withNeedle(STANDARD_CARB, OWN_NEEDLE), track: aTrack() })),
  );
  sender.dispatch(saveNote(aNote(setup)));

  const { data, notes } = restore(
    newDevice(SEASON),
    setupFile(recordsOf(sender.getState().logbook, setup), NOW).text,
  );
  expect(richness(data.logbook.setups[setup.id], 50)).toBe(richness(setup, 50));
  expect([data.logbook.referenceId, data.preferences, data.partsList, notes.added]).toEqual([
    SEASON.logbook.referenceId,
    SEASON.preferences,
    SEASON.partsList,
    0,
  ]);
});

describe('reading a file', () => {
  const edited = (edit) => {
    const json = JSON.parse(TEXT);
    edit(json);
    return JSON.stringify(json);
  };
  const withKeysReversed = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it('gives the same log after an editor has saved it again', () => {
    const resaved = `\ufeff${JSON.stringify(JSON.parse(TEXT), withKeysReversed, '\t')}\n`.replace(
      /\n/g,
      '\r\n',
    );
    expect(restore(newDevice(), resaved).data).toEqual(userData(SEASON));
    expect(restore(newDevice(), TEXT.replace(/\.000Z/g, '+00:00')).data).toEqual(userData(SEASON));
  });

  test.each([
    ['cut short', TEXT.slice(0, 900), { cause: 'truncated' }],
    ['empty', '', { cause: 'truncated' }],
    ['a spreadsheet', 'Name;Main jet', { cause: 'foreign' }],
    ['another app’s', '{"version":1,"laps":[]}', { cause: 'foreign' }],
    ['from a newer Spillo', '{"format":"spillo","version":2}', { cause: 'newer' }],
    [
      'out of range',
      edited((json) => (json.setups[1].carb.mainJet = 18)),
      { cause: 'damaged', path: 'setups.1.carb.mainJet' },
    ],
    [
      'at odds with its own density',
      edited((json) => (json.weather[2].tempC = -5)),
      { cause: 'damaged', path: 'weather.2' },
    ],
    [
      'holding a note without its setup',
      edited((json) => (json.notes[0].setupId = 'gone')),
      { cause: 'damaged', path: 'notes.0' },
    ],
    [
      'using an id twice',
      edited((json) => json.notes.push(json.notes[0])),
      { cause: 'damaged', path: 'notes.4' },
    ],
    [
      'using a reserved word as an id',
      edited((json) => (json.notes[0].id = '__proto__')),
      { cause: 'damaged', path: 'notes.0.id' },
    ],
  ])('refuses one that is %s', (_case, text, refusal) =>
    expect(parseBackup(text)).toEqual(refusal),
  );

  it('refuses one over 20 MB without reading it', async () => {
    const readText = jest.fn();
    expect(await readBackup({ sizeBytes: 20_000_001, readText })).toEqual({ cause: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('either refuses a mutated one, or restores a log that loads again with nothing lost', async () => {
    const replacingValue = fc
      .tuple(fc.nat(420), fc.jsonValue({ maxDepth: 1 }))
      .map(([place, junk]) => {
        let seen = 0;
        return JSON.stringify(JSON.parse(TEXT), (_key, value) => (seen++ === place ? junk : value));
      });
    const replacingText = fc
      .tuple(fc.nat(TEXT.length), fc.nat(3), fc.string({ maxLength: 2 }))
      .map(([at, length, junk]) => TEXT.slice(0, at) + junk + TEXT.slice(at + length));
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(fc.oneof(replacingValue, replacingText), async (text) => {
        const { cause } = parseBackup(text);
        outcomes.add(cause);
        if (cause) return;
        const store = newDevice();
        const mine = store.dispatch(saveSetup(aDraft()));
        restore(store, text);
        const reopened = await openStore({
          storage: createMemoryStorage(storedEntries(store.getState())),
          ...clockAndIds(),
        });
        expect(reopened.getState()).toEqual(store.getState());
        expect(selectReference(reopened.getState())).toEqual(mine);
      }),
      { numRuns: 600 },
    );
    expect([...outcomes]).toEqual(expect.arrayContaining([undefined, 'damaged', 'truncated']));
  });
});
