import { escapeRegExp } from 'es-toolkit';
import { isWithin, type Range, withoutNoise } from './numbers';
import { parseDecimal } from './parseDecimal';
import { withoutCaseOrAccents } from './text';
import type { Unit } from './units';

export interface Measure {
  metric: number;
  /** The unit that it was read in. */
  unit: Unit;
}

interface Expected {
  /** In metric. */
  range: Range;
  /** Those that the text may name. A bare number is in the first. */
  units: readonly [Unit, ...Unit[]];
  /** Tried for a bare number that is out of range in the first. */
  toldBySize?: readonly Unit[];
}

const FRACTIONS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };

/** The range in this unit, rounded inward so that both ends can be typed. */
export function rangeIn({ fromMetric, decimals }: Unit, { min, max }: Range): Range {
  const steps = [min, max].map((metric) => withoutNoise(fromMetric(metric) * 10 ** decimals));
  return {
    min: Math.ceil(Math.min(...steps)) / 10 ** decimals,
    max: Math.floor(Math.max(...steps)) / 10 ** decimals,
  };
}

/** In lower case, and with one sign for each of those that keyboards write in several ways. */
export function withPlainSigns(text: string): string {
  return withoutCaseOrAccents(text)
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/³/g, '3')
    .replace(/\s+/g, ' ')
    .replace(/ ?([¼½¾])/, (_match, fraction: string) => FRACTIONS[fraction] ?? '')
    .trim();
}

function withoutDegrees(text: string): string {
  return withPlainSigns(text).replace(/° ?(?=[a-z]?$)/, '');
}

function withoutUnit(text: string, { prefix = '', spellings }: Unit): string {
  const name = prefix.toLowerCase();
  const symbols = spellings.map((spelling) => escapeRegExp(withoutDegrees(spelling))).join('|');
  return text.replace(name, '').replace(new RegExp(`(?:${symbols}) ?$`), '');
}

/** Reads a number with or without its unit. As with `parseDecimal`, it may be out of range. */
export function parseMeasure(
  typed: string,
  { range, units, toldBySize = [] }: Expected,
): Measure | null {
  const text = withoutDegrees(typed);
  function readIn(unit: Unit, digits: string): Measure[] {
    const value = parseDecimal(digits, { ...rangeIn(unit, range), whole: unit.decimals === 0 });
    return value === null ? [] : [{ metric: withoutNoise(unit.toMetric(value)), unit }];
  }

  const bare = [units[0], ...toldBySize].flatMap((unit) => readIn(unit, text));
  return (
    bare.find(({ metric }) => isWithin(metric, range)) ??
    bare[0] ??
    units
      .filter((unit) => withoutUnit(text, unit) !== text)
      .flatMap((unit) => readIn(unit, withoutUnit(text, unit)))[0] ??
    null
  );
}
