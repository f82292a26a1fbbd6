import { fingerprint } from './fingerprint';

/** The only revision of a record that stands in for a lost one. Any real version is later. */
export const REBUILT = 'rebuilt';

/** The stamp of such a record. */
export const NEVER = new Date(0).toISOString();

/** The first revision of a record that had no history. It keeps the record's stamp. */
export function stampedRevision(record: { updatedAt: string }): string {
  return `at-${Date.parse(record.updatedAt)}-${fingerprint(record)}`;
}

/** When a record was last saved before it had a history, or 0 if it always had one. */
export function stampBeforeHistory(revisions: readonly string[]): number {
  const stampOf = (revision: string): number => Number(/^at-(\d+)-/.exec(revision)?.[1] ?? 0);
  return revisions.reduce((latest, revision) => Math.max(latest, stampOf(revision)), 0);
}
