import { logOf, openOn, restore } from '../../../../test/support/devices';
import {
  aFormat1Log,
  format1Backup,
  format1Entries,
  MILD,
  minute,
} from '../../../../test/support/format1';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { expectWhole } from '../../../../test/support/userActions';
import { parseBackup } from '../../backup/readBackup';

describe('damage', () => {
  const OLD = aFormat1Log([
    {
      track: { name: 'Lonato', lapTimeS: 47.3 },
      notes: [{}, { createdAt: minute(5), run: { engineModel: 'K9' } }],
    },
    { track: { name: 'Sarno' } },
  ]);
  const ENTRIES = format1Entries(OLD);
  const oneDigit = (text) => text.replace('"tempC":20', '"tempC":30');

  test.each([
    ...Object.keys(ENTRIES).map((key) => [key, 'cut', (text) => text.slice(0, 20)]),
    ['notes/s0n0', 'out of range', (text) => text.replace('"mainJet":180', '"mainJet":18')],
    ['notes/s0n0', 'off by a digit', oneDigit],
    ['weather/s0', 'off by a digit', oneDigit],
  ])(
    '%s, %s, keeps its bytes and earlier copies through the upgrade',
    async (key, _how, damage) => {
      const text = damage(ENTRIES[key]);
      const disk = createMemoryStorage({ ...ENTRIES, [key]: text, 'kept/1/notes/x': '{broken' });
      const store = await openOn(disk);
      expect(store.getState().storage.unreadableCount).toBeGreaterThan(0);
      expectWhole(logOf(store));
      expect(logOf(await openOn(disk))).toEqual(logOf(store));
      expect(Object.values(disk.contents())).toEqual(expect.arrayContaining([text, '{broken']));
    },
  );

  it('rebuilds a lost setup from its latest note, and keeps what has no setup aside', async () => {
    const disk = createMemoryStorage({ ...ENTRIES, 'setups/s0': '', 'setups/s1': '' });
    const { setups, runs } = logOf(await openOn(disk));
    expect(Object.values(setups)).toMatchObject([
      { name: 'K9', lapTimeS: 47.3, air: { conditions: { tempC: 20 } } },
    ]);
    expect(runs.s0n0.isAirAssumed).toBe(true);
    expect(Object.values(disk.contents())).toEqual(
      expect.arrayContaining([ENTRIES['weather/s1'], ENTRIES['tracks/s1']]),
    );
  });

  it('doubts the air of all notes of a lost setup, whose weather they may have copied', async () => {
    const notes = [{ run: { conditions: { ...MILD, tempC: 28 } } }, { createdAt: minute(5) }];
    const entries = { ...format1Entries(aFormat1Log([{ notes }])), 'setups/s0': '' };
    const { runs } = logOf(await openOn(createMemoryStorage(entries)));
    expect([runs.s0n0.isAirAssumed, runs.s0n1.isAirAssumed]).toEqual([true, true]);
  });

  it('keeps aside a track that its setup no longer has', async () => {
    const entries = format1Entries(aFormat1Log([{ track: { name: 'Lonato' }, trackId: null }]));
    const disk = createMemoryStorage(entries);
    expect(logOf(await openOn(disk)).tracks).toEqual({});
    expect(Object.values(disk.contents())).toContain(entries['tracks/s0']);
  });

  it('keeps only the density of weather that does not add up, in a backup too', () => {
    const text = format1Backup(OLD).replaceAll('"tempC":20', '"tempC":30');
    const { setups, runs } = parseBackup(text).logbook;
    const air = { density: OLD.tables.setups[0].airDensity, conditions: null };
    expect([setups.s0, runs.s0n0]).toMatchObject([{ air }, { air, isAirAssumed: true }]);
  });

  test.each(['setups/s0', 'weather/s0', 'tracks/s0'])(
    'to %s is repaired by the old backup',
    async (key) => {
      const store = await openOn(createMemoryStorage({ ...ENTRIES, [key]: '' }));
      restore(store, parseBackup(format1Backup(OLD)));
      expect(logOf(store).setups).toEqual(parseBackup(format1Backup(OLD)).logbook.setups);
      expect(Object.keys(logOf(store).runs)).toHaveLength(2);
    },
  );
});
