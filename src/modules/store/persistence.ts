import type { Middleware } from '@reduxjs/toolkit';
import type { ThunkServices } from '../../utils/thunk';
import { copyOf, type Damage, noDamage, repairedBy } from './damage';
import type { Decoded } from './decodeEntries';
import type { KeyValueStorage } from './keyValueStorage';
import { changedEntries, TOMBSTONE } from './records';
import {
  damageCounted,
  keepingAnswered,
  saveFailed,
  type SaveFailure,
  saveRetried,
  saveSucceeded,
  unreadableAcknowledged,
} from './storageSlice';
import { allDataDeleted, dataRestored, type RootState, takenBack } from './store';
import { createWriteQueue } from './writeQueue';

export interface StorageServices extends ThunkServices {
  storage: KeyValueStorage;
  /** Where the system may clear the storage: asks it not to, and resolves to whether it agrees. */
  keepStorage?: () => Promise<boolean>;
}

/** SQLite and IndexedDB share no error type, so the text decides. */
function failureOf(error: unknown): SaveFailure {
  return /quota|disk is full|SQLITE_FULL|no space/i.test(String(error))
    ? 'diskFull'
    : 'writeFailed';
}

/** After each action, writes the records that it changed, and only those, in one batch. */
export function createPersistence(
  { storage, keepStorage, newId }: StorageServices,
  keysAtLaunch: readonly string[],
  decoded: Decoded,
): Middleware<object, RootState> {
  return (store) => {
    let { damage, unwritten, state: queued } = decoded;
    /** For as long as a "Delete all data" is unwritten, and so may be taken back. */
    let deletedDamage: Damage | undefined;

    const queue = createWriteQueue(storage, {
      onFailed: (error) => store.dispatch(saveFailed(failureOf(error))),
      onSaved() {
        deletedDamage = undefined;
        if (store.getState().storage.saveFailure) store.dispatch(saveSucceeded());
        void askToKeep();
      },
    });

    /** A browser may agree later, once the app has been used more or installed. */
    async function askToKeep(): Promise<void> {
      const { logbook, storage: status } = queued;
      if (!keepStorage || status.isKept || logbook.currentEngineId === null) return;
      const isKept = await keepStorage().catch(() => false);
      if (isKept !== queued.storage.isKept) store.dispatch(keepingAnswered(isKept));
    }

    function keepCopy(key: string): void {
      const copy = copyOf(damage, key, newId);
      if (copy) queue.put(...copy);
    }

    function write(entries: Map<string, string>): void {
      for (const [key, text] of entries) {
        keepCopy(key);
        damage.entries.delete(key);
        queue.put(key, text);
      }
    }

    /** A record with a copy is not reported at the next launch either. */
    function stopReporting(keys: string[]): void {
      for (const key of keys) {
        keepCopy(key);
        damage.reported.delete(key);
      }
    }

    void askToKeep();

    return (next) => (action) => {
      const result = next(action);
      const changed = changedEntries(queued, store.getState());
      queued = store.getState();

      // The first action also writes what was upgraded or mended at launch.
      write(unwritten);
      unwritten = new Map();

      if (unreadableAcknowledged.match(action)) stopReporting([...damage.reported]);
      if (dataRestored.match(action)) stopReporting(repairedBy(damage, changed.keys()));
      if (allDataDeleted.match(action)) {
        for (const key of [...keysAtLaunch, ...damage.entries.keys()]) queue.put(key, TOMBSTONE);
        deletedDamage = damage;
        damage = noDamage();
      }
      if (takenBack.match(action) && deletedDamage) {
        damage = deletedDamage;
        for (const [key, text] of damage.entries) queue.put(key, text);
      }
      write(changed);

      if (queued.storage.unreadableCount !== damage.reported.size)
        store.dispatch(damageCounted(damage.reported.size));
      const written = queue.flush();
      return saveRetried.match(action) ? written : result;
    };
  };
}
