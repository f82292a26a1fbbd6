export interface KeyValueStorage {
  /** It does the parsing, so that this can go on while the rest of a long log is being read. */
  readAll<T>(parse: (text: string) => T): Promise<[key: string, value: T][]>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
