import { readFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import { storedEntries } from '../dev/sampleSeason';
import { backupFile } from '../src/modules/backup/backupFile';
import { parseBackup } from '../src/modules/backup/readBackup';
import { aDevice, openOn, restore } from './support/devices';
import { createMemoryStorage } from './support/memoryStorage';

// The fixtures are frozen: every later version must open them as they are.
const text = (name) => readFileSync(`${__dirname}/fixtures/${name}.json`, 'utf8');
const fixture = (name) => JSON.parse(text(name));

const opened = async (name) => (await openOn(createMemoryStorage(fixture(name)))).getState();

function restored(name) {
  const device = aDevice('new');
  restore(device, parseBackup(text(name)));
  return device.getState();
}

function expectLog(state, name) {
  const frozen = fixture(name);
  expect(JSON.parse(backupFile(state, new Date(frozen.exportedAt)).text)).toEqual(frozen);
  expect(state.storage.unreadableCount).toBe(0);
}

// Devices upgrade on different days, so even the ids and revisions of an upgrade must never change.
it('opens a store of format 1, whole', async () => {
  const state = await opened('format-1.store');
  expectLog(state, 'format-1.upgraded');
  expect(state).toMatchObject({
    lastBackupAt: '2026-06-07T18:00:00.000Z',
    forecast: { trackId: state.logbook.setups['id-1'].trackId, hours: [{ tempC: 11.5 }] },
  });
});

it('restores a backup of format 1, whole', () => {
  expectLog(restored('format-1.backup'), 'format-1.upgraded');
});

it('opens a store of format 2, whole', async () => {
  const state = await opened('format-2.store');
  expectLog(state, 'format-2.backup');
  const parsed = (entries) => mapValues(entries, (entry) => JSON.parse(entry));
  expect(parsed(storedEntries(state))).toEqual(parsed(fixture('format-2.store')));
});

it('restores a backup of format 2, whole', () => {
  expectLog(restored('format-2.backup'), 'format-2.backup');
});
