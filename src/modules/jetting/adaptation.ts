import { uniq } from 'es-toolkit';
import { changePct, withoutNoise } from '../../utils/numbers';
import { adapt, nearestMainJet, type Correction as Proposal } from './adapt';
import { advise } from './advise';
import type { Build } from './build';
import { type Band, bandAt } from './bands';
import type { Carb, Jetting } from './carb';
import { CHECKED_THROTTLES_PCT, deltaPct, NEUTRAL_PCT } from './deltas';
import { isSameCarb } from './differences';
import { type MissingPart, missingPart } from './missingPart';
import type { Parts } from './parts';

/** A known jetting, taken to other air with the parts at hand. */
export interface Move {
  reference: Jetting;
  airDensity: number;
  parts: Parts;
}

export type OptionKind = 'proposal' | 'richerJet' | 'bestMatch' | 'cautious';

export interface AdaptOption extends Jetting {
  kind: OptionKind;
  worstErrorPct: number;
  /** Where it is leaner than a default may be. */
  leanBands: Band[];
}

export interface Adaptation {
  proposal: Proposal;
  /** The proposal first. */
  options: AdaptOption[];
  /** Lean only when no option is safe, and then the user must be asked. */
  selected: AdaptOption;
  missingPart: MissingPart | null;
  densityChangePct: number;
}

const LEAN_LIMIT_AT_FULL_THROTTLE_PCT = -2;
const LEAN_LIMIT_PCT = -4;
const IMPLAUSIBLE_CHANGE_PCT = 15;

/** For air this much thinner, also offer the gentler correction: Bing's table follows ρ^0.24. */
const CAUTIOUS_BELOW_PCT = -5;
const CAUTIOUS_EXPONENT = 0.25;

function breaksLeanLimit(throttlePct: number, pct: number): boolean {
  return (
    withoutNoise(pct) < (throttlePct === 100 ? LEAN_LIMIT_AT_FULL_THROTTLE_PCT : LEAN_LIMIT_PCT)
  );
}

function optionOf(kind: OptionKind, carb: Carb, { reference, airDensity }: Move): AdaptOption {
  const jetting = { carb, fuel: reference.fuel, airDensity };
  const errors = CHECKED_THROTTLES_PCT.map((x) => ({
    x,
    pct: withoutNoise(deltaPct(jetting, reference, x)),
  }));
  const lean = errors.filter(({ x, pct }) => breaksLeanLimit(x, pct));
  return {
    ...jetting,
    kind,
    worstErrorPct: Math.max(...errors.map(({ pct }) => Math.abs(pct))),
    leanBands: uniq(lean.map(({ x }) => bandAt(x))),
  };
}

export function isLean(option: AdaptOption): boolean {
  return option.leanBands.length > 0;
}

/** So large a change is more often a typing or pressure mistake than a real trip. */
export function isImplausible(reference: Jetting, airDensity: number): boolean {
  return Math.abs(changePct(airDensity, reference.airDensity)) > IMPLAUSIBLE_CHANGE_PCT;
}

function richerJetFor({ carb }: AdaptOption, move: Move): AdaptOption | undefined {
  const { reference, airDensity, parts } = move;
  const isSafeFlatOut = (mainJet: number): boolean =>
    !breaksLeanLimit(
      100,
      deltaPct({ ...reference, airDensity, carb: { ...carb, mainJet } }, reference, 100),
    );
  const safeJets = parts.mainJets.filter((size) => size > carb.mainJet && isSafeFlatOut(size));
  return safeJets.length > 0
    ? optionOf('richerJet', { ...carb, mainJet: Math.min(...safeJets) }, move)
    : undefined;
}

/** No lean default: the rule's proposal, or else the nearest option that is not lean. */
function safeChoice(
  proposed: AdaptOption,
  move: Move,
  bestBuild: () => Build | undefined,
): AdaptOption {
  if (!isLean(proposed)) return proposed;

  const richerJet = richerJetFor(proposed, move);
  if (richerJet && !isLean(richerJet)) return richerJet;

  const best = bestBuild();
  return best ? optionOf('bestMatch', best.carb, move) : proposed;
}

/** What Adapt would select. The advisor runs only if nothing simpler is safe. */
export function defaultOption(move: Move): AdaptOption {
  const { carb } = adapt(move.reference, move.airDensity, move.parts.mainJets);
  return safeChoice(optionOf('proposal', carb, move), move, () => advise(move)[0]);
}

function cautiousFor({ carb }: AdaptOption, move: Move): AdaptOption | undefined {
  const { reference, airDensity, parts } = move;
  if (changePct(airDensity, reference.airDensity) >= CAUTIOUS_BELOW_PCT) return undefined;
  const idealSize =
    reference.carb.mainJet * (airDensity / reference.airDensity) ** CAUTIOUS_EXPONENT;
  const mainJet = nearestMainJet(idealSize, parts.mainJets) ?? carb.mainJet;
  return mainJet > carb.mainJet ? optionOf('cautious', { ...carb, mainJet }, move) : undefined;
}

/** All that Adapt shows for a move. */
export function planAdaptation(move: Move): Adaptation {
  const proposal = adapt(move.reference, move.airDensity, move.parts.mainJets);
  const proposed = optionOf('proposal', proposal.carb, move);

  const isOff = proposed.worstErrorPct > NEUTRAL_PCT;
  const [best] = isOff ? advise(move) : [];
  const selected = safeChoice(proposed, move, () => best);
  const bestMatch = best && optionOf('bestMatch', best.carb, move);
  const closer =
    bestMatch && bestMatch.worstErrorPct < proposed.worstErrorPct ? bestMatch : undefined;

  const options = [proposed, selected, closer, cautiousFor(selected, move)]
    .filter((option) => option !== undefined)
    .filter(
      (option, index, all) => all.findIndex(({ carb }) => isSameCarb(carb, option.carb)) === index,
    );

  return {
    proposal,
    options,
    selected,
    missingPart: isOff && !best?.isMatch ? missingPart(move) : null,
    densityChangePct: changePct(move.airDensity, move.reference.airDensity),
  };
}
