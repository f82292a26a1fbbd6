import { sortBy, unique } from '../../utils/collections';
import { BAND_PROBES_PCT } from './bands';
import { canBeAssembled, type Carb, type FittedNeedle, type Jetting, withNeedle } from './carb';
import { type Delta, deltaPct, deltas } from './deltas';
import { CATALOGUE_NEEDLES, type Needle } from './needle';
import type { Parts } from './parts';

/** The needles in the box and the one that is fitted, in the catalogue's order. */
export function needlesAtHand({ needles, ownNeedles = [] }: Parts, fitted: FittedNeedle): Needle[] {
  const names = new Set([...needles, fitted.needle]);
  const known = [
    ...CATALOGUE_NEEDLES,
    ...ownNeedles,
    ...(fitted.ownNeedle ? [fitted.ownNeedle] : []),
  ];
  const byName = new Map(known.map((needle) => [needle.name, needle]));
  return [...byName.values()].filter((needle) => names.has(needle.name));
}

/** The box, with the parts of this carburettor added to it. */
export function withFitted(parts: Parts, fitted: Carb): Parts {
  return {
    mainJets: parts.mainJets.concat(fitted.mainJet),
    idleJets: parts.idleJets.concat(fitted.idleJet),
    needles: parts.needles.concat(fitted.needle),
    atomisers: parts.atomisers.concat(fitted.atomiser),
    ownNeedles: (parts.ownNeedles ?? []).concat(fitted.ownNeedle ?? []),
  };
}

export type ComparedPart = 'needle' | 'atomiser';

export interface Choice {
  carb: Carb;
  /** What fitting it would do to the present curve. */
  effect: Delta[];
}

/**
 * Every needle or atomiser at hand that could go in, lean to rich in the needle band. On a needle
 * with too few grooves the clip goes in the last one, and the effect includes that.
 */
export function choicesFor(part: ComparedPart, jetting: Jetting, parts: Parts): Choice[] {
  const { carb } = jetting;
  const carbs =
    part === 'needle'
      ? needlesAtHand(parts, carb).map((needle) =>
          withNeedle({ ...carb, clipPos: Math.min(carb.clipPos, needle.grooves) }, needle),
        )
      : unique([...parts.atomisers, carb.atomiser]).map((atomiser) => ({ ...carb, atomiser }));
  const tried = carbs.filter(canBeAssembled).map((each) => ({ ...jetting, carb: each }));
  return sortBy(tried, (each) => deltaPct(each, jetting, BAND_PROBES_PCT.needle)).map((each) => ({
    carb: each.carb,
    effect: deltas(each, jetting),
  }));
}
