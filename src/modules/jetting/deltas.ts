import { changePct, roundTo, sequence } from '../../utils/numbers';
import type { Jetting } from './carb';
import { richness } from './richness';

export const DELTA_THROTTLES_PCT = [10, 25, 50, 75, 100] as const;

/** Where a build is checked against its target and the lean limits. */
export const CHECKED_THROTTLES_PCT: readonly number[] = sequence({ min: 0, max: 100 }, 5);

/** A difference within this many % either way counts as none. */
export const NEUTRAL_PCT = 2;

/** From here on, a difference is shown as more than `NEUTRAL_PCT`. */
export const NEUTRAL_EDGE_PCT = NEUTRAL_PCT + 0.05;

export type Mixture = 'lean' | 'neutral' | 'rich';

export interface Delta {
  throttlePct: number;
  /** Positive is richer than the reference. */
  pct: number;
}

export function deltaPct(jetting: Jetting, reference: Jetting, throttlePct: number): number {
  return changePct(richness(jetting, throttlePct), richness(reference, throttlePct));
}

export function deltas(jetting: Jetting, reference: Jetting): Delta[] {
  return DELTA_THROTTLES_PCT.map((throttlePct) => ({
    throttlePct,
    pct: deltaPct(jetting, reference, throttlePct),
  }));
}

/** Judged on the figure as it is shown, so that ±2.0 is always neutral. */
export function mixtureOf(pct: number): Mixture {
  const shown = roundTo(pct, 1);
  if (Math.abs(shown) <= NEUTRAL_PCT) return 'neutral';
  return shown > 0 ? 'rich' : 'lean';
}
