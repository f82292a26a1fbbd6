import { addRunOn, addSetup, aLog, aTrack } from '../../../test/support/builders';
import {
  aDevice,
  backupOf,
  editSetup,
  EXPORTED_AT,
  kindsOf,
  logOf,
  restore,
  swap,
} from '../../../test/support/devices';
import { STANDARD_CARB } from '../jetting/carb';
import { editRun } from '../logbook/runEdits';
import { selectReference } from '../logbook/selectors';
import { chooseReference, deleteSetup, toggleVisibility } from '../logbook/setupEdits';
import { confirmFitted } from '../pit/fitted';
import { enableOnly, selectParts } from '../preferences/partsListSlice';
import { changePreferences } from '../preferences/preferencesSlice';
import { restoreBackup, ticksOf } from './restoreBackup';

const SPARE = { brand: 'Pavesi', model: 'Evo' };
const START = aLog(
  [
    { track: aTrack() },
    { name: 'Wet' },
    { name: 'Evo', engine: SPARE },
    { name: 'Evo wet', engine: SPARE },
  ],
  addRunOn('id-1'),
);
const [RUN] = Object.keys(START.logbook.runs);
const [TM, EVO] = Object.keys(START.logbook.engines);

/** The second one's clock is years behind. */
const twoDevices = () => [aDevice('a', START), aDevice('b', START, '2020-01-01T00:00:00Z')];
const jet = (mainJet, id = 'id-1') => editSetup(id, { carb: { mainJet } });
const versionsOn = (device, id = 'id-1') =>
  Object.values(logOf(device).setups).filter((setup) => (setup.clashOf ?? setup.id) === id);
const jetsOn = (device, id?) =>
  versionsOn(device, id)
    .map(({ carb }) => carb.mainJet)
    .sort();
const referenceJet = (device) => selectReference(device.getState()).carb.mainJet;

it('takes a later version whatever the clocks say, and keeps this device’s graph', () => {
  const [a, b] = twoDevices();
  a.dispatch(toggleVisibility('id-2'));
  b.dispatch(jet(175, 'id-2'));
  b.dispatch(toggleVisibility('id-4'));
  b.dispatch(editRun(RUN, { rating: 2 }));
  expect(restore(a, b)).toMatchObject([
    { kind: 'later', mine: { carb: { mainJet: 180 } }, theirs: { carb: { mainJet: 175 } } },
    { kind: 'later', subject: 'runs' },
  ]);
  expect(versionsOn(a, 'id-2')).toEqual([{ ...logOf(b).setups['id-2'], visible: false }]);
  expect(logOf(a).runs).toStrictEqual(logOf(b).runs);
  expect(logOf(a).setups['id-4']).toBe(START.logbook.setups['id-4']);
});

it('offers an older version unticked, and ticking it undoes the edit on both devices', () => {
  const [a, b] = twoDevices();
  a.dispatch(jet(168));
  restore(b, a);
  expect(kindsOf(restore(a, backupOf(START)))).toEqual(['older setups']);
  expect(jetsOn(a)).toEqual([168]);

  restore(a, backupOf(START), () => true);
  expect(restore(a, backupOf(START))).toEqual([]);
  swap(a, b);
  expect([jetsOn(a), jetsOn(b)]).toEqual([[180], [180]]);
});

it('never lets an older run replace a newer one, though its clock says that it is later', () => {
  const [, b] = twoDevices();
  b.dispatch(editRun(RUN, { piston: 'lean' }));
  const { runs } = logOf(b);
  expect(kindsOf(restore(b, backupOf(START)))).toEqual(['older runs']);
  expect(logOf(b).runs).toEqual(runs);
});

it('keeps both where two devices go back to different versions', () => {
  const [a, b] = twoDevices();
  a.dispatch(jet(175));
  const between = backupOf(a.getState());
  a.dispatch(jet(168));
  restore(b, a);
  restore(a, backupOf(START), () => true);
  restore(b, between, () => true);
  b.dispatch(jet(178));
  restore(a, b);
  expect(jetsOn(a)).toEqual([178, 180]);
});

