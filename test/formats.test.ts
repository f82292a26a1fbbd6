import { readFileSync } from 'node:fs';
import { mergeBackup } from '../src/modules/backup/mergeBackup';
import { parseBackup } from '../src/modules/backup/readBackup';
import { openStore } from '../src/modules/store/openStore';
import { createStore } from '../src/modules/store/store';
import { clockAndIds } from './support/builders';
import { createMemoryStorage } from './support/memoryStorage';

// The fixtures are frozen: every later version must open them as they are.
const fixture = (name) => readFileSync(`${__dirname}/fixtures/${name}`, 'utf8');

function expectFormat1({ logbook, preferences, partsList }) {
  const { referenceId, setups, weather, tracks, notes, needles, ...frozen } = JSON.parse(
    fixture('format-1.backup.json'),
  );
  for (const [table, records] of Object.entries({ setups, weather, tracks, notes, needles })) {
    expect(records.length).toBeGreaterThan(0);
    expect(Object.values(logbook[table])).toMatchObject(records);
  }
  expect(logbook.referenceId).toBe(referenceId);
  expect(preferences).toMatchObject(frozen.preferences);
  expect(partsList).toMatchObject(frozen.partsList);
}

it('opens a store of format 1, whole', async () => {
  const storage = createMemoryStorage(JSON.parse(fixture('format-1.store.json')));
  const state = (await openStore({ storage, ...clockAndIds() })).getState();
  expectFormat1(state);
  expect(state).toMatchObject({
    storage: { unreadableCount: 0 },
    lastBackupAt: '2026-06-07T18:00:00.000Z',
    forecast: { track: { name: 'South Garda' }, hours: [{ tempC: 11.5 }] },
  });
});

it('restores a backup of format 1, whole', () => {
  expectFormat1(
    mergeBackup(createStore(clockAndIds()).getState(), parseBackup(fixture('format-1.backup.json')))
      .data,
  );
});
