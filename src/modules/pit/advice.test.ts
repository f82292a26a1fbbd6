import { addRunOn, addSetup, aGarage, anAir, aTrack } from '../../../test/support/builders';
import { createLocale } from '../i18n/locale';
import { deleteEngine, editEngine } from '../logbook/engineEdits';
import { logChanged } from '../logbook/logbookSlice';
import { editRun } from '../logbook/runEdits';
import { selectDraftOf, selectFuelOf } from '../logbook/selectors';
import { chooseReference, deleteSetup, saveSetup } from '../logbook/setupEdits';
import { describeReasons } from '../wording/describeAdvice';
import { selectAnswer } from './advice';
import { fitSetup } from './fitted';
import { selectCountedRuns, selectRunsBehind, selectRunsNeedingAir } from './judgedRuns';
import { selectTuning, suggestionsFor } from './tuning';
import { recordAirNow } from './venue';

const SPARE = { brand: 'TM', model: 'KZ10C', name: 'Spare' };
const feel = (verdicts) => ({ idle: null, needle: null, main: null, ...verdicts });

function garageOfTwo() {
  const garage = aGarage([
    { track: aTrack() },
    { engine: SPARE, track: aTrack() },
    { track: aTrack({ name: 'Sarno' }) },
  ]);
  const { dispatch, state, at, engineId } = garage;
  return {
    ...garage,
    run: (time, run, setupId = 'id-1') => dispatch(addRunOn(setupId, { ranAt: at(time), ...run })),
    counted: () => selectCountedRuns(state(), engineId),
    needingAir: () => selectRunsNeedingAir(state(), engineId),
    answer: (id = engineId) => selectAnswer(state(), id, anAir().density),
  };
}

it('goes richer after a lean run, for that engine alone, and says why', () => {
  const { run, answer, counted, setup } = garageOfTwo();
  expect(answer().carb.mainJet).toBe(180);
  run('10:00', { piston: 'lean', session: { kind: 'heat', number: 2, label: '' } });
  expect(answer().carb.mainJet).toBe(182);
  expect(answer(setup(2).engineId).carb.mainJet).toBe(180);

  const locale = createLocale({ language: 'en', units: 'metric' }, ['en-GB']);
  expect(describeReasons(answer().target, counted(), locale)).toMatch(
    /^The air is the reference’s\. Your runs ask for 2\.\d\s% more fuel at full throttle: the piston was lean in Heat 2 on 6 Jun 2026\.$/,
  );
});

it('answers for the engine’s fuel, and not at all without a reference', () => {
  const { dispatch, answer, engineId, setup } = garageOfTwo();
  dispatch(editEngine(engineId, { fuel: { fuelDensity: 0.72, oilMixPct: 5 } }));
  expect(answer()).toMatchObject({ carb: { mainJet: 182 }, mainJetReason: 'fuel' });
  const spareId = setup(2).engineId;
  dispatch(deleteSetup('id-2'));
  expect(answer(spareId)).toBeUndefined();
});

it('counts runs by when they ran, and only those with a verdict that are not left out', () => {
  const { dispatch, state, run, answer, counted, engineId } = garageOfTwo();
  const late = run('15:00', { plug: 'good' });
  const lean = run('10:00', { detonation: 'light' });
  run('11:00', { rating: 5 });
  const odd = run('12:00', { plug: 'rich', isLeftOut: true });
  expect(counted()).toMatchObject([
    { run: lean, detonated: true, leanPiston: false },
    { run: late, detonated: false },
  ]);
  expect(selectRunsBehind(state(), engineId, answer().target.lessons)).toEqual([lean, late, odd]);

  dispatch(editRun(lean.id, { isLeftOut: true }));
  expect(answer().carb.mainJet).toBe(180);
});

