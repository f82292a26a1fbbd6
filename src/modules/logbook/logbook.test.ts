import fc from 'fast-check';
import { addRunOn, addSetup, aDraft, aGarage, anAir, aTrack } from '../../../test/support/builders';
import { deleteEngine, saveRenewal, switchEngine } from './engineEdits';
import { undoable } from '../pit/undoable';
import { selectRunsOfEngine, selectRunsOfSetup } from './runSelectors';
import {
  selectDraftOf,
  selectEngines,
  selectReference,
  selectReferenceOf,
  selectTracks,
  selectVisibleSetups,
} from './selectors';
import { crowdedOut } from './settle';
import { chooseReference, deleteSetup, saveSetup, showOnly, toggleVisibility } from './setupEdits';
import { selectLinesMatching, selectSetupsMatching } from './setupSearch';
import { deleteTrack, saveTrack } from './trackEdits';

const SPARE = { brand: 'TM', model: 'KZ10C', name: 'Spare' };
const namesOf = (records) => records.map(({ name }) => name);
const edit = (id, fields, options?) => (dispatch, getState) =>
  dispatch(
    saveSetup(
      { ...selectDraftOf(getState(), getState().logbook.setups[id]), ...fields },
      id,
      options,
    ),
  );

describe('the reference', () => {
  it('passes to the most recently updated setup, which is shown', () => {
    const { dispatch, state } = aGarage([{ name: 'A' }, { name: 'B' }, { name: 'C' }]);
    dispatch(edit('id-2', { name: 'B, edited' }));
    dispatch(toggleVisibility('id-2'));
    dispatch(addRunOn('id-3'));
    dispatch(chooseReference('id-3'));
    dispatch(chooseReference('id-1'));
    dispatch(deleteSetup('id-1'));
    expect(selectReference(state())).toMatchObject({ name: 'B, edited', visible: true });
  });

  it('passes across engines, and the old engine takes its own latest setup', () => {
    const { dispatch, state, engineId } = aGarage([
      {},
      { name: 'Own' },
      { engine: SPARE },
      { name: 'Latest', engine: SPARE },
    ]);
    dispatch(deleteSetup('id-1'));
    expect(selectReference(state()).name).toBe('Latest');
    expect(selectReferenceOf(state(), engineId).name).toBe('Own');

    dispatch(deleteSetup('id-2'));
    expect(selectReferenceOf(state(), engineId)).toBeUndefined();
    dispatch(switchEngine(engineId));
    expect(selectReference(state()).name).toBe('Latest');
  });

  it('follows the engine, and the engine follows it', () => {
    const { dispatch, state, log, setup, engineId } = aGarage([
      {},
      { engine: SPARE },
      { engine: SPARE },
    ]);
    dispatch(chooseReference('id-3'));
    expect(log().currentEngineId).toBe(setup(3).engineId);
    dispatch(switchEngine(engineId));
    expect(selectReference(state()).id).toBe('id-1');
    dispatch(switchEngine(setup(3).engineId));
    expect(selectReference(state()).id).toBe('id-3');
  });
});

it('keeps the runs of a deleted setup, and undoes the deletion whole', () => {
  const { dispatch, state, engineId } = aGarage([{ track: aTrack() }, { engine: SPARE }]);
  dispatch(addRunOn('id-1'));
  const before = state();
  const undo = dispatch(undoable(deleteSetup('id-1')));
  expect(selectRunsOfEngine(state(), engineId)).toHaveLength(1);
  dispatch(undo);
  expect(state()).toEqual(before);
  expect(selectRunsOfSetup(state(), 'id-1')).toHaveLength(1);
});

it('makes a new version for an edit, and none for the eye or an unchanged save', () => {
  const { dispatch, setup } = aGarage();
  dispatch(toggleVisibility('id-1'));
  dispatch(edit('id-1', {}));
  expect(setup().revisions).toEqual(['id-1']);
  dispatch(edit('id-1', { name: 'Renamed' }));
  expect(setup()).toMatchObject({ revisions: ['id-1', 'new-1'], visible: false });
});

