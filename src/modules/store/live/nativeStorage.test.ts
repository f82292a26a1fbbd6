import { createNativeStorage } from './nativeStorage';

it('reads and removes a long log in queries that SQLite accepts', async () => {
  const entries = new Map(
    Array.from({ length: 2500 }, (_, index) => [`notes/${index}`, `text ${index}`]),
  );
  const limited = (query) => async (keys) => {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return query(keys);
  };
  const storage = createNativeStorage({
    getAllKeys: async () => [...entries.keys()],
    getMany: limited((keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key)]))),
    removeMany: limited((keys) => keys.forEach((key) => entries.delete(key))),
  });

  expect(await storage.readAll()).toEqual([...entries]);
  await storage.removeMany([...entries.keys()].slice(1));
  expect(await storage.readAll()).toEqual([['notes/0', 'text 0']]);
});
