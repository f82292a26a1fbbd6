import { isWithin, type Range } from './numbers';

export interface DecimalOptions extends Range {
  /** The field counts in whole units, so `1,200` means twelve hundred. */
  whole?: boolean;
}

const SIGN = /^([+\-−‐‑‒–—]?)\s*(.*)$/s;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function readPlain(digits: string): number | null {
  return PLAIN.test(digits) ? Number(digits.replace(',', '.')) : null;
}

function readGrouped(digits: string): number | null {
  const [, whole, , fraction = ''] = GROUPED.exec(digits) ?? [];
  return whole === undefined ? null : Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/**
 * Reads a number as people type it, with a comma or a point in any language.
 * The range only chooses between the two readings of text such as `1,013`; a single reading is
 * returned even when it is out of range. Anything else, blank included, is `null`.
 */
export function parseDecimal(text: string, options: DecimalOptions): number | null {
  const [, sign = '', digits = ''] = SIGN.exec(text.trim()) ?? [];
  const isNegative = sign !== '' && sign !== '+';
  const readings = [readGrouped(digits), readPlain(digits)]
    .filter((reading): reading is number => Number.isFinite(reading))
    .map((reading) => (isNegative ? 0 - reading : reading));

  if (readings.length < 2 || options.whole) return readings[0] ?? null;

  const [only, rival] = readings.filter((reading) => isWithin(reading, options));
  return rival === undefined ? (only ?? null) : null;
}
