import type { UnknownAction } from '@reduxjs/toolkit';
import { pickBy } from 'es-toolkit';
import { mendLogbook } from '../formats/mendLogbook';
import { applyChange, changeBetween } from '../logbook/change';
import { saveRetried } from './storageSlice';
import { type AppThunk, type RootState, takenBack } from './store';

/** Resolves to whether every change so far is on the device. */
export function whenSaved(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // Persistence answers this action with the promise of its write.
    await Promise.resolve(dispatch(saveRetried()));
    return getState().storage.saveFailure === null;
  };
}

/** Takes back what changed between two states, and leaves whatever has changed since. */
function takeBack(before: RootState, after: RootState): AppThunk {
  return (dispatch, getState) => {
    const { logbook } = getState();
    const undone = applyChange(logbook, changeBetween(after.logbook, before.logbook));
    const changed = pickBy(before, (was, name) => name !== 'storage' && was !== after[name]);
    dispatch(takenBack({ ...changed, logbook: mendLogbook(undone) }));
  };
}

/** For an action that counts only once it is written. Resolves to its Undo, or to `null` if it was not. */
export function savedOrUndone(action: UnknownAction): AppThunk<Promise<AppThunk | null>> {
  return async (dispatch, getState) => {
    const before = getState();
    dispatch(action);
    const undo = takeBack(before, getState());
    if (await dispatch(whenSaved())) return undo;
    dispatch(undo);
    return null;
  };
}
