import { strToU8 } from 'fflate';

/** Ten times a log of 1,000 setups and 5,000 runs. */
export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

/** More than a backup of that size has. A file of nothing else would fill the memory when parsed. */
const MAX_MARKS = { '{': 1_500_000, '[': 500_000, ',': 8_000_000 };

function hasMoreThan(limit: number, mark: string, text: string): boolean {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1))
    if (++count > limit) return true;
  return false;
}

export function hasTooManyValues(text: string): boolean {
  return Object.entries(MAX_MARKS).some(([mark, limit]) => hasMoreThan(limit, mark, text));
}

/** A backup that could not be restored must never pass for one. */
export function isTooLargeToRestore(text: string): boolean {
  const mayBeTooLong = 3 * text.length > MAX_BACKUP_BYTES;
  return (mayBeTooLong && strToU8(text).length > MAX_BACKUP_BYTES) || hasTooManyValues(text);
}
