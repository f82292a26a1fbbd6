import { mapValues, omit } from 'es-toolkit';
import fc from 'fast-check';
import { addRunOn, aLog, anAir, aTrack } from '../../../test/support/builders';
import { aDevice, kindsOf, logOf, restore, swap } from '../../../test/support/devices';
import {
  aFormat1Log,
  anyFormat1Setups,
  format1Backup,
  minute,
} from '../../../test/support/format1';
import { anyActions, anyEdits, expectWhole, perform } from '../../../test/support/userActions';
import { EMPTY_LOGBOOK } from '../logbook/logbook';
import { settle } from '../logbook/settle';
import { parseBackup } from './readBackup';

const air = anAir({ readAt: minute(0) });
const START = aLog(
  [
    { track: aTrack(), air },
    { name: 'Spare', air, engine: { brand: 'Pavesi', model: 'K9' } },
  ],
  addRunOn('id-1'),
  addRunOn('id-2'),
);

const anyClock = fc.constantFrom(
  '2020-01-01T00:00:00Z',
  '2026-07-01T08:00:00Z',
  '2027-07-01T08:00:00Z',
);

const withoutGraph = (record) => omit(record, ['visible', 'lineColor']);
const workOn = (device) =>
  mapValues({ ...logOf(device).setups, ...logOf(device).runs }, withoutGraph);
const valuesOf = (record) =>
  JSON.stringify([
    record.clashOf ?? record.id,
    omit(record, ['id', 'clashOf', 'revisions', 'updatedAt']),
  ]);

it('brings any log back unchanged, and only once', () => {
  fc.assert(
    fc.property(anyActions, (actions) => {
      const [old, fresh] = [aDevice('old'), aDevice('new')];
      Array.from(perform(old, actions));
      restore(fresh, old);
      expect(restore(fresh, old)).toEqual([]);

      const { logbook, preferences, partsList } = old.getState();
      const fitments = mapValues(logbook.fitments, (each) => ({ ...each, isInDoubt: true }));
      expect(logOf(fresh)).toEqual(settle({ ...logbook, fitments }, EMPTY_LOGBOOK));
      expect(fresh.getState()).toMatchObject({ preferences, partsList });
    }),
    { numRuns: 60 },
  );
});

it('loses nobody’s latest work, and ends with the same setups and runs on both devices', () => {
  const anyRound = fc.tuple(anyEdits, anyEdits, fc.constantFrom('toA', 'toB', 'both', 'none'));
  const seen = new Set();

  fc.assert(
    fc.property(
      anyClock,
      anyClock,
      fc.array(anyRound, { minLength: 1, maxLength: 4 }),
      fc.boolean(),
      (clockA, clockB, rounds, isAtOnce) => {
        const [a, b] = [aDevice('a', START, clockA), aDevice('b', START, clockB)];

        // The test's own account of what a user has typed over. It never reads a record's history.
        const typedOver = new Set();
        function edit(device, edits) {
          let before = workOn(device);
          const steps = perform(device, edits);
          while (!steps.next().done) {
            const after = workOn(device);
            for (const [id, record] of Object.entries(before))
              if (after[id] && valuesOf(after[id]) !== valuesOf(record))
                typedOver.add(valuesOf(record));
            before = after;
          }
        }

        function losingNothing(receivers, transfer) {
          const latest = [a, b].flatMap((device) => Object.values(workOn(device)).map(valuesOf));
          for (const kind of kindsOf(transfer().flat())) seen.add(kind);
          for (const device of receivers) {
            const kept = new Set(Object.values(workOn(device)).map(valuesOf));
            expect(latest.filter((values) => !kept.has(values) && !typedOver.has(values))).toEqual(
              [],
            );
            expectWhole(logOf(device));
            expect(JSON.stringify(logOf(device))).not.toContain('"rebuilt"');
          }
        }

        const transfers = {
          toA: () => losingNothing([a], () => restore(a, b)),
          toB: () => losingNothing([b], () => restore(b, a)),
          both: () => losingNothing([a, b], () => swap(a, b)),
          none: () => {},
        };
        for (const [editsA, editsB, transfer] of rounds) {
          edit(a, editsA);
          edit(b, editsB);
          transfers[transfer]();
        }
        for (const transfer of isAtOnce ? ['both'] : ['toA', 'toB']) transfers[transfer]();

        const settled = workOn(a);
        expect(workOn(b)).toEqual(settled);
        expect(kindsOf(swap(a, b).flat()).filter((kind) => /setups|runs/.test(kind))).toEqual([]);
        expect([workOn(a), workOn(b)]).toEqual([settled, settled]);
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 100) },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'clash setups',
      'clash runs',
      'later runs',
      'older setups',
      'new engines',
      'new tracks',
    ]),
  );
});

it('joins two devices that each upgraded their own part of one old log', () => {
  const anyFates = fc.array(fc.constantFrom('kept', 'kept', 'deleted', 'edited'), {
    minLength: 6,
    maxLength: 6,
  });
  fc.assert(
    fc.property(anyFormat1Setups, anyFates, anyFates, (setups, fatesA, fatesB) => {
      const [a, b] = Object.entries({ a: fatesA, b: fatesB }).map(([name, fates]) => {
        const own = setups
          .map((setup, index) => ({
            ...setup,
            id: `s${index}`,
            lineColor: index,
            ...(fates[index] === 'edited' && { name: `Edited on ${name}`, updatedAt: minute(900) }),
          }))
          .filter((_setup, index) => fates[index] !== 'deleted');
        return aDevice(name, { logbook: parseBackup(format1Backup(aFormat1Log(own))).logbook });
      });
      const namesOn = (device) =>
        Object.values(logOf(device).setups).map(
          ({ id, clashOf, name }) => `${clashOf ?? id} ${name}`,
        );
      const names = new Set([...namesOn(a), ...namesOn(b)]);
      const runs = [a, b].flatMap((device) => Object.values(logOf(device).runs));

      swap(a, b);
      expect(workOn(a)).toEqual(workOn(b));
      expect(namesOn(a).sort()).toEqual([...names].sort());
      expect(new Set(Object.keys(logOf(a).runs))).toEqual(new Set(runs.map(({ id }) => id)));
      expect(runs.filter((run) => run.isAirAssumed && !logOf(a).runs[run.id].isAirAssumed)).toEqual(
        [],
      );
      expectWhole(logOf(a));
    }),
    { numRuns: Number(process.env.RUNS ?? 40) },
  );
});
