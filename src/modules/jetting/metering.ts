import { diameterAtMm, lengthMmOf, type Needle, NEEDLE_LENGTHS_MM } from './needle';
import { type AtomiserSeries, boreMm, seriesOf } from './parts';

/** Estimates, resting on the measurements of EJAIS/jettingcalc. */
const CLOSED_DEPTH_MM = 43;
const EXTRA_LENGTH_MM: Record<AtomiserSeries, number> = { DP: 0, DQ: 2 };

/** How much higher a needle hangs than a five-groove one, by its number of grooves. */
const RAISE_MM: Record<number, number> = { 3: 2, 4: 0.5 };

/** The slide opens the whole 30 mm bore. */
const TRAVEL_MM_PER_PCT = 0.3;

/** How far from its tip the needle passes the top of the atomiser. */
export function meteringDepthMm(
  needle: Needle,
  series: AtomiserSeries,
  throttlePct: number,
): number {
  const shorterByMm = NEEDLE_LENGTHS_MM.K - lengthMmOf(needle);
  const raiseMm = (RAISE_MM[needle.grooves] ?? 0) + shorterByMm;
  return CLOSED_DEPTH_MM + EXTRA_LENGTH_MM[series] - raiseMm - TRAVEL_MM_PER_PCT * throttlePct;
}

/** The needle's diameter where it meters, squared. */
export function needleMm2(needle: Needle, series: AtomiserSeries, throttlePct: number): number {
  return diameterAtMm(needle, meteringDepthMm(needle, series, throttlePct)) ** 2;
}

/** Keeps the curve of a stored carburettor finite if its needle is too thick for its atomiser. */
const LEAST_RING_MM2 = 0.01;

/** The gap around the needle, as bore² − diameter². */
export function ringMm2(
  needle: Needle,
  atomiser: string,
  throttlePct: number,
  series: AtomiserSeries = seriesOf(atomiser),
): number {
  return Math.max(boreMm(atomiser) ** 2 - needleMm2(needle, series, throttlePct), LEAST_RING_MM2);
}

/** The gap at full throttle, with the needle hung this much higher. */
export function liftedRingMm2(needle: Needle, atomiser: string, liftMm: number): number {
  return ringMm2(needle, atomiser, 100 + liftMm / TRAVEL_MM_PER_PCT);
}

/** A jet's number is its bore in 1/100 mm; this is that bore squared. */
export function jetMm2(size: number): number {
  return (size / 100) ** 2;
}

/** The one opening that flows as much as these two in a row. */
export function inSeries(a: number, b: number): number {
  return (a * b) / Math.sqrt(a * a + b * b);
}
