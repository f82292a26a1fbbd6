import { withoutCaseOrAccents } from '../../../utils/text';
import { createNumbering } from '../numbering';

export function nameKey(name: string): string {
  return withoutCaseOrAccents(name.trim());
}

/** The first of each name keeps it, and the others are numbered. */
export function withDistinctNames<T extends { name: string }>(
  records: T[],
  maxLength: number,
): T[] {
  const all = new Set(records.map(({ name }) => nameKey(name)));
  const unclaimed = new Set(all);
  const numbered = createNumbering(maxLength, (name) => all.has(nameKey(name)));
  return records.map((record) => {
    if (unclaimed.delete(nameKey(record.name))) return record;
    const name = numbered(record.name);
    all.add(nameKey(name));
    return { ...record, name };
  });
}