it('takes nothing that is unticked, but for the engine and track of what is ticked', () => {
  const [a, b] = twoDevices();
  a.dispatch(jet(172));
  for (const edit of [jet(185), jet(175, 'id-2'), addRunOn('id-2')]) b.dispatch(edit);
  const added = b.dispatch(
    addSetup({ engine: { brand: 'IAME', model: 'X' }, track: aTrack({ name: 'Sarno' }) }),
  );
  b.dispatch(confirmFitted(added.engineId, STANDARD_CARB));
  b.dispatch(chooseReference(added.id));
  const before = logOf(a);
  const offers = restore(a, b, () => false);
  expect(logOf(a)).toEqual(before);

  restore(
    a,
    b,
    ticksOf(offers, new Map(offers.map(({ key, theirs }) => [key, theirs.id === added.id])))
      .isTicked,
  );
  expect(logOf(a).runs).toEqual(before.runs);
  expect([logOf(a).engines[added.engineId].name, logOf(a).tracks[added.trackId].name]).toEqual([
    'IAME X',
    'Sarno',
  ]);
});

describe('a clash', () => {
  function clashed() {
    const [a, b] = twoDevices();
    a.dispatch(jet(172));
    b.dispatch(jet(185));
    return [a, b];
  }

  it('keeps both setups, marks one, and leaves each device the reference that it had', () => {
    const [a, b] = clashed();
    expect(swap(a, b).map(kindsOf)).toEqual([
      ['clash setups', 'setting reference'],
      ['clash setups', 'setting reference'],
    ]);
    expect(versionsOn(a)).toMatchObject([{ id: 'id-1', clashOf: null }, { clashOf: 'id-1' }]);
    expect([jetsOn(a), jetsOn(b)]).toEqual([
      [172, 185],
      [172, 185],
    ]);
    expect([referenceJet(a), referenceJet(b)]).toEqual([172, 185]);
  });

  it('leaves only this device’s version hidden', () => {
    const [a, b] = twoDevices();
    for (const action of [jet(172, 'id-2'), toggleVisibility('id-2')]) b.dispatch(action);
    a.dispatch(jet(185, 'id-2'));
    restore(b, a);
    expect(versionsOn(b, 'id-2').filter(({ visible }) => visible)).toMatchObject([
      { carb: { mainJet: 185 } },
    ]);
  });

  it('keeps both versions of a run, also where only the track or the air’s mark differs', () => {
    const [a, b] = twoDevices();
    a.dispatch(editRun(RUN, { isAirAssumed: true }));
    b.dispatch(editRun(RUN, { trackId: null }));
    expect(kindsOf(restore(a, b))).toEqual(['clash runs']);
    expect(Object.values(logOf(a).runs)).toMatchObject([
      { id: RUN, isAirAssumed: true },
      { clashOf: RUN, trackId: null },
    ]);
  });

  it('is none where both made the same edit, and what follows it is later on either side', () => {
    for (const order of [
      [0, 1],
      [1, 0],
    ]) {
      const devices = twoDevices();
      const [a, b] = order.map((index) => devices[index]);
      for (const device of devices) device.dispatch(jet(172));
      expect(restore(a, b)).toEqual([]);
      a.dispatch(jet(170));
      expect(kindsOf(restore(b, a))).toEqual(['later setups']);
      expect(jetsOn(b)).toEqual([170]);
    }
  });

  it('carries an edit of the copy to a device that still has it as the original, and back', () => {
    const [a, b] = clashed();
    restore(a, b);
    const copy = versionsOn(a).find(({ clashOf }) => clashOf);
    a.dispatch(jet(188, copy.id));
    restore(b, a);
    expect([jetsOn(b), referenceJet(b)]).toEqual([[172, 188], 188]);
    b.dispatch(jet(190, copy.id));
    restore(a, b);
    expect([jetsOn(a), logOf(a).setups[copy.id].carb.mainJet]).toEqual([[172, 190], 190]);
  });

  it('replaces the copy when its author, who has not restored yet, edits on', () => {
    const [a, b] = clashed();
    restore(a, b);
    b.dispatch(jet(190));
    restore(a, b);
    expect(jetsOn(a)).toEqual([172, 190]);
  });

  it('keeps three versions when both then edit the copy', () => {
    const [a, b] = clashed();
    swap(a, b);
    const copy = versionsOn(a).find(({ clashOf }) => clashOf);
    a.dispatch(jet(188, copy.id));
    b.dispatch(jet(190, copy.id));
    swap(a, b);
    expect([jetsOn(a), jetsOn(b)]).toEqual([
      [172, 188, 190],
      [172, 188, 190],
    ]);
  });

  it('leaves the setup’s runs with the copy where the other version was deleted', () => {
    const [a, b] = clashed();
    restore(a, b);
    a.dispatch(deleteSetup('id-1'));
    a.dispatch(jet(188, versionsOn(a)[0].id));
    restore(b, a);
    expect(versionsOn(b)).toMatchObject([{ id: 'id-1', clashOf: null, carb: { mainJet: 188 } }]);
  });

  test.each([
    ['jet', (setup) => (setup.carb.mainJet = 130)],
    ['air', (setup) => (setup.air.conditions.tempC = 21)],
  ])(
    'is what a %s that was changed in the file makes, however often it is restored',
    (_value, change) => {
      const [a] = twoDevices();
      const backup = backupOf(START);
      change(backup.logbook.setups['id-1']);
      expect(kindsOf(restore(a, backup))).toContain('clash setups');
      restore(a, backup);
      expect(versionsOn(a)).toHaveLength(2);
      expect(selectReference(a.getState())).toMatchObject({
        carb: { mainJet: 180 },
        air: START.logbook.setups['id-1'].air,
      });
    },
  );
});

