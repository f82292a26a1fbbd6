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

const EDGE = Math.exp(NEUTRAL_PCT);
const TRUE_RATE = 1 - SLIP_RATE;
const BY_SLIP = SLIP_RATE / 3;

/** Logistic curves of a run's error in %. They take its exponential, which the grid gets cheaply. */
const LIKELIHOODS: Record<Verdict, (expError: number) => number> = {
  lean: (x) => BY_SLIP + TRUE_RATE / (1 + EDGE * x),
  rich: (x) => BY_SLIP + TRUE_RATE / (1 + EDGE / x),
  good: (x) => BY_SLIP + TRUE_RATE * (1 - 1 / (1 + EDGE * x) - 1 / (1 + EDGE / x)),
};

/** How likely this verdict is of a run that was `errorPct` richer than the engine's best. */
export function likelihood(verdict: Verdict, errorPct: number): number {
  return LIKELIHOODS[verdict](Math.exp(errorPct));
}

function bell(value: number, spread: number): number {
  return Math.exp(-((value / spread) ** 2) / 2);
}

/** Weighs the runs once. The function returned gives the estimate for any air at little cost. */
export function estimateFrom(evidence: readonly Evidence[]): (airPct: number) => Estimate {
  const bySlope = SLOPES.map((slope) => {
    const runs = evidence.map(({ verdict, mixturePct, airPct }) => ({
      likelihoodAt: LIKELIHOODS[verdict],
      expMixture: Math.exp(mixturePct - slope * airPct),
    }));
    const sums = { slope, weight: 0, offset: 0, offsetSquared: 0 };
    for (const offset of OFFSETS_PCT) {
      const expOffset = Math.exp(offset);
      let weight = bell(offset, OFFSET_SPREAD_PCT) * bell(slope, SLOPE_SPREAD);
      for (let i = 0, run = runs[0]; run; run = runs[++i]) {
        weight *= run.likelihoodAt(run.expMixture / expOffset);
      }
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
