export type GroupMark = ',' | '.';

/** Spaces and apostrophes, with the bytes of their typographic forms. */
const SPACING = /[\s'\x80-\xff]/g;
const ALL_BUT_THE_LAST_MARK = /[.,](?=\d*[.,])/g;

/**
 * A cell's number, or `NaN`. A lone comma or point is decimal, unless it is the file's `groupMark`
 * and three digits follow. This runs for every sample, where `parseDecimal` would be too slow.
 */
export function readNumber(cell: string | undefined, groupMark?: GroupMark): number {
  const text = cell?.trim();
  if (!text) return NaN;
  if (groupMark && text.length > 4 && text[text.length - 4] === groupMark) {
    return Number(text.replace(groupMark, ''));
  }

  const plain = Number(text);
  if (!Number.isNaN(plain)) return plain;
  return (
    Number(text.replace(',', '.')) ||
    Number(text.replace(SPACING, '').replace(ALL_BUT_THE_LAST_MARK, '').replace(',', '.') || NaN)
  );
}
