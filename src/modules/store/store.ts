import {
  combineSlices,
  configureStore,
  createAction,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Thunk, ThunkServices } from '../../utils/thunk';
import { logbookReducer } from '../logbook/logbookSlice';
import { airNowSlice, forecastSlice, venueSlice } from '../pit/venueSlice';
import { partsListSlice } from '../preferences/partsListSlice';
import { preferencesSlice } from '../preferences/preferencesSlice';
import { lastBackupSlice, riskNotedSlice } from './lastBackupSlice';
import { storageSlice } from './storageSlice';

const slices = combineSlices(
  { logbook: logbookReducer },
  preferencesSlice,
  partsListSlice,
  venueSlice,
  airNowSlice,
  forecastSlice,
  lastBackupSlice,
  riskNotedSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof slices>;
export type AppThunk<Result = void> = Thunk<RootState, Result>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const EMPTY_STATE: RootState = slices(undefined, { type: 'init' });

/** What a backup holds. */
export type UserData = Pick<RootState, 'logbook' | 'preferences' | 'partsList'>;

export const allDataDeleted = createAction('allDataDeleted');
export const dataRestored = createAction<Partial<RootState>>('dataRestored');
export const takenBack = createAction<Partial<RootState>>('takenBack');

function reducer(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  if (dataRestored.match(action) || takenBack.match(action))
    return slices({ ...state, ...action.payload }, action);
  return slices(allDataDeleted.match(action) ? { storage: state?.storage } : state, action);
}

export function createStore(
  services: ThunkServices,
  preloadedState: Partial<RootState> = {},
  middleware: readonly Middleware<object, RootState>[] = [],
): AppStore {
  return configureStore({
    reducer,
    preloadedState,
    middleware: (defaults) =>
      // Both development checks walk the whole log on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
}
