import { changePct, roundTo } from '../../utils/numbers';
import { nearestMainJet } from './adapt';
import { search } from './advisor/search';
import { NO_WISH } from './advisor/wish';
import type { Answer } from './answer';
import { assess, type Build } from './build';
import type { Carb } from './carb';
import { withFitted } from './choices';
import { isSameCarb } from './differences';
import type { Parts } from './parts';

export type OptionKind = 'leave' | 'answer' | 'standard' | 'bestMatch' | 'cautious';

export interface Option {
  kind: OptionKind;
  build: Build;
}

/** For air this much thinner, also offer the gentler correction: Bing's table follows ρ^0.24. */
const CAUTIOUS_BELOW_PCT = -5;
const CAUTIOUS_EXPONENT = 0.25;
const STANDARD_EXPONENT = 0.5;

/** What Adapt lists. The first is the one selected. Pass `fitted` only if it is certain. */
export function optionsFor(answer: Answer, fitted: Carb | null): [Option, ...Option[]] {
  const advised: Option = { kind: 'answer', build: answer };
  const standard: Option[] = isSameCarb(answer.standard.carb, answer.carb)
    ? []
    : [{ kind: 'standard', build: answer.standard }];

  const asItIs = fitted && assess(fitted, answer.target);
  if (!asItIs?.isCloseEnough) return [advised, ...standard];
  const leave: Option = { kind: 'leave', build: asItIs };
  return isSameCarb(asItIs.carb, answer.carb)
    ? [leave, ...standard]
    : [leave, advised, ...standard];
}

function bestMatch(answer: Answer, box: Parts): Option[] {
  if (!answer.isLean && answer.rich.length === 0) return [];
  const [build] = search(answer.target, box, NO_WISH);
  const isBetter =
    build && (answer.isLean || roundTo(build.worstErrorPct, 1) < roundTo(answer.worstErrorPct, 1));
  return isBetter ? [{ kind: 'bestMatch', build }] : [];
}

function cautious({ carb, target, exactMainJet }: Answer, box: Parts): Option[] {
  const { airDensity, reference } = target;
  if (changePct(airDensity, reference.airDensity) >= CAUTIOUS_BELOW_PCT) return [];
  const gentler = (airDensity / reference.airDensity) ** (CAUTIOUS_EXPONENT - STANDARD_EXPONENT);
  const mainJet = nearestMainJet(exactMainJet * gentler, box.mainJets) ?? carb.mainJet;
  return mainJet > carb.mainJet
    ? [{ kind: 'cautious', build: assess({ ...carb, mainJet }, target) }]
    : [];
}

/** Those under "Other options". The best match searches the whole box, so ask only when shown. */
export function otherOptionsFor(answer: Answer, parts: Parts): Option[] {
  const box = withFitted(parts, answer.target.reference.carb);
  return [...bestMatch(answer, box), ...cautious(answer, box)];
}
