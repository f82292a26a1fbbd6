import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { stampAfter } from '../../utils/stampAfter';
import { type BoxedPart, CATALOGUE, isInBox, type Parts, type Size } from '../jetting/parts';
import { selectOwnNeedles } from '../logbook/selectors';
import type { AppThunk, RootState } from '../store/store';
import { DEFAULT_PARTS_LIST, type PartsList } from './partsList';

export const partsListSlice = createSlice({
  name: 'partsList',
  initialState: DEFAULT_PARTS_LIST,
  reducers: {
    changed: (_list, { payload }: PayloadAction<PartsList>) => payload,
  },
});

/** Of one part, enables these sizes and no others. */
export function enableOnly(part: BoxedPart, sizes: readonly Size[]): AppThunk {
  return (dispatch, getState, { now }) => {
    const box = selectParts(getState());
    const isEnabled = (each: BoxedPart) => (size: Size) =>
      each === part ? sizes.includes(size) : isInBox(box, each, size);
    dispatch(
      partsListSlice.actions.changed({
        enabledJets: [
          ...CATALOGUE.idleJets.filter(isEnabled('idleJet')),
          ...CATALOGUE.mainJets.filter(isEnabled('mainJet')),
        ],
        enabledNeedles: CATALOGUE.needles.filter(isEnabled('needle')),
        enabledAtomisers: CATALOGUE.atomisers.filter(isEnabled('atomiser')),
        updatedAt: stampAfter(getState().partsList.updatedAt, now()),
      }),
    );
  };
}

/** The user's jet box: the enabled parts in the catalogue's order, then their own needles. */
export const selectParts = createSelector(
  [(state: RootState) => state.partsList, selectOwnNeedles],
  ({ enabledJets, enabledNeedles, enabledAtomisers }, ownNeedles): Required<Parts> => ({
    mainJets: CATALOGUE.mainJets.filter((size) => enabledJets.includes(size)),
    idleJets: CATALOGUE.idleJets.filter((size) => enabledJets.includes(size)),
    needles: [
      ...CATALOGUE.needles.filter((name) => enabledNeedles.includes(name)),
      ...ownNeedles.map((needle) => needle.name),
    ],
    atomisers: CATALOGUE.atomisers.filter((name) => enabledAtomisers.includes(name)),
    ownNeedles,
  }),
);
