import { aGarage, aJetting } from '../../../test/support/builders';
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
  let scene = { engineId, isFocused: true, airDensity: 1.2 };
  const look = (change = {}) => {
    scene = { ...scene, ...change };
    visit = nextVisit(visit, scene, selectFitment(state(), engineId), now());
    return visit.fitted?.carb.mainJet;
  };
  const show = (size) =>
    dispatch(noteAdvised(engineId, main(size), { wasCertain: look() !== undefined }));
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
  expect(look({ airDensity: 1.15 })).toBe(172);
  show(172);
  expect(stored()).toBe(172);
  at('12:00');
  expect(look({ airDensity: 1.16 })).toBe(172);
});

it('is no longer certain when new air follows advice that had time to be fitted', () => {
  const { look, show, at } = inAdapt();
  show(168);
  at('09:02');
  expect(look()).toBe(172);
  expect(look({ airDensity: 1.25 })).toBeUndefined();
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
  expect(selectLikelyParts(state(), engineId)).toEqual([]);
  dispatch(correctFitted(engineId, main(172)));
  dispatch(confirmFitted(engineId, main(178)));
  expect(selectUnloggedFittings(state(), engineId, now())).toMatchObject([{ carb: main(178) }]);
});
