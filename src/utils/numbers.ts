export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Rounds half away from zero, and never returns −0. */
export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * factor)) / factor + 0;
}

/** From `min` to `max`, both included. */
export function sequence({ min, max }: Range, step = 1): number[] {
  return Array.from({ length: Math.floor((max - min) / step) + 1 }, (_, i) => min + i * step);
}

/** How much larger `value` is than `base`, in %. */
export function changePct(value: number, base: number): number {
  return (value / base - 1) * 100;
}

export function interpolate(from: number, to: number, share: number): number {
  return from + share * (to - from);
}

/** Drops floating-point noise, so that values which are equal on paper compare as equal. */
export function withoutNoise(value: number): number {
  return Math.round(value * 1e11) / 1e11;
}
