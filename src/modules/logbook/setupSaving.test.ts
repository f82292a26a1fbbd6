import { addRunOn, aJetting, aLog } from '../../../test/support/builders';
import { editEngine, saveRenewal } from './engineEdits';
import { selectDraftOf, selectEngines } from './selectors';
import { moveOf, overwriteRisks, overwriteSetup } from './setupSaving';

const TYPO = { brand: 'Pavesi', model: 'Evp' };
const EVO = { brand: 'Pavesi', model: 'Evo' };
const SPARE = { brand: 'TM', model: 'KZ10C', name: 'Spare' };

const engineIdOf = (state, setupId) => state.logbook.setups[setupId].engineId;
const names = (state) => selectEngines(state).map(({ name }) => name);
const runsEngine = ({ logbook }) => logbook.engines[Object.values(logbook.runs)[0].engineId].name;
const onFirstEngine = (edit) => (dispatch, getState) =>
  dispatch(edit(engineIdOf(getState(), 'id-1')));

/** Gives the first setup a new engine, or that of the setup with this id. */
const moveTo =
  (to, takesRuns = true) =>
  (dispatch, getState) => {
    const setup = getState().logbook.setups['id-1'];
    const engine = typeof to === 'string' ? { id: engineIdOf(getState(), to) } : to;
    dispatch(overwriteSetup(setup, { ...selectDraftOf(getState(), setup), engine }, takesRuns));
  };

describe('before a setup is overwritten', () => {
  const state = aLog([{}, { name: 'Test' }, { name: 'Other', engine: SPARE }]);
  const edited = aJetting({ mainJet: 185 });

  test.each([
    ['id-1', aJetting(), undefined, []],
    ['id-1', edited, undefined, ['reference']],
    ['id-3', edited, undefined, ['reference']],
    ['id-2', edited, undefined, []],
    ['id-1', edited, aJetting({}, 1.1), ['reference', 'otherAir']],
    ['id-2', edited, aJetting({ mainJet: 182 }), ['otherParts']],
    ['id-2', edited, { ...aJetting(), fuel: { fuelDensity: 0.74, oilMixPct: 5 } }, ['otherFuel']],
  ])('the true reasons are given (%#)', (id, jetting, startedFrom, risks) =>
    expect(overwriteRisks(state, state.logbook.setups[id], jetting, startedFrom)).toEqual(risks),
  );
});

describe('moving a setup to another engine', () => {
  const TWO = [{}, { name: 'Test' }];

  it('names its runs, and the reference that its engine is left with', () => {
    const state = aLog(TWO, addRunOn('id-1'));
    const { 'id-1': first, 'id-2': second } = state.logbook.setups;
    expect(moveOf(state, first, { engine: SPARE })).toEqual({ runCount: 1, successor: second });
    expect(moveOf(state, second, { engine: SPARE })).toEqual({ runCount: 0 });
    expect(moveOf(state, first, { engine: { id: first.engineId } })).toBeNull();
  });

  it('takes its runs along only if asked', () => {
    expect(runsEngine(aLog(TWO, addRunOn('id-1'), moveTo(SPARE)))).toBe('Spare');
    expect(runsEngine(aLog([{}], addRunOn('id-1'), moveTo(EVO, false)))).toBe('TM KZ10C');
  });

  it('corrects a mistyped model on the engine itself, which keeps a name of the user’s', () => {
    const state = aLog([{ engine: TYPO }], addRunOn('id-1'), moveTo(EVO));
    expect(selectEngines(state)).toMatchObject([
      { ...EVO, name: 'Pavesi Evo', referenceId: 'id-1' },
    ]);
    expect(runsEngine(state)).toBe('Pavesi Evo');

    const named = aLog([{ engine: { ...TYPO, name: 'Race' } }], moveTo(EVO));
    expect(selectEngines(named)).toMatchObject([{ ...EVO, name: 'Race' }]);
  });

  it('corrects the mere spelling of a model for all of its setups', () => {
    const engine = { brand: 'pavesi', model: 'evo' };
    const respell = onFirstEngine((id) => moveTo({ ...EVO, id }));
    expect(names(aLog([{ engine }, { engine }], respell))).toEqual(['Pavesi Evo']);
  });

  it('leaves the model of an engine with other setups alone', () =>
    expect(names(aLog(TWO, moveTo(EVO)))).toEqual(['Pavesi Evo', 'TM KZ10C']));

  it('leaves no empty engine behind, unless the user has entered something on it', () => {
    const after = (...edits) =>
      names(aLog([{ engine: TYPO }, { engine: EVO }], ...edits.map(onFirstEngine), moveTo('id-2')));
    const renewal = { part: 'piston', renewedAt: '2026-06-01T08:00:00.000Z', hoursOnPart: 0 };

    expect(after()).toEqual(['Pavesi Evo']);
    expect(after((id) => editEngine(id, { name: 'Race' }))).toEqual(['Pavesi Evo', 'Race']);
    expect(after((engineId) => saveRenewal({ ...renewal, engineId }))).toHaveLength(2);
    expect(
      after((id) => editEngine(id, { limitHours: { piston: 3, bottomEnd: null } })),
    ).toHaveLength(2);
  });
});
