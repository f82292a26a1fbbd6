import { keyOf, partsOf } from '../formats/rawData';
import { KEPT } from './records';

/** What is on the device, yet no part of the state. */
export interface Damage {
  /** The text of damaged records and of their copies, by key. */
  entries: Map<string, string>;
  /** The damaged records of which no copy is kept yet. */
  uncopied: Set<string>;
  /** Those that the banner counts. */
  reported: Set<string>;
}

export function noDamage(): Damage {
  return { entries: new Map(), uncopied: new Set(), reported: new Set() };
}

/** The entry that keeps a damaged record's text, the first time that it is asked for. */
export function copyOf(
  damage: Damage,
  key: string,
  newId: () => string,
): [key: string, text: string] | null {
  const text = damage.entries.get(key);
  if (text === undefined || !damage.uncopied.delete(key)) return null;
  const copyKey = keyOf(KEPT, keyOf(newId(), key));
  damage.entries.set(copyKey, text);
  return [copyKey, text];
}

/** The reported keys whose records these replace. Only ids count: an upgrade may rename a table. */
export function repairedBy({ reported }: Damage, writtenKeys: Iterable<string>): string[] {
  const idOf = (key: string): string => partsOf(key)[1] ?? key;
  const writtenIds = new Set(Array.from(writtenKeys, idOf));
  return [...reported].filter((key) => writtenIds.has(idOf(key)));
}
