import { type Range, withoutNoise } from '../../../utils/numbers';
import { type Band, BANDS, bandWeights } from '../bands';
import { DELTA_THROTTLES_PCT } from '../deltas';
import type { Floor } from '../target';

/** How much richer the user wants each band, in %. Negative is leaner. */
export type Wish = Record<Band, number>;

export const NO_WISH: Wish = { idle: 0, needle: 0, main: 0 };

export const WISH_STEP_PCT = 2;

/** Leaner goes in small steps, and smallest at full throttle, where an engine seizes. */
export const WISH_RANGES_PCT: Record<Band, Range> = {
  idle: { min: -4, max: 8 },
  needle: { min: -4, max: 8 },
  main: { min: -2, max: 8 },
};

export function wishedBands(wish: Wish): Band[] {
  return BANDS.filter((band) => wish[band] !== 0);
}

/** Whether a change in a band goes at least half of the way that was wished for. */
export function grants(wishedPct: number, changePct: number): boolean {
  return wishedPct !== 0 && withoutNoise(changePct / wishedPct) >= 0.5;
}

/** No band pays for another's being richer: it goes leaner only if that was wished too. */
export function mayGoLeaner(band: Band, wish: Wish): boolean {
  return wish[band] < 0 || BANDS.every((each) => wish[each] <= 0);
}

/** The openings shown on a card that must stay at least as rich as they are. */
export function floorsFor(wish: Wish): Floor[] {
  return DELTA_THROTTLES_PCT.filter((throttlePct) =>
    BANDS.every((band) => bandWeights(throttlePct)[band] === 0 || !mayGoLeaner(band, wish)),
  ).map((throttlePct) => ({ throttlePct, pct: 0 }));
}
