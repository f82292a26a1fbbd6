import { saveRetried } from './storageSlice';
import type { AppThunk } from './store';

/** Resolves to whether every change so far is on the device. */
export function whenSaved(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // Persistence answers this action with the promise of its write.
    await Promise.resolve(dispatch(saveRetried()));
    return getState().storage.saveFailure === null;
  };
}
