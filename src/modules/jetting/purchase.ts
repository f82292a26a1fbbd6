import { isSubset, union } from 'es-toolkit';
import type { Band } from './bands';
import type { Build } from './build';
import type { Carb } from './carb';
import { chooseBuild } from './circuits/chooseBuild';
import {
  BOXED_PARTS,
  type BoxedPart,
  DEFAULT_BOX,
  isInBox,
  LIST_OF,
  type Part,
  type Parts,
  type Size,
} from './parts';
import type { Target } from './target';

/** Parts that the box lacks, with the whole build that they belong to. Alone, they may be lean. */
export interface Purchase<T extends Build = Build> {
  parts: Part[];
  build: T;
}

const BOXED_PARTS_OF: Record<Band, BoxedPart[]> = {
  idle: ['idleJet'],
  needle: ['atomiser', 'needle'],
  main: ['mainJet'],
};

/** The box, with every size of these parts that is commonly sold. */
export function withSoldSizes(parts: Parts, kinds: readonly BoxedPart[]): Parts {
  return kinds
    .map((part) => LIST_OF[part])
    .reduce((box, list) => ({ ...box, [list]: union<Size>(box[list], DEFAULT_BOX[list]) }), parts);
}

export function partsNotInBox(carb: Carb, parts: Parts): Part[] {
  return BOXED_PARTS.map((part) => ({ part, size: carb[part] })).filter(
    ({ part, size }) => !isInBox(parts, part, size),
  );
}

/** What would mend a lean build. If nothing sold mends it fully, the purchase's build is lean too. */
export function purchaseToMend(best: Build, target: Target, box: Parts): Purchase | null {
  const isShortOf = (part: BoxedPart): boolean =>
    !isSubset<Size>(box[LIST_OF[part]], DEFAULT_BOX[LIST_OF[part]]);
  const withSold = (kinds: readonly BoxedPart[]): Build =>
    kinds.some(isShortOf) ? chooseBuild(target, withSoldSizes(box, kinds)) : best;

  const forLeanBands = withSold(best.lean.flatMap(({ band }) => BOXED_PARTS_OF[band]));
  // Another needle can call for other jets too.
  const forAll = forLeanBands.isLean ? withSold(BOXED_PARTS) : forLeanBands;
  const build = forAll.isLean ? forLeanBands : forAll;
  const parts = partsNotInBox(build.carb, box);
  return parts.length > 0 ? { parts, build } : null;
}
