import { difference, range } from 'es-toolkit';
import {
  type BoxedPart,
  CATALOGUE,
  isInBox,
  LIST_OF,
  type Parts,
  type Size,
} from '../jetting/parts';
import type { SteppedPart } from '../jetting/stepping';

/** The catalogue's sizes that are in the box, in its order. */
export function tickedSizes(parts: Parts, part: BoxedPart): Size[] {
  return CATALOGUE[LIST_OF[part]].filter((size) => isInBox(parts, part, size));
}

/** What "Other size…" offers: the sizes of a jet that the box lacks. */
export function jetsOutside(parts: Parts, part: SteppedPart): number[] {
  if (part !== 'mainJet' && part !== 'idleJet') return [];
  return difference(CATALOGUE[LIST_OF[part]], parts[LIST_OF[part]]);
}

/** The steps in which kits are sold, and the usual one. Atomisers come in every bore. */
export function kitStepsOf(part: BoxedPart): { steps: number[]; usual: number } {
  return part === 'atomiser' ? { steps: [1, 2], usual: 1 } : { steps: [1, 2, 3, 5, 10], usual: 5 };
}

/** Every `step`th size, counted from `from`, up or down as far as `to`. */
export function sizesInRange<T>(sizes: readonly T[], from: T, to: T, step: number): T[] {
  const [first, last] = [sizes.indexOf(from), sizes.indexOf(to)];
  const direction = last < first ? -1 : 1;
  return range(first, last + direction, step * direction).flatMap((index) => sizes[index] ?? []);
}
