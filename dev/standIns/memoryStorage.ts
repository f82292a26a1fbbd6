import type { KeyValueStorage } from '../../src/modules/store/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
}

export function createMemoryStorage(initial: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initial));
  return {
    entries,
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    getMany: (keys) =>
      Promise.resolve(Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null]))),
    setMany: (batch) =>
      Promise.resolve(Object.entries(batch).forEach(([key, text]) => entries.set(key, text))),
    removeMany: (keys) => Promise.resolve(keys.forEach((key) => entries.delete(key))),
  };
}
