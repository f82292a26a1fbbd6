import { clamp } from '../../../utils/numbers';
import { type Band, BANDS, bandWeights } from '../bands';
import type { Jetting } from '../carb';
import { CHECKED_THROTTLES_PCT, NEUTRAL_PCT } from '../deltas';
import type { Parts } from '../parts';
import { airAndFuelFactor, richness } from '../richness';
import { type Wish, WISH_RANGES_PCT } from './wish';

export interface AdviceRequest {
  /** The setup or run that the user is talking about, in its own air. */
  reference: Jetting;
  /** The air that the build will run in. */
  airDensity: number;
  parts: Parts;
  wishPct?: Partial<Wish>;
}

/** The search works in shares of the target, where 1 is exactly on it. */
export const TOLERANCE = NEUTRAL_PCT / 100 + 1e-12;

export interface Target {
  wish: Wish;
  /** The share of the target that one unit of a band's flow supplies at this opening. */
  sharePerFlow(band: Band, throttlePct: number): number;
  /** Whether a band with this share at its probe has gone at least half of the way wished for. */
  grants(band: Band, share: number): boolean;
}

/** How one circuit of a build meets the target. */
export interface Fit {
  work: number;
  /** The furthest that it strays from the target, either way, as a share. */
  error: number;
  /** Its share of the target at its band's probe. */
  share: number;
}

export function createTarget({ reference, airDensity, wishPct = {} }: AdviceRequest): Target {
  const allowed = (band: Band): number => clamp(wishPct[band] ?? 0, WISH_RANGES_PCT[band]);
  const wish = { idle: allowed('idle'), needle: allowed('needle'), main: allowed('main') };
  const factor = airAndFuelFactor({ fuel: reference.fuel, airDensity });

  return {
    wish,
    sharePerFlow(band, throttlePct) {
      const weights = bandWeights(throttlePct);
      const blendedPct = BANDS.reduce((sum, each) => sum + weights[each] * wish[each], 0);
      return (weights[band] * factor) / (richness(reference, throttlePct) * (1 + blendedPct / 100));
    },
    grants(band, share) {
      const wished = wish[band] / 100;
      return wished !== 0 && (share * (1 + wished) - 1) / wished >= 0.5;
    },
  };
}

/** The checked openings at which this band is the only one at work. */
export function ownThrottlesPct(band: Band): number[] {
  return CHECKED_THROTTLES_PCT.filter((throttlePct) => bandWeights(throttlePct)[band] === 1);
}