describe('settings', () => {
  function withOtherSettings() {
    const b = aDevice('b', START);
    for (const action of [
      changePreferences({ units: 'imperial' }),
      enableOnly('mainJet', [175]),
      chooseReference('id-2'),
      chooseReference('id-4'),
    ])
      b.dispatch(action);
    return b;
  }
  const settingsOn = (device) => {
    const { preferences, logbook } = device.getState();
    return [
      preferences.units,
      selectParts(device.getState()).mainJets[0],
      logbook.currentEngineId,
      logbook.engines[TM].referenceId,
      logbook.engines[EVO].referenceId,
    ];
  };

  test.each([
    ['nothing', ['metric', 100, TM, 'id-1', 'id-3']],
    ['preferences', ['imperial', 100, TM, 'id-1', 'id-3']],
    ['partsList', ['metric', 175, TM, 'id-1', 'id-3']],
    ['reference', ['metric', 100, EVO, 'id-1', 'id-4']],
    ['engineReference', ['metric', 100, TM, 'id-2', 'id-3']],
  ])('are unticked on a device with setups, and %s can be taken alone', (ticked, settings) => {
    const [a] = twoDevices();
    const offers = restore(a, withOtherSettings(), ({ subject }) => subject === ticked);
    expect(offers.map(({ kind, isTickedByDefault }) => [kind, isTickedByDefault])).toEqual(
      Array(4).fill(['setting', false]),
    );
    expect(settingsOn(a)).toEqual(settings);
  });

  it('come to a new device, even after a language was chosen and a jet touched', () => {
    const fresh = aDevice('new');
    fresh.dispatch(changePreferences({ language: 'it' }));
    fresh.dispatch(enableOnly('mainJet', [150]));
    restore(fresh, withOtherSettings());
    expect(settingsOn(fresh)).toEqual(['imperial', 175, EVO, 'id-2', 'id-4']);
  });
});

it('stays on its engine when the other device has moved the reference to another', () => {
  const [a, b] = twoDevices();
  b.dispatch(chooseReference('id-2'));
  b.dispatch(editSetup('id-1', { engine: { id: EVO } }));
  restore(a, b);
  expect(logOf(a)).toMatchObject({
    currentEngineId: TM,
    engines: { [TM]: { referenceId: 'id-2' }, [EVO]: { referenceId: 'id-3' } },
  });
});

it('keeps what is fitted here, takes the file’s where nothing is, and is certain of neither', () => {
  const [a, b] = twoDevices();
  a.dispatch(confirmFitted(TM, { ...STANDARD_CARB, mainJet: 172 }));
  for (const id of [TM, EVO]) b.dispatch(confirmFitted(id, { ...STANDARD_CARB, mainJet: 185 }));
  expect(restore(a, b)).toEqual([]);
  expect(logOf(a).fitments).toMatchObject({
    [TM]: { fitted: { carb: { mainJet: 172 } }, isInDoubt: true },
    [EVO]: { fitted: { carb: { mainJet: 185 } }, isInDoubt: true },
  });
});

it('counts the file as the last backup only if it holds all the work on the device', async () => {
  const LATER = '2027-01-01T00:00:00.000Z';
  const devices = [aDevice('new'), aDevice('a', { lastBackupAt: LATER }), ...twoDevices()];
  devices[2].dispatch(jet(172));
  devices[3].dispatch(addRunOn('id-1'));
  for (const device of devices) await device.dispatch(restoreBackup(backupOf(START)));
  expect(devices.map((device) => device.getState().lastBackupAt)).toEqual([
    EXPORTED_AT.toISOString(),
    LATER,
    null,
    null,
  ]);
});
