import fc from 'fast-check';
import { clockAndIds } from '../../../test/support/builders';
import { MAIN_JETS } from '../jetting/parts';
import { createStore } from '../store/store';
import { DEFAULT_PARTS_LIST } from './partsList';
import { jetsOutside, sizesInRange } from './partsListSizes';
import { enableOnly, jetTicked, replaceSizes, selectParts } from './partsListSlice';

it('counts a range from its first size, whichever way it runs', () => {
  expect(sizesInRange(MAIN_JETS, 190, 162, 5)).toEqual([190, 185, 180, 175, 170, 165]);
  const anyJet = fc.constantFrom(...MAIN_JETS);
  fc.assert(
    fc.property(anyJet, anyJet, fc.integer({ min: 1, max: 10 }), (from, to, step) => {
      const expected = MAIN_JETS.filter(
        (size) => (size - from) * (size - to) <= 0 && (size - from) % step === 0,
      );
      expect(sizesInRange(MAIN_JETS, from, to, step).sort()).toEqual(expected);
    }),
  );
});

it('ticks one other size without counting the box as edited', () => {
  const { dispatch, getState } = createStore(clockAndIds());
  expect(jetsOutside(selectParts(getState()), 'mainJet')).toContain(181);
  dispatch(jetTicked(181));
  expect(selectParts(getState()).mainJets).toContain(181);
  expect(jetsOutside(selectParts(getState()), 'mainJet')).not.toContain(181);
  expect(getState().partsList.isEdited).toBe(false);
});

it('leaves the first Undo standing when a list is replaced twice with the same', () => {
  const { dispatch, getState } = createStore(clockAndIds());
  const undo = dispatch(replaceSizes('mainJet', [175, 170]));
  expect(dispatch(replaceSizes('mainJet', [175, 170]))).toBeNull();
  dispatch(undo);
  expect(getState().partsList).toEqual(DEFAULT_PARTS_LIST);
});

it('undoes one list, and keeps what was ticked in another since', () => {
  const { dispatch, getState } = createStore(clockAndIds());
  dispatch(enableOnly('mainJet', [160]));
  const undo = dispatch(replaceSizes('mainJet', []));
  dispatch(enableOnly('idleJet', [55]));
  dispatch(undo);
  expect(selectParts(getState())).toMatchObject({ mainJets: [160], idleJets: [55] });
});
