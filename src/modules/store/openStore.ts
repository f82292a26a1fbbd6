import { decodeEntries, type Entry, entryOf } from './decodeEntries';
import { createPersistence, type StorageServices } from './persistence';
import { TOMBSTONE } from './records';
import { whenSaved } from './saving';
import { type AppStore, createStore } from './store';

/**
 * Reads everything before the store exists, so a failed read can never be saved as an empty log.
 * It then rejects, having written nothing.
 */
export async function openStore(services: StorageServices): Promise<AppStore> {
  const { storage } = services;
  const entries = new Map<string, Entry>();
  const deletedKeys: string[] = [];
  for (const [key, entry] of await storage.readAll(entryOf)) {
    if (entry.text === TOMBSTONE) deletedKeys.push(key);
    else entries.set(key, entry);
  }
  const decoded = decodeEntries(entries);

  // A tombstone that cannot be swept does no harm, and the next launch tries again.
  if (deletedKeys.length > 0) await storage.removeMany(deletedKeys).catch(() => undefined);

  const store = createStore(services, decoded.state, [
    createPersistence(services, [...entries.keys()], decoded),
  ]);
  // An upgrade is one batch like any other. While it cannot be written, the log is open all the same.
  if (decoded.isUpgrade) await store.dispatch(whenSaved());
  return store;
}
