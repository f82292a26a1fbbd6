import type { Middleware } from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { Damage } from './decodeEntries';
import { changedEntries, KEPT, TOMBSTONE } from './records';
import {
  saveFailed,
  type SaveFailure,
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
  keysAtLaunch: Iterable<string>,
  { unreadable, uncopied, unmended }: Damage,
): Middleware<object, RootState> {
  // Damaged records and their copies are no part of the state, yet "Delete all data" means them too.
  const storedKeys = [...keysAtLaunch];

  return (store) => {
    const queue = createWriteQueue(storage, {
      onFailed: (error) => store.dispatch(saveFailed(failureOf(error))),
      onSaved: () => {
        if (store.getState().storage.saveFailure) store.dispatch(saveSucceeded());
      },
    });

    function keepCopy(key: string): void {
      const text = unreadable.get(key);
      if (text === undefined || !uncopied.delete(key)) return;
      const copyKey = `${KEPT}/${newId()}/${key}`;
      storedKeys.push(copyKey);
      queue.put(copyKey, text);
    }

    // The first action also writes what was mended at launch.
    const opened = store.getState();
    let queued: RootState = { ...opened, logbook: { ...opened.logbook, ...unmended } };

    return (next) => (action) => {
      const result = next(action);

      if (unreadableAcknowledged.match(action)) [...uncopied].forEach(keepCopy);
      if (allDataDeleted.match(action)) {
        uncopied.clear();
        for (const key of storedKeys) queue.put(key, TOMBSTONE);
      }
      for (const [key, text] of changedEntries(queued, store.getState())) {
        keepCopy(key);
        queue.put(key, text);
      }
      queued = store.getState();
      void queue.flush();
      return result;
    };
  };
}
