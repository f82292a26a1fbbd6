import { clamp, type Range } from '../../utils/numbers';

export const BANDS = ['idle', 'needle', 'main'] as const;
export type Band = (typeof BANDS)[number];

export function byBand<T>(valueOf: (band: Band) => T): Record<Band, T> {
  return { idle: valueOf('idle'), needle: valueOf('needle'), main: valueOf('main') };
}

/** The throttle openings, in %, that each circuit governs. */
export const BAND_SPANS: Record<Band, Range> = {
  idle: { min: 0, max: 20 },
  needle: { min: 20, max: 75 },
  main: { min: 75, max: 100 },
};

/** The opening at which each band is read. */
export const BAND_PROBES_PCT: Record<Band, number> = { idle: 10, needle: 50, main: 100 };

const OVERLAP_PCT = 10;

function shareBeyond(borderPct: number, throttlePct: number): number {
  return clamp((throttlePct - borderPct) / OVERLAP_PCT + 0.5, { min: 0, max: 1 });
}

/** Each band's share of the mixture. Neighbours blend linearly across their border. */
export function bandWeights(throttlePct: number): Record<Band, number> {
  const idle = 1 - shareBeyond(BAND_SPANS.idle.max, throttlePct);
  const main = shareBeyond(BAND_SPANS.main.min, throttlePct);
  return { idle, needle: 1 - idle - main, main };
}
