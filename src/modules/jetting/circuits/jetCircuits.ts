import { firstIndexWhere } from '../../../utils/firstIndexWhere';
import { changePct, isWithin, type Range, withoutNoise } from '../../../utils/numbers';
import { secondOpinionMiss } from '../build';
import { type Carb, needleOf } from '../carb';
import { AIR_SCREW_TURNS } from '../parts';
import { idleFlow, mainJetFlow, mainRingFlow, needleFlow } from '../richness';
import type { Target } from '../target';

export type JetBand = 'idle' | 'main';

/** Outside this the screw has little effect, and the idle jet should change instead. */
const USABLE_TURNS = { min: 0.5, max: 3 };

/** What the target asks of the idle or the main circuit's flow. */
export interface Demand {
  /** Anything less is lean. */
  leastFlow: number;
  /** The furthest that a flow is off the target, either way. */
  errorPct: (flow: number) => number;
}

/** A jet is judged where it works `alone`, or also where it is `blended` with the needle. */
export type Reach = 'alone' | 'blended';

export function demandOn(band: JetBand, reach: Reach, carb: Carb, target: Target): Demand {
  const needle = needleOf(carb);
  const lines = target.openings
    .filter(({ weights }) => (reach === 'alone' ? weights[band] === 1 : weights[band] > 0))
    .map(({ throttlePct: x, weights, wantedFlow, leastFlow }) => ({
      wantedFlow,
      leastFlow,
      gain: band === 'main' ? weights.main * mainRingFlow(needle, carb.atomiser, x) : weights.idle,
      fromNeedle: weights.needle && weights.needle * needleFlow(carb, x),
    }));
  return {
    leastFlow: Math.max(...lines.map((line) => (line.leastFlow - line.fromNeedle) / line.gain)),
    errorPct(flow) {
      let worst = 0;
      for (const { gain, fromNeedle, wantedFlow } of lines) {
        worst = Math.max(worst, Math.abs(changePct(gain * flow + fromNeedle, wantedFlow)));
      }
      return withoutNoise(worst);
    },
  };
}

/** A reference that runs well with its screw further in or out widens the range that far. */
export function usableTurns({ airScrewTurns }: Carb): Range {
  return {
    min: Math.min(USABLE_TURNS.min, airScrewTurns),
    max: Math.max(USABLE_TURNS.max, airScrewTurns),
  };
}

export interface IdleSetting {
  idleJet: number;
  airScrewTurns: number;
  flow: number;
}

/** Each of these idle jets, at each position of the screw within `turns`. */
export function idleSettings(
  { idleJet: fitted, idleDiffuser, slideCutaway }: Carb,
  idleJets: readonly number[],
  turns: Range,
): IdleSetting[] {
  const flowOf = (idleJet: number, airScrewTurns: number): number =>
    idleFlow({ idleJet, airScrewTurns, idleDiffuser, slideCutaway });
  const closed = idleJets.map((idleJet) => ({ idleJet, flow: flowOf(idleJet, 0) }));
  return AIR_SCREW_TURNS.filter((each) => isWithin(each, turns)).flatMap((airScrewTurns) => {
    // The screw scales every jet's flow alike.
    const share = flowOf(fitted, airScrewTurns) / flowOf(fitted, 0);
    return closed.map(({ idleJet, flow }) => ({ idleJet, airScrewTurns, flow: flow * share }));
  });
}

/** The first of these sizes, in rising order, that is not lean beside this carb's needle. */
export function smallestSafeMainJet(
  sizes: readonly number[],
  { leastFlow }: Demand,
  carb: Carb,
  target: Target,
): number | undefined {
  return sizes
    .slice(firstIndexWhere(sizes, (size) => mainJetFlow(size) >= leastFlow))
    .find((mainJet) => !secondOpinionMiss({ ...carb, mainJet }, target));
}
