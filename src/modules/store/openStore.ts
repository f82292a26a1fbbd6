import { chunk } from '../../utils/collections';
import type { Services } from '../services';
import { decodeEntries } from './decodeEntries';
import type { KeyValueStorage } from './keyValueStorage';
import { createPersistence } from './persistence';
import { TOMBSTONE } from './records';
import { type AppStore, createStore } from './store';

/** SQLite on older Android takes at most 999 parameters in a query. */
const KEYS_PER_QUERY = 900;

async function readEntries(storage: KeyValueStorage): Promise<[string, string | null][]> {
  const queries = chunk(await storage.getAllKeys(), KEYS_PER_QUERY);
  const replies = await Promise.all(queries.map((keys) => storage.getMany(keys)));
  return replies.flatMap((reply) => Object.entries(reply));
}

/**
 * Reads everything before the store exists, so a failed read can never be saved as an empty log.
 * It then rejects, having written nothing.
 */
export async function openStore(
  services: Pick<Services, 'storage' | 'now' | 'newId'>,
): Promise<AppStore> {
  const { storage } = services;
  const entries = new Map<string, string>();
  const deletedKeys: string[] = [];
  for (const [key, text] of await readEntries(storage)) {
    if (text === TOMBSTONE) deletedKeys.push(key);
    else if (text !== null) entries.set(key, text);
  }
  const { state, damage } = decodeEntries(entries);

  // A tombstone that cannot be swept does no harm, and the next launch tries again.
  await Promise.allSettled(
    chunk(deletedKeys, KEYS_PER_QUERY).map((keys) => storage.removeMany(keys)),
  );

  return createStore(services, state, [createPersistence(services, entries.keys(), damage)]);
}
