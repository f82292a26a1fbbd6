import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, xor } from 'es-toolkit';
import type { Thunk } from '../../utils/thunk';
import {
  type BoxedPart,
  CATALOGUE,
  isInBox,
  LIST_OF,
  type Parts,
  type Size,
} from '../jetting/parts';
import type { LogState } from '../logbook/logbook';
import { selectOwnNeedles } from '../logbook/selectors';
import { DEFAULT_PARTS_LIST, type PartsList } from './partsList';
import { tickedSizes } from './partsListSizes';

export interface PartsState extends LogState {
  partsList: PartsList;
}

export const partsListSlice = createSlice({
  name: 'partsList',
  initialState: DEFAULT_PARTS_LIST,
  reducers: {
    changed: (_list, { payload }: PayloadAction<PartsList>) => payload,
    /** One jet picked in a form says nothing of the rest, so the box does not count as edited. */
    jetTicked(list, { payload: size }: PayloadAction<number>) {
      if (!list.enabledJets.includes(size)) list.enabledJets.push(size);
      list.enabledJets.sort((a, b) => a - b);
    },
  },
});

export const { jetTicked } = partsListSlice.actions;

/** Of one part, enables these sizes and no others. */
export function enableOnly(part: BoxedPart, sizes: readonly Size[]): Thunk<PartsState> {
  return (dispatch, getState) => {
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
        isEdited: true,
      }),
    );
  };
}

/**
 * `enableOnly` for a whole list at a stroke. Where that wipes out a list that was ticked by hand, it
 * returns what brings that list back.
 */
export function replaceSizes(
  part: BoxedPart,
  sizes: readonly Size[],
): Thunk<PartsState, Thunk<PartsState> | null> {
  return (dispatch, getState) => {
    const before = getState().partsList;
    const ticked = tickedSizes(selectParts(getState()), part);
    dispatch(enableOnly(part, sizes));
    const after = getState().partsList;

    const wasPicked = ticked.length > 0 && ticked.length < CATALOGUE[LIST_OF[part]].length;
    if (!wasPicked || xor(ticked, sizes).length === 0) return null;
    return () => {
      if (isEqual(getState().partsList, after)) dispatch(partsListSlice.actions.changed(before));
      else dispatch(enableOnly(part, ticked));
    };
  };
}

/** The user's jet box: the enabled parts in the catalogue's order, then their own needles. */
export const selectParts = createSelector(
  [(state: PartsState) => state.partsList, selectOwnNeedles],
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
