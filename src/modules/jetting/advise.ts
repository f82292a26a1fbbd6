import { minBy } from 'es-toolkit';
import { clamp } from '../../utils/numbers';
import { type Rank, search } from './advisor/search';
import { floorsFor, type Wish, WISH_RANGES_PCT } from './advisor/wish';
import { type Band, BAND_PROBES_PCT, byBand } from './bands';
import type { Build } from './build';
import type { Jetting } from './carb';
import { withFitted } from './choices';
import { deltaPct } from './deltas';
import { BOXED_PARTS, type Part, type Parts } from './parts';
import { partsNotInBox, type Purchase, withSoldSizes } from './purchase';
import { createTarget, inTargetAir } from './target';

export interface AdviceRequest {
  /** The setup or run that the user is talking about, in its own air. */
  reference: Jetting;
  /** The air that the build will run in. */
  airDensity: number;
  parts: Parts;
  wishPct?: Partial<Wish>;
}

export interface AdvisedBuild extends Build, Rank {
  /** How much richer each band really gets, which the sizes at hand can make more than the wish. */
  stepPct: Record<Band, number>;
  /** Parts that it keeps from the reference, and that the box does not hold. */
  unowned: Part[];
}

/**
 * Up to three builds that give the reference's curve, moved by the wish, least work first.
 * They use the box and the reference's own parts, and none is lean against that target.
 */
export function advise({
  reference,
  airDensity,
  parts,
  wishPct = {},
}: AdviceRequest): AdvisedBuild[] {
  const wish = byBand((band) => clamp(wishPct[band] ?? 0, WISH_RANGES_PCT[band]));
  const target = createTarget({ reference, airDensity, shiftPct: wish, floors: floorsFor(wish) });
  return search(target, withFitted(parts, reference.carb), wish).map((build) => ({
    ...build,
    stepPct: byBand((band) =>
      deltaPct(inTargetAir(build.carb, target), reference, BAND_PROBES_PCT[band]),
    ),
    unowned: partsNotInBox(build.carb, parts),
  }));
}

/** For a box with no match: the one sold part that would give one, if there is such a part. */
export function purchaseToMatch(request: AdviceRequest): Purchase<AdvisedBuild> | null {
  const matches = BOXED_PARTS.flatMap((part) =>
    advise({ ...request, parts: withSoldSizes(request.parts, [part]) }),
  ).filter(({ isMatch }) => isMatch);
  const build = minBy(matches, ({ work }) => work);
  if (!build) return null;
  const parts = partsNotInBox(build.carb, withFitted(request.parts, request.reference.carb));
  const unowned = partsNotInBox(build.carb, request.parts);
  return parts.length > 0 ? { parts, build: { ...build, unowned } } : null;
}
