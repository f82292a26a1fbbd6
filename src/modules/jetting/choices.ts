import { sortBy, uniq } from 'es-toolkit';
import { BAND_PROBES_PCT } from './bands';
import { canBeAssembled, type Carb, type CarbDraft, type Jetting, withNeedle } from './carb';
import { type Delta, deltaPct, deltas } from './deltas';
import { hasSameShape } from './needle';
import { BOXED_PARTS, type BoxedPart, isInBox, needlesOf, type Parts } from './parts';

/** The box, with the parts of this carburettor in it too. */
export function withFitted(parts: Parts, fitted: CarbDraft): Parts {
  const { mainJet, idleJet, needle, atomiser, ownNeedle } = fitted;
  const ownNeedles = parts.ownNeedles ?? [];
  const isAtHand = (part: BoxedPart): boolean => {
    const size = fitted[part];
    return size === null || isInBox(parts, part, size);
  };
  const isShapeKnown =
    !ownNeedle || ownNeedles.some((own) => own.name === needle && hasSameShape(own, ownNeedle));
  if (isShapeKnown && BOXED_PARTS.every(isAtHand)) return parts;

  return {
    mainJets: uniq(parts.mainJets.concat(mainJet ?? [])),
    idleJets: uniq([...parts.idleJets, idleJet]),
    needles: uniq([...parts.needles, needle]),
    atomisers: uniq([...parts.atomisers, atomiser]),
    // Of two needles with one name, the fitted one is found first.
    ownNeedles: ownNeedle ? [ownNeedle, ...ownNeedles] : ownNeedles,
  };
}

export type ComparedPart = 'needle' | 'atomiser';

export interface Swap {
  carb: Carb;
  /** What fitting it would do to the present curve. */
  effect: Delta[];
}

/**
 * Every needle or atomiser of the box that could go in, lean to rich in the needle band. On a needle
 * with too few grooves the clip goes in the last one, and the effect includes that.
 */
export function choicesFor(part: ComparedPart, jetting: Jetting, parts: Parts): Swap[] {
  const { carb } = jetting;
  const carbs =
    part === 'needle'
      ? needlesOf(parts).map((needle) =>
          withNeedle({ ...carb, clipPos: Math.min(carb.clipPos, needle.grooves) }, needle),
        )
      : parts.atomisers.map((atomiser) => ({ ...carb, atomiser }));
  const tried = carbs.filter(canBeAssembled).map((each) => ({ ...jetting, carb: each }));
  return sortBy(tried, [(each) => deltaPct(each, jetting, BAND_PROBES_PCT.needle)]).map((each) => ({
    carb: each.carb,
    effect: deltas(each, jetting),
  }));
}
