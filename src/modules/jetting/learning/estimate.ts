import { sequence } from '../../../utils/numbers';
import { NEUTRAL_PCT } from '../deltas';
import type { Evidence, Verdict } from './evidence';

// An engine runs best `offset + slope · airPct` % richer than its reference. Every pair on this
// grid is weighed by how well it explains the verdicts. All of the constants are estimates.
const OFFSETS_PCT = sequence({ min: -12, max: 12 });
const SLOPES = sequence({ min: -1, max: 1 }, 0.25);
const OFFSET_SPREAD_PCT = 3;
const SLOPE_SPREAD = 0.35;

/** The share of verdicts that are taken to be slips, and could be any of the three. */
const SLIP_RATE = 0.1;

/** The engine's best mixture in % against the reference, and the standard deviation of that. */
export interface Estimate {
  meanPct: number;
  spreadPct: number;
}

const chanceOfLean = (errorPct: number): number => 1 / (1 + Math.exp(NEUTRAL_PCT + errorPct));

const CHANCES: Record<Verdict, (errorPct: number) => number> = {
  lean: chanceOfLean,
  rich: (errorPct) => chanceOfLean(-errorPct),
  good: (errorPct) => 1 - chanceOfLean(errorPct) - chanceOfLean(-errorPct),
};

/** How likely this verdict is of a run that was `errorPct` richer than the engine's best. */
export function likelihood(verdict: Verdict, errorPct: number): number {
  return (1 - SLIP_RATE) * CHANCES[verdict](errorPct) + SLIP_RATE / 3;
}

function bell(value: number, spread: number): number {
  return Math.exp(-((value / spread) ** 2) / 2);
}

/** Weighs the runs once. The function returned gives the estimate for any air at little cost. */
export function estimateFrom(evidence: readonly Evidence[]): (airPct: number) => Estimate {
  const bySlope = SLOPES.map((slope) => {
    const sums = { slope, weight: 0, offset: 0, offsetSquared: 0 };
    for (const offset of OFFSETS_PCT) {
      const weight = evidence.reduce(
        (product, run) =>
          product * likelihood(run.verdict, run.mixturePct - offset - slope * run.airPct),
        bell(offset, OFFSET_SPREAD_PCT) * bell(slope, SLOPE_SPREAD),
      );
      sums.weight += weight;
      sums.offset += weight * offset;
      sums.offsetSquared += weight * offset ** 2;
    }
    return sums;
  });

  return (airPct) => {
    let total = 0;
    let sum = 0;
    let sumOfSquares = 0;
    for (const { slope, weight, offset, offsetSquared } of bySlope) {
      const forAir = slope * airPct;
      total += weight;
      sum += offset + weight * forAir;
      sumOfSquares += offsetSquared + 2 * offset * forAir + weight * forAir ** 2;
    }
    const meanPct = sum / total;
    return { meanPct, spreadPct: Math.sqrt(Math.abs(sumOfSquares / total - meanPct ** 2)) };
  };
}
