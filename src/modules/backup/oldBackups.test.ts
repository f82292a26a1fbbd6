import { aDevice, editSetup, kindsOf, restore, swap } from '../../../test/support/devices';
import { aFormat1Log, format1Backup, minute } from '../../../test/support/format1';
import { selectReference, selectSetups } from '../logbook/selectors';
import { parseBackup } from './readBackup';

const jetsOn = (device) =>
  selectSetups(device.getState())
    .map(({ carb }) => carb.mainJet)
    .sort();
const savedAt = (minutes, mainJet) =>
  parseBackup(format1Backup(aFormat1Log([{ updatedAt: minute(minutes), carb: { mainJet } }])));

test.each([
  ['an earlier stamp', 5, 'older setups', []],
  ['the same stamp', 10, 'clash setups', [170]],
  ['a later stamp', 15, 'clash setups', [170]],
])(
  'an old backup with %s and other values replaces nothing, edited since or not',
  (_stamp, minutes, kind, added) => {
    for (const mainJet of [180, 190]) {
      const device = aDevice('a', { logbook: savedAt(10, 180).logbook });
      device.dispatch(editSetup('s0', { carb: { mainJet } }));
      expect(kindsOf(restore(device, savedAt(minutes, 170)))[0]).toBe(kind);
      expect([jetsOn(device), selectReference(device.getState()).carb.mainJet]).toEqual([
        [...added, mainJet],
        mainJet,
      ]);
    }
  },
);

it('an old backup adds nothing to the log that it was made of, and is older once that is edited', () => {
  const device = aDevice('a', {
    logbook: parseBackup(format1Backup(aFormat1Log([{ updatedAt: minute(10), visible: false }])))
      .logbook,
  });
  device.dispatch(editSetup('s0', { carb: { mainJet: 190 } }));
  expect(kindsOf(restore(device, savedAt(10, 180)))).toEqual(['older setups']);
  restore(device, savedAt(5, 170), () => true);
  expect(jetsOn(device)).toEqual([170]);
});

it('an old log is judged by history alone once it has been upgraded on another device', () => {
  const [a, b] = [savedAt(5, 170), savedAt(10, 180)].map(({ logbook }) =>
    aDevice('a', { logbook }),
  );
  swap(a, b);
  expect([jetsOn(a), jetsOn(b)]).toEqual([
    [170, 180],
    [170, 180],
  ]);
});

it('offers neither a rebuilt setup, nor a note that was only upgraded in another log', () => {
  const old = aFormat1Log([{ notes: [{}] }]);
  const device = aDevice('a', { logbook: parseBackup(format1Backup(old)).logbook });
  const withoutSetup = { ...old, tables: { ...old.tables, setups: [] } };
  expect(restore(device, parseBackup(format1Backup(withoutSetup)))).toEqual([]);
});
