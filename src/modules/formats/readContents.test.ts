import { omit } from 'es-toolkit';
import { addRunOn, aGarage, anAir, aTrack } from '../../../test/support/builders';
import { saveRenewal } from '../logbook/engineEdits';
import { TABLE_SCHEMAS } from '../logbook/logbook';
import { airOfDensity } from '../weather/airValue';
import { keyOf } from './rawData';
import { FORMAT_VERSION, readContents } from './readContents';

const garage = aGarage([{ track: aTrack() }]);
const RUN = garage.dispatch(addRunOn('id-1'));
const { engineId, trackId, ranAt } = RUN;
garage.dispatch(saveRenewal({ engineId, part: 'piston', renewedAt: ranAt, hoursOnPart: 0 }));
const TABLES = omit(garage.log(), ['currentEngineId']);

const recordsOf = (tables) =>
  Object.fromEntries(
    Object.entries(tables).flatMap(([name, table]) =>
      Object.values(table).map((record) => [keyOf(name, record.id), record]),
    ),
  );

function read(records) {
  const damage = [];
  const { contents } = readContents(
    Object.entries(records).map(([key, data]) => ({ key, version: FORMAT_VERSION, data })),
    {
      unreadable: (key) => damage.push(`unreadable ${key}`),
      partlyUsed: (key) => damage.push(`set aside ${key}`),
    },
  );
  return { ...contents, damage };
}

test.each([
  ['unreadable', 'runs/other', 'under another’s id', RUN],
  ['unreadable', 'runs/x', 'out of shape', { id: 'x' }],
  ['unreadable', 'tyres/x', 'of no known table', { id: 'x' }],
  ['unreadable', '/x', 'of no table', { id: 'x' }],
  ['unreadable', 'runs', 'a table with no id', {}],
  ['unreadable', 'preferences', 'out of shape', {}],
  ['unreadable', 'airNow', 'at odds with its density', { ...anAir(), density: 1.1 }],
  ['set aside', 'sponsor', 'unknown', 'Acme'],
])('reports as %s %s, which is %s, and reads all the rest', (kind, key, _case, data) => {
  expect(read({ ...recordsOf(TABLES), [key]: data })).toEqual({
    logbook: garage.log(),
    damage: [`${kind} ${key}`],
  });
});

test.each([
  ['a density that is 0.0004 off', { ...anAir(), density: anAir().density + 0.0004 }, true],
  ['one that is 0.0006 too high', { ...anAir(), density: anAir().density + 0.0006 }, false],
  ['one that is 0.0006 too low', { ...anAir(), density: anAir().density - 0.0006 }, false],
  ['a gauge’s density', airOfDensity(1.1), true],
])('a setup or run with %s', (_case, air, isSound) => {
  const tables = { setups: [{ ...garage.setup(), air }], runs: [{ ...RUN, air }] };
  expect(read(recordsOf(tables)).damage).toHaveLength(isSound ? 0 : 2);
});

it('makes a lost engine’s own first setup its reference', () => {
  const setups = [
    { id: 'late', createdAt: '2026-03-01T00:00:00.000Z' },
    { id: 'first', createdAt: '2026-02-01T00:00:00.000Z' },
    { id: 'spare', createdAt: '2026-01-01T00:00:00.000Z', engineId: 'other' },
  ].map((fields) => ({ ...garage.setup(), ...fields }));
  expect(read(recordsOf({ setups })).logbook.engines[engineId].referenceId).toBe('first');
});

it('doubts no confirmed air again once fetched air is at its track’s altitude', () => {
  const air = anAir({ altitudeM: 130, source: 'model', reported: { pressureHpa: 1013, atM: 130 } });
  const { runs } = read(recordsOf({ ...TABLES, setups: [{ ...garage.setup(), air }] })).logbook;
  expect(runs).toEqual(TABLES.runs);
});

it('reads a run with no air', () => {
  const run = { ...RUN, air: null };
  expect(read(recordsOf({ ...TABLES, runs: [run] })).logbook.runs).toEqual({ [run.id]: run });
});

test.each([
  ['setups', [trackId]],
  ['runs', [trackId]],
  ['renewals', []],
])('gives %s whose engine and track are lost stand-ins that can be stored', (name, trackIds) => {
  const { engines, tracks } = read(recordsOf({ [name]: TABLES[name] })).logbook;
  expect([Object.keys(engines), Object.keys(tracks)]).toEqual([[engineId], trackIds]);
  expect(TABLE_SCHEMAS.engines.parse(engines[engineId])).toMatchObject({ name: '?' });
  for (const id of trackIds)
    expect(TABLE_SCHEMAS.tracks.parse(tracks[id])).toMatchObject({ name: '?' });
});
