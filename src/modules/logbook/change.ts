import { type Logbook, type RecordOf, type Table, TABLE_NAMES, type TableName } from './logbook';

/** One edit of the log, which is stored whole or not at all. */
export interface Change {
  put?: { [Name in TableName]?: readonly RecordOf<Name>[] };
  remove?: { [Name in TableName]?: readonly string[] };
  currentEngineId?: string | null;
}

type AnyTable = Table<{ id: string }>;

/** A table in which nothing changes stays the same object. */
export function applyChange(logbook: Logbook, { put, remove, ...rest }: Change): Logbook {
  const changed = { ...logbook, ...rest };
  for (const name of TABLE_NAMES) {
    const before: AnyTable = logbook[name];
    const records: readonly { id: string }[] = put?.[name] ?? [];
    const removedIds = remove?.[name] ?? [];
    if (removedIds.length === 0 && records.every((record) => before[record.id] === record))
      continue;

    const table = { ...before };
    for (const id of removedIds) delete table[id];
    for (const record of records) table[record.id] = record;
    Object.assign(changed, { [name]: table });
  }
  return changed;
}

/** The change that turns one log into the other. */
export function changeBetween(from: Logbook, to: Logbook): Change {
  const change = { put: {}, remove: {} };
  for (const name of TABLE_NAMES.filter((each) => from[each] !== to[each])) {
    const [was, is]: [AnyTable, AnyTable] = [from[name], to[name]];
    Object.assign(change.put, {
      [name]: Object.values(is).filter((record) => was[record.id] !== record),
    });
    Object.assign(change.remove, { [name]: Object.keys(was).filter((id) => !(id in is)) });
  }
  const { currentEngineId } = to;
  return currentEngineId === from.currentEngineId ? change : { ...change, currentEngineId };
}
