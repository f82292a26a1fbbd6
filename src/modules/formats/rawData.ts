/** Unchecked records of one format. A table's are under `<table>/<id>`, a single one under its name. */
export type RawData = Map<string, unknown>;

export function keyOf(table: string, id: string): string {
  return `${table}/${id}`;
}

/** A single record has no id. */
export function partsOf(key: string): [name: string, id?: string] {
  const slash = key.indexOf('/');
  return slash < 0 ? [key] : [key.slice(0, slash), key.slice(slash + 1)];
}

/** Told of each damaged record. Either may throw, which ends the reading. */
export interface DamageReport {
  /** Nothing of it can be used. */
  unreadable: (key: string) => void;
  /** It can be read, but is at odds with itself or others, so not all of it is used. */
  partlyUsed: (key: string) => void;
}

/** Turns the records of one format into those of the next. */
export type Migration = (data: RawData, report: DamageReport) => RawData;
