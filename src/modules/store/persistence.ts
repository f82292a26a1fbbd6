import type { Middleware } from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { Decoded } from './decodeEntries';
import { changedEntries, KEPT, TOMBSTONE } from './records';
import {
  saveFailed,
  type SaveFailure,
  saveRetried,
  saveSucceeded,
  unreadableAcknowledged,
} from './storageSlice';
import { allDataDeleted, type RootState } from './store';
import { createWriteQueue } from './writeQueue';

/** SQLite and IndexedDB share no error type, so the text decides. */
function failureOf(error: unknown): SaveFailure {
  return /quota|disk is full|SQLITE_FULL|no space/i.test(String(error))
    ? 'diskFull'
    : 'writeFailed';
}

/** After each action, writes the records that it changed, and only those, in one batch. */
export function createPersistence(
  { storage, newId }: Pick<Services, 'storage' | 'newId'>,
  atLaunch: Map<string, string>,
  { damaged, unwritten }: Decoded,
): Middleware<object, RootState> {
  // Damaged records and their copies are no part of the state, yet "Delete all data" means them too.
  const storedKeys = [...atLaunch.keys()];

  return (store) => {
    const queue = createWriteQueue(storage, {
      onFailed: (error) => store.dispatch(saveFailed(failureOf(error))),
      onSaved: () => {
        if (store.getState().storage.saveFailure) store.dispatch(saveSucceeded());
      },
    });

    function keepCopy(key: string): void {
      const text = damaged.get(key);
      if (text === undefined || !damaged.delete(key)) return;
      const copyKey = `${KEPT}/${newId()}/${key}`;
      storedKeys.push(copyKey);
      queue.put(copyKey, text);
    }

    // The first action also writes what was mended at launch.
    let queued = store.getState();

    return (next) => (action) => {
      const result = next(action);

      for (const [key, text] of unwritten) {
        keepCopy(key);
        queue.put(key, text);
      }
      unwritten.clear();
      if (unreadableAcknowledged.match(action)) [...damaged.keys()].forEach(keepCopy);
      if (allDataDeleted.match(action)) {
        damaged.clear();
        for (const key of storedKeys) queue.put(key, TOMBSTONE);
      }
      for (const [key, text] of changedEntries(queued, store.getState())) {
        keepCopy(key);
        queue.put(key, text);
      }
      queued = store.getState();
      const written = queue.flush();
      return saveRetried.match(action) ? written : result;
    };
  };
}
