import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk, noop, partition } from 'es-toolkit';
import type { KeyValueStorage } from '../keyValueStorage';

type Entry = [key: string, text: string];

/** SQLite on Android 7 to 11 takes at most 999 parameters in a query. */
const KEYS_PER_QUERY = 900;

/** Before a key, while its text waits in the journal. */
const STAGED = 'journal/';

/** Once this key is there, the journal holds a whole batch and counts as written. */
const COMMITTED = 'journal';

const isStaged = (key: string): boolean => key.startsWith(STAGED);
const unstaged = ([key, text]: Entry): Entry => [key.slice(STAGED.length), text];

/**
 * Takes a store from `createAsyncStorage`, whose batches are atomic. The default export's are not.
 * A batch that is too long for one query goes through a journal, and so stays all or nothing.
 */
export function createNativeStorage(store: AsyncStorage): KeyValueStorage {
  let mayHaveJournal = true;

  async function read(keys: string[]): Promise<Entry[]> {
    const queries = chunk(keys, KEYS_PER_QUERY);
    const replies = await Promise.all(queries.map((query) => store.getMany(query)));
    return replies
      .flatMap((reply) => Object.entries(reply))
      .filter((entry): entry is Entry => entry[1] !== null);
  }

  /** Moves a committed batch to its place, or drops one that was cut short. */
  async function clearJournal(): Promise<void> {
    if (!mayHaveJournal) return;
    const keys = await store.getAllKeys();
    const isCommitted = keys.includes(COMMITTED);
    for (const query of chunk(keys.filter(isStaged), KEYS_PER_QUERY)) {
      if (isCommitted) await store.setMany(Object.fromEntries((await read(query)).map(unstaged)));
      await store.removeMany(query);
    }
    if (isCommitted) await store.removeMany([COMMITTED]);
    mayHaveJournal = false;
  }

  async function writeThroughJournal(entries: Entry[]): Promise<void> {
    mayHaveJournal = true;
    try {
      for (const part of chunk(entries, KEYS_PER_QUERY))
        await store.setMany(Object.fromEntries(part.map(([key, text]) => [STAGED + key, text])));
      await store.setMany({ [COMMITTED]: 'committed' });
    } finally {
      // Reading does not depend on it, and the next write tries again.
      await clearJournal().catch(noop);
    }
  }

  return {
    async readAll(parse) {
      const all = await read(await store.getAllKeys());
      const [staged, settled] = partition(all, ([key]) => isStaged(key));
      const entries = new Map(settled);
      if (entries.delete(COMMITTED)) for (const entry of staged) entries.set(...unstaged(entry));
      return [...entries].map(([key, text]) => [key, parse(text)]);
    },
    async setMany(batch) {
      await clearJournal();
      const entries = Object.entries(batch);
      await (entries.length > KEYS_PER_QUERY ? writeThroughJournal(entries) : store.setMany(batch));
    },
    async removeMany(keys) {
      await clearJournal();
      for (const query of chunk(keys, KEYS_PER_QUERY)) await store.removeMany(query);
    },
  };
}
