import { aDraft, aGarage, aJetting } from '../../../test/support/builders';
import { deleteEngine, editEngine } from '../logbook/engineEdits';
import { saveSetup } from '../logbook/setupEdits';
import {
  confirmFitted,
  correctFitted,
  noteAdvised,
  selectCertainFitting,
  selectFitment,
  selectLikelyParts,
  selectUnloggedFittings,
} from './fitted';
import { nextVisit } from './visit';

const main = (mainJet) => aJetting({ mainJet }).carb;

/** Adapt, opened at 09:00 with a 172 that was fitted at 08:00. */
function inAdapt() {
  const garage = aGarage();
  const { dispatch, state, now, at, engineId } = garage;
  dispatch(confirmFitted(engineId, main(172)));
  at('09:00');
  let visit = null;
  let scene = { engineId, isFocused: true };
  const look = (change = {}) => {
    scene = { ...scene, ...change };
    visit = nextVisit(visit, scene, selectFitment(state(), engineId), now());
    return visit.fitted?.carb.mainJet;
  };
  const show = (size) => {
    look();
    dispatch(noteAdvised(engineId, main(size), visit.ownDoubtSince));
    look();
  };
  const stored = () => selectCertainFitting(state(), engineId, now())?.carb.mainJet;
  return { ...garage, look, show, stored };
}

it('doubts the fitting at once for a later launch, and on this screen once the user has left it', () => {
  const { look, show, stored } = inAdapt();
  show(180);
  expect([look(), stored()]).toEqual([172, undefined]);
  look({ isFocused: false });
  expect(look({ isFocused: true })).toBeUndefined();
  show(172);
  expect(stored()).toBeUndefined();
});

it('stays certain when a corrected figure brings the fitted parts back', () => {
  const { look, show, stored, at } = inAdapt();
  show(190);
  at('09:01');
  expect(look()).toBe(172);
  show(172);
  expect(stored()).toBe(172);
  at('12:00');
  expect(look()).toBe(172);
});

it('is no longer certain when the advice changes after there was time to fit it', () => {
  const { look, show, at } = inAdapt();
  show(168);
  at('09:02');
  expect(look()).toBe(172);
  show(170);
  expect(look()).toBeUndefined();
});

it('is no longer certain after a look at another engine, or after midnight', () => {
  const switched = inAdapt();
  switched.show(180);
  switched.look({ engineId: 'spare' });
  expect(switched.look({ engineId: switched.engineId })).toBeUndefined();

  const overnight = inAdapt();
  overnight.show(172);
  overnight.at('2026-06-07T00:01');
  expect(overnight.look()).toBeUndefined();
});

it('offers what may be in, and is certain again after one answer', () => {
  const { dispatch, state, now, engineId, look, show } = inAdapt();
  const likely = () =>
    selectLikelyParts(state(), engineId).map(({ from, carb }) => [from, carb.mainJet]);
  show(180);
  expect(likely()).toEqual([
    ['fitted', 172],
    ['advised', 180],
  ]);
  show(175);
  expect(likely()).toEqual([
    ['fitted', 172],
    ['advised', 175],
    ['reference', 180],
  ]);

  dispatch(correctFitted(engineId, main(175)));
  expect(look()).toBe(175);
  expect(selectUnloggedFittings(state(), engineId, now())).toHaveLength(2);
});

it('expects no run on parts that were merely found in the engine', () => {
  const { dispatch, state, now, engineId } = aGarage();
  expect(selectLikelyParts(state(), engineId)).toMatchObject([{ from: 'reference' }]);
  dispatch(correctFitted(engineId, main(172)));
  dispatch(confirmFitted(engineId, main(178)));
  expect(selectUnloggedFittings(state(), engineId, now())).toMatchObject([{ carb: main(178) }]);
});

it('is not certain after engines are joined, and keeps the later fitting, the fuel and the limits', () => {
  const { dispatch, state, log, at, setup, engineId } = aGarage([
    {},
    { engine: { brand: 'TM', model: 'K9' } },
  ]);
  const entered = {
    fuel: { fuelDensity: 0.72, oilMixPct: 5 },
    limitHours: { piston: 3, bottomEnd: null },
  };
  dispatch(confirmFitted(engineId, main(180)));
  at('11:00');
  dispatch(confirmFitted(setup(2).engineId, main(170)));
  dispatch(editEngine(setup(2).engineId, entered));
  dispatch(deleteEngine(setup(2).engineId, engineId));
  expect(selectFitment(state(), engineId)).toMatchObject({
    fitted: { carb: main(170) },
    isInDoubt: true,
  });
  expect(log().engines[engineId]).toMatchObject(entered);
});

it('is not certain after a setup has moved away with its runs', () => {
  const { dispatch, state, now, engineId } = aGarage([{}, {}]);
  dispatch(confirmFitted(engineId, main(180)));
  dispatch(saveSetup(aDraft(), 'id-2', { takesRuns: true }));
  expect(selectCertainFitting(state(), engineId, now())).toBeNull();
});
