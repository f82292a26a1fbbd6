import { uniq } from 'es-toolkit';
import { fingerprint } from '../../formats/fingerprint';
import { REBUILT } from '../../formats/revisions';
import type { Versioned } from '../../logbook/record';

/** Whether every save that led to `earlier` also led to `version`. */
export function includes(version: Versioned, earlier: Versioned): boolean {
  const saves = new Set([REBUILT, ...version.revisions]);
  return earlier.revisions.every((revision) => saves.has(revision));
}

export function isLater(version: Versioned, than: Versioned): boolean {
  return includes(version, than) && !includes(than, version);
}

export function isStandIn({ revisions }: Versioned): boolean {
  return revisions.every((revision) => revision === REBUILT);
}

/** These values as a new version, later than all of `parents`. It is the same on every device. */
export function following<T extends Versioned>(values: T, ...parents: T[]): T {
  const revisions = uniq(parents.flatMap((parent) => parent.revisions));
  return { ...values, revisions: [...revisions, fingerprint([revisions, values])] };
}

const BOOKKEEPING = { id: null, revisions: null, createdAt: null, updatedAt: null };

/** The same text for records that say the same. `outside` blanks what is no part of a version. */
export function contentOf(record: Versioned, outside: object): string {
  return JSON.stringify({ ...record, ...BOOKKEEPING, ...outside });
}
