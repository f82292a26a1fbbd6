import { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import { interpolate } from '../../utils/numbers';
import catalogue from './needles.json';

export const MAX_NEEDLE_NAME_LENGTH = 12;

/** The overall lengths of Dell'Orto's two families of needles. */
export const NEEDLE_LENGTHS_MM = { K: 73.5, U: 68 };

/** The ranges are wider than any K needle's, and narrow enough to catch a slipped decimal. */
export const needleFields = {
  name: z.string().min(1).max(MAX_NEEDLE_NAME_LENGTH),
  shankMm: z.number().min(2).max(2.75),
  tipMm: z.number().min(0.3).max(2.5),
  taperLengthMm: z.number().min(20).max(55),
  /** Where a second taper begins, on needles that have one. */
  breakDiameterMm: z.number().min(0.3).max(2.75).nullable(),
  breakFromTipMm: z.number().min(1).max(55).nullable(),
  parallelTipMm: z.number().min(0).max(30).nullable(),
  grooves: z.number().int().min(3).max(5),
  /** Overall. Without it, the needle is as long as a K. */
  lengthMm: z.number().min(60).max(80).nullish(),
};

export type Needle = z.infer<z.ZodObject<typeof needleFields>> & {
  /** The two sources of the catalogue differ on one of its dimensions. */
  disputed?: boolean;
};

/** Dell'Orto's dimensions, as tabulated by EJAIS/jettingcalc and Alessandro421/kz_carbweather. */
export const CATALOGUE_NEEDLES: readonly Needle[] = catalogue;

const CATALOGUE_BY_NAME = new Map(CATALOGUE_NEEDLES.map((needle) => [needle.name, needle]));

export function findNeedle(name: string, ownNeedles: readonly Needle[] = []): Needle | undefined {
  return CATALOGUE_BY_NAME.get(name) ?? ownNeedles.find((needle) => needle.name === name);
}

/** Straight from the tip to the break and on to the shank, and constant beyond both ends. */
export function diameterAtMm(needle: Needle, fromTipMm: number): number {
  const { tipMm, shankMm, taperLengthMm: endMm } = needle;
  const startMm = needle.parallelTipMm ?? 0;
  if (fromTipMm <= startMm) return tipMm;
  if (fromTipMm >= endMm) return shankMm;

  const breakMm = needle.breakFromTipMm ?? startMm;
  const breakDiameterMm = needle.breakDiameterMm ?? tipMm;
  return fromTipMm < breakMm
    ? interpolate(tipMm, breakDiameterMm, (fromTipMm - startMm) / (breakMm - startMm))
    : interpolate(breakDiameterMm, shankMm, (fromTipMm - breakMm) / (endMm - breakMm));
}

export function lengthMmOf(needle: Needle): number {
  return needle.lengthMm ?? NEEDLE_LENGTHS_MM.K;
}

const PROFILE = keysOf(needleFields).filter((field) => field !== 'name' && field !== 'lengthMm');

export function hasSameShape(a: Needle, b: Needle): boolean {
  return lengthMmOf(a) === lengthMmOf(b) && PROFILE.every((field) => a[field] === b[field]);
}

export function taperCount(needle: Needle): number {
  return needle.breakFromTipMm === null ? 1 : 2;
}

export type NeedleFault =
  'tipTooThick' | 'breakIncomplete' | 'breakDiameter' | 'breakPosition' | 'parallelTipTooLong';

/** Why no needle can have these dimensions: it must widen steadily from tip to shank. */
export function needleFaults(needle: Needle): NeedleFault[] {
  const { shankMm, tipMm, taperLengthMm, breakDiameterMm, breakFromTipMm } = needle;
  const checks: [NeedleFault, boolean][] = [
    ['tipTooThick', tipMm >= shankMm],
    ['breakIncomplete', (breakDiameterMm === null) !== (breakFromTipMm === null)],
    [
      'breakDiameter',
      breakDiameterMm !== null && (breakDiameterMm <= tipMm || breakDiameterMm >= shankMm),
    ],
    ['breakPosition', breakFromTipMm !== null && breakFromTipMm >= taperLengthMm],
    ['parallelTipTooLong', (needle.parallelTipMm ?? 0) >= (breakFromTipMm ?? taperLengthMm)],
  ];
  return checks.filter(([, isFaulty]) => isFaulty).map(([fault]) => fault);
}

export const needleSchema = z
  .object(needleFields)
  .refine((needle) => needleFaults(needle).length === 0);
