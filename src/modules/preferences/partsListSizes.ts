import { difference, range } from 'es-toolkit';
import { CATALOGUE, LIST_OF, type Parts } from '../jetting/parts';
import type { SteppedPart } from '../jetting/stepping';

/** What "Other size…" offers: the sizes of a jet that the box lacks. */
export function jetsOutside(parts: Parts, part: SteppedPart): number[] {
  if (part !== 'mainJet' && part !== 'idleJet') return [];
  return difference(CATALOGUE[LIST_OF[part]], parts[LIST_OF[part]]);
}

/** Every `step`th size, counted from `from`, up or down as far as `to`. */
export function sizesInRange<T>(sizes: readonly T[], from: T, to: T, step: number): T[] {
  const [first, last] = [sizes.indexOf(from), sizes.indexOf(to)];
  const direction = last < first ? -1 : 1;
  return range(first, last + direction, step * direction).flatMap((index) => sizes[index] ?? []);
}
