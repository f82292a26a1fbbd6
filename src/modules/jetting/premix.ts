/** Less oil than this draws a caution. */
export const SCANT_OIL_PCT = 2;

/** The oil to add. The percentage is of the petrol's volume, not of the mixture's. */
export function oilMl(petrolL: number, oilMixPct: number): number {
  return petrolL * 1000 * (oilMixPct / 100);
}