it('takes only the lean verdicts of a wet run', () => {
  const { run, counted } = garageOfTwo();
  run('10:00', { surface: 'wet', plug: 'rich' });
  run('11:00', { surface: 'wet', feel: feel({ idle: 'lean', main: 'rich' }) });
  expect(counted().map(({ verdicts }) => verdicts)).toEqual([feel({ idle: 'lean' })]);
});

test.each([
  [0, 1],
  [1, 0],
])('counts two versions of a run once, with the leaner verdicts (%i first)', (first, second) => {
  const versions = [
    { feel: feel({ idle: 'lean', needle: 'rich' }), piston: 'good', carb: { mainJet: 175 } },
    { feel: feel({ needle: 'good' }), piston: 'lean', detonation: 'heavy', carb: { mainJet: 182 } },
  ];
  const { dispatch, run, counted } = garageOfTwo();
  const { id } = run('10:00', versions[first]);
  dispatch(logChanged({ put: { runs: [{ ...run('10:01', versions[second]), clashOf: id }] } }));
  expect(counted()).toMatchObject([
    {
      verdicts: { idle: 'lean', needle: 'good', main: 'lean' },
      carb: { mainJet: 182 },
      leanPiston: true,
      detonated: true,
    },
  ]);
});

describe('a lean run without air', () => {
  const cold = anAir({ tempC: 8 });

  test.each([{ air: null }, { isAirAssumed: true }])('is asked about: %j', (unknown) => {
    const { run, counted, needingAir } = garageOfTwo();
    run('2026-06-05T23:00', { air: cold }, 'id-2');
    run('09:00', { plug: 'rich', ...unknown });
    run('09:30', { air: cold }, 'id-3');
    const runs = [
      run('11:00', { plug: 'lean', ...unknown }),
      run('10:00', { feel: feel({ idle: 'lean' }), ...unknown }),
    ];
    expect(needingAir()).toEqual(runs);
    expect(counted()).toEqual([]);
  });

  it('borrows that day’s nearest reading at its track, for its floor only', () => {
    const { dispatch, run, at, counted, needingAir, answer } = garageOfTwo();
    run('10:00', { piston: 'lean', air: null });
    run('16:00', { air: cold }, 'id-2');
    expect(counted()).toMatchObject([{ airDensity: cold.density, floorOnly: true }]);

    dispatch(recordAirNow(anAir({ readAt: at('10:30') })));
    expect(counted()).toMatchObject([{ airDensity: anAir().density, floorOnly: true }]);
    expect(needingAir()).toEqual([]);
    expect(answer().carb.mainJet).toBe(182);
  });

  it('does not borrow the next day’s air', () => {
    const { dispatch, run, at, needingAir } = garageOfTwo();
    run('23:50', { piston: 'lean', air: null });
    dispatch(recordAirNow(anAir({ readAt: at('2026-06-07T00:10') })));
    expect(needingAir()).toHaveLength(1);
  });

  it('is no longer asked about once it would set no floor', () => {
    const { run, needingAir } = garageOfTwo();
    run('10:00', { plug: 'lean', air: null });
    run('11:00', { plug: 'good' }, 'id-3');
    expect(needingAir()).toHaveLength(1);
    run('12:00', { plug: 'good' }, 'id-3');
    expect(needingAir()).toEqual([]);
  });
});

