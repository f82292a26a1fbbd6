import type { Range } from '../../../utils/numbers';
import { type Band, BANDS } from '../bands';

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
