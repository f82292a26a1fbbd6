import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { stampAfter } from '../../utils/stampAfter';
import type { AppThunk } from '../store/store';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    changed: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export function changePreferences(change: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { now }) => {
    dispatch(
      preferencesSlice.actions.changed({
        ...change,
        updatedAt: stampAfter(getState().preferences.updatedAt, now()),
      }),
    );
  };
}
