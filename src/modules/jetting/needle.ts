import { z } from 'zod';
import catalogue from './needles.json';

/** The ranges are wider than any K needle's, and narrow enough to catch a slipped decimal. */
export const needleFields = {
  name: z.string().min(1).max(16),
  shankMm: z.number().min(2).max(2.75),
  tipMm: z.number().min(0.3).max(2.5),
  taperLengthMm: z.number().min(20).max(55),
  /** Where a second taper begins, on needles that have one. */
  breakDiameterMm: z.number().min(0.3).max(2.75).nullable(),
  breakFromTipMm: z.number().min(1).max(55).nullable(),
  parallelTipMm: z.number().min(0).max(30).nullable(),
  grooves: z.number().int().min(3).max(5),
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

export interface ProfilePoint {
  fromTipMm: number;
  diameterMm: number;
}

/** The corners of the needle's outline, from the tip up. */
export function profileOf(needle: Needle): ProfilePoint[] {
  const { breakFromTipMm, breakDiameterMm } = needle;
  const tip = { fromTipMm: needle.parallelTipMm ?? 0, diameterMm: needle.tipMm };
  const shank = { fromTipMm: needle.taperLengthMm, diameterMm: needle.shankMm };
  return breakFromTipMm === null || breakDiameterMm === null
    ? [tip, shank]
    : [tip, { fromTipMm: breakFromTipMm, diameterMm: breakDiameterMm }, shank];
}

/** Straight lines between the corners of the profile, and constant beyond both ends. */
export function diameterAtMm(needle: Needle, fromTipMm: number): number {
  const profile = profileOf(needle);
  const index = profile.findIndex((point) => point.fromTipMm > fromTipMm);
  const above = profile[index];
  const below = profile[index - 1];
  if (!above) return needle.shankMm;
  if (!below) return needle.tipMm;
  const share = (fromTipMm - below.fromTipMm) / (above.fromTipMm - below.fromTipMm);
  return below.diameterMm + share * (above.diameterMm - below.diameterMm);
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
