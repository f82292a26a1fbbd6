export interface KeyValueStorage {
  readAll(): Promise<[key: string, text: string][]>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
