export function createMemoryStorage(initial = {}) {
  const entries = new Map(Object.entries(initial));
  const batches = [];
  return {
    /** The keys of each write so far. */
    batches,
    contents: () => Object.fromEntries(entries),
    readAll: async (parse) => [...entries].map(([key, text]) => [key, parse(text)]),
    removeMany: async (keys) => keys.forEach((key) => entries.delete(key)),
    async setMany(batch) {
      batches.push(Object.keys(batch));
      Object.entries(batch).forEach(([key, text]) => entries.set(key, text));
    },
  };
}

/** Fails one call, counted from 1, either before or after it has taken effect. */
export function failingAt(storage, failingCall, moment = 'before') {
  let calls = 0;
  const faulty = (method) => async (argument) => {
    const fails = ++calls === failingCall;
    const result = fails && moment === 'before' ? undefined : await storage[method](argument);
    if (fails) throw new Error('disk I/O error');
    return result;
  };
  const methods = ['readAll', 'setMany', 'removeMany'].map((method) => [method, faulty(method)]);
  return { ...Object.fromEntries(methods), hasFailed: () => calls >= failingCall };
}

/**
 * AsyncStorage as on Android 7 to 11, where SQLite refuses a query of 1,000 keys. `fault` is asked
 * before and after each call, and may throw.
 */
export function createSqliteStore(initial = {}, fault?) {
  const entries = new Map(Object.entries(initial));
  const query =
    (method, run) =>
    async (argument = []) => {
      if (Object.keys(argument).length > 999) throw new Error('too many SQL variables');
      fault?.(method, 'before', argument);
      const result = run(argument);
      fault?.(method, 'after', argument);
      return result;
    };
  return {
    contents: () => Object.fromEntries(entries),
    getAllKeys: query('getAllKeys', () => [...entries.keys()]),
    getMany: query('getMany', (keys) =>
      Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    ),
    setMany: query('setMany', (batch) =>
      Object.entries(batch).forEach((entry) => entries.set(...entry)),
    ),
    removeMany: query('removeMany', (keys) => keys.forEach((key) => entries.delete(key))),
  };
}