describe('engines', () => {
  it('of one model stay apart, with a name each', () => {
    const { dispatch, state } = aGarage();
    dispatch(saveSetup(aDraft()));
    expect(namesOf(selectEngines(state()))).toEqual(['TM KZ10C', 'TM KZ10C (2)']);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('take a moved setup’s runs when asked: %s', (takesRuns, count) => {
    const { dispatch, state, setup } = aGarage([{}, { engine: SPARE }]);
    dispatch(addRunOn('id-1'));
    dispatch(edit('id-1', { engine: { id: setup(2).engineId } }, { takesRuns }));
    expect(selectRunsOfEngine(state(), setup(2).engineId)).toHaveLength(count);
  });

  it('that are in use go only to an heir, which keeps its own reference', () => {
    const { dispatch, state, log, setup, engineId, at } = aGarage([{}, { engine: SPARE }]);
    const heirId = setup(2).engineId;
    dispatch(addRunOn('id-1'));
    dispatch(saveRenewal({ engineId, part: 'piston', renewedAt: at('09:00'), hoursOnPart: 0 }));
    for (const none of [null, engineId, 'unknown']) dispatch(deleteEngine(engineId, none));
    expect(selectEngines(state())).toHaveLength(2);

    dispatch(deleteEngine(engineId, heirId));
    const records = [log().setups, log().runs, log().renewals].flatMap(Object.values);
    expect(records.map((record) => record.engineId)).toEqual(Array(4).fill(heirId));
    expect(namesOf(selectEngines(state()))).toEqual(['Spare']);
    expect(selectReference(state()).id).toBe('id-2');
  });
});

describe('a track', () => {
  it('keeps its corrections when an old setup is renamed, or its name is typed again', () => {
    const { dispatch, state, setup } = aGarage([{ track: aTrack() }]);
    dispatch(saveTrack(aTrack({ altitudeM: 135 }), setup().trackId));
    dispatch(edit('id-1', { name: 'Renamed' }));
    dispatch(
      addSetup({
        track: { name: ' south gardà', lengthM: null, coordinates: null, altitudeM: null },
      }),
    );
    expect(selectTracks(state())).toMatchObject([aTrack({ altitudeM: 135 })]);
  });

  it('is not renamed by a setup that names another', () => {
    const { dispatch, state, setup } = aGarage([{ track: aTrack() }]);
    dispatch(edit('id-1', { track: aTrack({ id: setup().trackId, name: 'Sarno' }) }));
    expect(namesOf(selectTracks(state()))).toEqual(['Sarno', 'South Garda']);
  });

  it('moves fetched pressures with its altitude, and leaves measured ones', () => {
    const fetched = anAir({
      source: 'station',
      pressureHpa: 1000,
      altitudeM: 130,
      reported: { pressureHpa: 1000, atM: 130 },
    });
    const { dispatch, log, setup } = aGarage([
      { track: aTrack(), air: fetched },
      { track: aTrack() },
      { air: fetched },
    ]);
    const run = dispatch(addRunOn('id-1'));
    dispatch(saveTrack(aTrack({ altitudeM: 630 }), setup().trackId));
    const records = [setup(1), log().runs[run.id], setup(2), setup(3)];
    expect(records.map(({ air }) => air.conditions.pressureHpa)).toEqual([
      943.1, 943.1, 1013, 1000,
    ]);
  });

  it('hands its setups and runs to its heir', () => {
    const { dispatch, state, log, setup } = aGarage([
      { track: aTrack() },
      { track: aTrack({ name: 'Lonato' }) },
    ]);
    const run = dispatch(addRunOn('id-1'));
    dispatch(deleteTrack(setup().trackId, setup(2).trackId));
    expect([setup().trackId, log().runs[run.id].trackId]).toEqual(Array(2).fill(setup(2).trackId));
    expect(namesOf(selectTracks(state()))).toEqual(['Lonato']);
  });
});

describe('the graph', () => {
  const setups = (count) =>
    Array.from({ length: count }, (_, index) => ({ name: `S${index + 1}` }));

  it('hides the oldest line for a ninth, and tells which', () => {
    const { dispatch, log } = aGarage(setups(9));
    const crowding = (action) => {
      const before = log();
      dispatch(action);
      return namesOf(crowdedOut(before, log()));
    };
    expect(crowding(addSetup())).toEqual(['S2']);
    expect(crowding(toggleVisibility('id-2'))).toEqual(['S3']);
    expect(crowding(toggleVisibility('id-1'))).toEqual([]);
    expect(crowding(toggleVisibility('id-5'))).toEqual([]);
  });

  it('never shares a colour, and never recolours a line that stays', () => {
    const actions = [
      toggleVisibility,
      chooseReference,
      deleteSetup,
      (id) => showOnly([id]),
      () => addSetup(),
    ];
    const anyStep = fc.tuple(
      fc.constantFrom(...actions, toggleVisibility),
      fc.integer({ min: 1, max: 12 }),
    );
    fc.assert(
      fc.property(fc.array(anyStep, { maxLength: 20 }), (steps) => {
        const { dispatch, state } = aGarage(setups(12));
        const lines = () =>
          selectVisibleSetups(state()).filter((each) => each !== selectReference(state()));
        for (const [action, number] of steps) {
          const colors = new Map(lines().map(({ id, lineColor }) => [id, lineColor]));
          dispatch(action(`id-${number}`));
          expect(new Set(lines().map(({ lineColor }) => lineColor)).size).toBe(lines().length);
          for (const { id, lineColor } of lines())
            expect(colors.get(id) ?? lineColor).toBe(lineColor);
        }
      }),
      { numRuns: 40 },
    );
  });

  it('follows the search and the engine filter, beside the reference', () => {
    const { state, setup } = aGarage([
      { name: 'Base' },
      { name: 'Préfinale', track: aTrack() },
      { name: 'Heat', engine: SPARE },
    ]);
    expect(namesOf(selectSetupsMatching(state(), ' garda PREFIN kz10 '))).toEqual(['Préfinale']);
    expect(namesOf(selectLinesMatching(state(), 'garda'))).toEqual(['Base', 'Préfinale']);
    expect(namesOf(selectLinesMatching(state(), '', setup(3).engineId))).toEqual(['Base', 'Heat']);
  });
});
