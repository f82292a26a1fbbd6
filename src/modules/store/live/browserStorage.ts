import { type DBSchema, type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';
import type { KeyValueStorage } from '../keyValueStorage';

interface Schema extends DBSchema {
  entries: { key: string; value: string };
}

type Entries<Mode extends IDBTransactionMode> = IDBPObjectStore<
  Schema,
  ['entries'],
  'entries',
  Mode
>;

/**
 * IndexedDB itself, because AsyncStorage's browser version reads a long log one key at a time and
 * drops the name of the error that tells a full disk.
 */
export function createBrowserStorage(name: string): KeyValueStorage {
  let connection: IDBPDatabase<Schema> | undefined;

  /** A browser may drop an idle tab's connection, so after any failure the next try opens a new one. */
  function disconnect(): void {
    connection?.close();
    connection = undefined;
  }

  async function transact<Mode extends IDBTransactionMode, T>(
    mode: Mode,
    run: (entries: Entries<Mode>) => Promise<T>,
  ): Promise<T> {
    try {
      connection ??= await openDB<Schema>(name, 1, {
        upgrade: (empty) => empty.createObjectStore('entries'),
        blocking: disconnect,
        terminated: disconnect,
      });
      const transaction = connection.transaction('entries', mode, { durability: 'strict' });
      const [outcome] = await Promise.all([
        queueWhole(transaction, () => run(transaction.store)),
        transaction.done,
      ]);
      return outcome;
    } catch (error) {
      disconnect();
      throw error;
    }
  }

  return {
    async readAll() {
      const [keys, texts] = await transact('readonly', (entries) =>
        Promise.all([entries.getAllKeys(), entries.getAll()]),
      );
      return keys.map((key, index) => [key, String(texts[index])]);
    },
    async setMany(batch) {
      await transact('readwrite', (entries) =>
        Promise.all(Object.entries(batch).map(([key, text]) => entries.put(text, key))),
      );
    },
    async removeMany(keys) {
      await transact('readwrite', (entries) => Promise.all(keys.map((key) => entries.delete(key))));
    },
  };
}

/** Commits at once, so that closing the tab cannot undo a save; or aborts, if not all could be queued. */
async function queueWhole<T>(
  transaction: Pick<IDBTransaction, 'commit' | 'abort'>,
  queue: () => Promise<T>,
): Promise<T> {
  try {
    const requests = queue();
    transaction.commit();
    return requests;
  } catch (error) {
    transaction.abort();
    throw error;
  }
}