describe('the jet that detonated stays ruled out', () => {
  const correct = (fields) => (dispatch, getState) =>
    dispatch(
      saveSetup(
        { ...selectDraftOf(getState(), getState().logbook.setups['id-1']), ...fields },
        'id-1',
      ),
    );

  test.each([0.72, 0.76])(
    'when the reference’s fuel becomes %f, and the run keeps its own',
    (fuelDensity) => {
      const { dispatch, run, answer, log } = garageOfTwo();
      const detonated = run('10:00', { detonation: 'heavy' });
      dispatch(correct({ fuel: { fuelDensity, oilMixPct: 4 } }));
      expect(answer().carb.mainJet).toBe(185);
      expect(log().runs[detonated.id]).toEqual(detonated);
    },
  );

  test.each([
    [11, 20],
    [30, 30],
  ])('when the %i °C that the run took from its setup is corrected to 20', (typedC, keptC) => {
    const { dispatch, run, log } = garageOfTwo();
    dispatch(correct({ air: anAir({ tempC: typedC }) }));
    const runs = [run('10:00', { detonation: 'heavy' }), run('10:30', { plug: 'good' })];
    dispatch(correct({ air: anAir() }));
    expect(runs.map(({ id }) => log().runs[id].air.conditions.tempC)).toEqual([keptC, typedC]);
  });

  it('when the reading that the run borrows is a lower station’s', () => {
    const { dispatch, run, at, counted } = garageOfTwo();
    run('10:00', { detonation: 'heavy', air: null });
    dispatch(recordAirNow(anAir({ readAt: at('10:05'), reported: { pressureHpa: 1013, atM: 0 } })));
    expect(counted()).toMatchObject([{ airDensity: anAir({ pressureHpa: 997.7 }).density }]);
  });

  it('when the reading that the run borrowed is replaced', () => {
    const { dispatch, run, at, counted } = garageOfTwo();
    run('13:40', { detonation: 'heavy', air: null });
    for (const [time, tempC] of [
      ['13:45', 3],
      ['13:46', 32],
      ['18:00', 20],
      ['2026-06-07T09:00', 12],
    ])
      dispatch(recordAirNow(anAir({ tempC, readAt: at(time) })));
    expect(counted()).toMatchObject([
      { airDensity: anAir({ tempC: 32 }).density, floorOnly: true },
    ]);
  });

  test.each([
    [180, 188],
    [188, 180],
  ])('when two versions of the run say %i and %i', (first, second) => {
    const { dispatch, run, counted } = garageOfTwo();
    const { id } = run('10:00', { detonation: 'light', carb: { mainJet: first } });
    const other = run('10:01', { detonation: 'light', carb: { mainJet: second } });
    dispatch(logChanged({ put: { runs: [{ ...other, clashOf: id }] } }));
    expect(counted()).toMatchObject([{ carb: { mainJet: 188 } }]);
  });

  it('in a fix of a later run that has no air', () => {
    const { run, state } = garageOfTwo();
    run('08:10', { detonation: 'light' });
    const rich = run('11:00', { plug: 'rich', carb: { mainJet: 182 }, air: null });
    const tuning = selectTuning(state(), undefined, rich.id);
    const { builds } = suggestionsFor(tuning, rich.carb, tuning.firstWish);
    expect(builds.find(({ carb }) => carb.mainJet === 180).isUnderFloor).toBe(true);
  });
});

test.each([
  [0.76, 0.73],
  [0.72, 0.72],
])(
  'with 0.73 in the tank, a reference or fitted setup on %f is jetted for %f',
  (brought, taken) => {
    const fuel = (fuelDensity) => ({ fuelDensity, oilMixPct: 4 });
    for (const use of [({ id }) => chooseReference(id), fitSetup]) {
      const { dispatch, state, engineId } = garageOfTwo();
      dispatch(editEngine(engineId, { fuel: fuel(0.73) }));
      dispatch(use(dispatch(addSetup({ fuel: fuel(brought) }))));
      expect(selectFuelOf(state(), engineId)).toEqual(fuel(taken));
    }
  },
);

it('learns nothing from the runs, and takes nothing of the fuel, of an engine that was sold', () => {
  const { dispatch, run, answer, setup, engineId } = garageOfTwo();
  for (const time of ['09:00', '10:00', '11:00'])
    run(time, { piston: 'good', carb: { mainJet: 168 } }, 'id-2');
  dispatch(editEngine(setup(2).engineId, { fuel: { fuelDensity: 0.77, oilMixPct: 3 } }));
  dispatch(deleteEngine(setup(2).engineId, engineId, { isSame: false }));
  expect(answer().carb.mainJet).toBe(180);
});
