import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { CATALOGUE_NEEDLES } from '../jetting/needle';
import { ATOMISERS, IDLE_JETS, MAIN_JETS, type Parts } from '../jetting/parts';
import { selectOwnNeedles } from '../logbook/selectors';
import type { AppThunk, RootState } from '../store/store';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export function changePreferences(change: Partial<Omit<Preferences, 'updatedAt'>>): AppThunk {
  return (dispatch, _getState, { now }) => {
    dispatch(
      preferencesSlice.actions.preferencesChanged({ ...change, updatedAt: now().toISOString() }),
    );
  };
}

/** The user's jet box, each list in the catalogue's order. */
export const selectParts = createSelector(
  [
    (state: RootState) => state.preferences.enabledJets,
    (state: RootState) => state.preferences.enabledNeedles,
    (state: RootState) => state.preferences.enabledAtomisers,
    selectOwnNeedles,
  ],
  (jets, needles, atomisers, ownNeedles): Required<Parts> => ({
    mainJets: MAIN_JETS.filter((size) => jets.includes(size)),
    idleJets: IDLE_JETS.filter((size) => jets.includes(size)),
    needles: [...CATALOGUE_NEEDLES, ...ownNeedles]
      .map(({ name }) => name)
      .filter((name) => needles.includes(name)),
    atomisers: ATOMISERS.filter((name) => atomisers.includes(name)),
    ownNeedles,
  }),
);
