/** Spaces and apostrophes, with the bytes of their typographic forms. */
const SPACING = /[\s'\x80-\xff]/g;
const ALL_BUT_THE_LAST_MARK = /[.,](?=\d*[.,])/g;

/**
 * A cell's number, or `NaN`. A lone comma or point is decimal, unless it is one of `groupMarks`
 * and stands as in `8,198`. This runs for every sample, where `parseDecimal` would be too slow.
 */
export function readNumber(cell: string | undefined, groupMarks?: string): number {
  const text = cell?.trim();
  if (!text) return NaN;
  const { length } = text;
  const mark = groupMarks && length > 4 && length < 8 && text[length - 4];
  if ((mark === ',' || mark === '.') && groupMarks?.includes(mark)) {
    return Number(text.slice(0, -4) + text.slice(-3));
  }

  const plain = Number(text);
  if (plain || plain === 0) return plain;
  return (
    Number(text.replace(',', '.')) ||
    Number(text.replace(SPACING, '').replace(ALL_BUT_THE_LAST_MARK, '').replace(',', '.') || NaN)
  );
}
