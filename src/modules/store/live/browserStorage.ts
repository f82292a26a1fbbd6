import { chunk, zip } from 'es-toolkit';
import { type DBSchema, type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';
import type { KeyValueStorage } from '../keyValueStorage';

const PAGE_SIZE = 500;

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
      const [outcome] = await Promise.all([run(transaction.store), transaction.done]);
      return outcome;
    } catch (error) {
      disconnect();
      throw error;
    }
  }

  async function write(
    queue: (entries: Entries<'readwrite'>) => Promise<unknown>[],
  ): Promise<void> {
    await transact('readwrite', (entries) =>
      queueWhole(entries.transaction, () => Promise.all(queue(entries))),
    );
  }

  return {
    readAll: (parse) =>
      transact('readonly', async (entries) => {
        const pages = chunk(await entries.getAllKeys(), PAGE_SIZE).map(async (keys) => {
          const texts = await entries.getAll(IDBKeyRange.lowerBound(keys[0]), keys.length);
          return zip(
            keys,
            texts.map((text) => parse(String(text))),
          );
        });
        return (await Promise.all(pages)).flat();
      }),
    setMany: (batch) =>
      write((entries) => Object.entries(batch).map(([key, text]) => entries.put(text, key))),
    removeMany: (keys) => write((entries) => keys.map((key) => entries.delete(key))),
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
