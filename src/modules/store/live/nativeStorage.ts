import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../keyValueStorage';

/** SQLite on older Android takes at most 999 parameters in a query. */
const KEYS_PER_QUERY = 900;

/** Takes a store from `createAsyncStorage`, whose batches are atomic. The default export's are not. */
export function createNativeStorage(store: AsyncStorage): KeyValueStorage {
  return {
    async readAll() {
      const queries = chunk(await store.getAllKeys(), KEYS_PER_QUERY);
      const replies = await Promise.all(queries.map((keys) => store.getMany(keys)));
      return replies
        .flatMap((reply) => Object.entries(reply))
        .filter((entry): entry is [string, string] => entry[1] !== null);
    },
    setMany: (entries) => store.setMany(entries),
    async removeMany(keys) {
      for (const query of chunk(keys, KEYS_PER_QUERY)) await store.removeMany(query);
    },
  };
}
