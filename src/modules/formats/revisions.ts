import { fingerprint } from './fingerprint';

/** The only revision of a record that stands in for a lost one. Any real version is later. */
export const REBUILT = 'rebuilt';

/** The stamp of such a record. */
export const NEVER = new Date(0).toISOString();

/** The first revision of a record that had no history. It keeps the record's stamp. */
export function stampedRevision(record: { updatedAt: string }): string {
  return `at-${Date.parse(record.updatedAt)}-${fingerprint(record)}`;
}

/** The stamp at which a history begins, or `NaN` where it goes back to the record's creation. */
export function firstStampOf(revisions: readonly string[]): number {
  return Number(/^at-(\d+)-/.exec(revisions.join())?.[1]);
}
