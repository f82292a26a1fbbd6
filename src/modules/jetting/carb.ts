import { omit } from 'es-toolkit';
import { z } from 'zod';
import type { Range } from '../../utils/numbers';
import type { Band } from './bands';
import { findNeedle, type Needle, needleFields, needleSchema } from './needle';
import {
  AIR_SCREW_STEP,
  ATOMISERS,
  boreMm,
  IDLE_DIFFUSERS,
  IDLE_JET_RANGE,
  MAIN_JET_RANGE,
  SCREW_RANGE,
  SLIDES,
} from './parts';

function within({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const carbFields = {
  mainJet: within(MAIN_JET_RANGE).int(),
  idleJet: within(IDLE_JET_RANGE).int(),
  idleDiffuser: z.enum(IDLE_DIFFUSERS).nullable(),
  needle: z.string(),
  /** A needle that the catalogue lacks travels with the carburettor, so a record stands alone. */
  ownNeedle: needleSchema.optional(),
  /** Counted from the top; 1 is leanest. */
  clipPos: z.number().min(1).max(5).int(),
  /** A washer under the clip: half a groove richer. */
  clipShim: z.boolean(),
  atomiser: z.enum(ATOMISERS),
  airScrewTurns: within(SCREW_RANGE).multipleOf(AIR_SCREW_STEP),
  slideCutaway: z.enum(SLIDES).nullable(),
  // The rest is recorded, not simulated.
  floatLevelMm: z.number().min(0).max(30).nullable(),
  highScrewTurns: within(SCREW_RANGE).nullable(),
  lowScrewTurns: within(SCREW_RANGE).nullable(),
};
export type Carb = z.infer<z.ZodObject<typeof carbFields>>;

export const fuelSchema = z.object({
  /** kg/L */
  fuelDensity: z.number().min(0.68).max(0.8),
  /** Of the petrol's volume: 4 % is 25:1. */
  oilMixPct: z.number().min(0).max(10),
});
export type Fuel = z.infer<typeof fuelSchema>;

/** All that decides a richness curve. */
export interface Jetting {
  carb: Carb;
  fuel: Fuel;
  /** kg/m³ */
  airDensity: number;
}

/** The default KZ setting of Alessandro421/kz_carbweather. The index is relative to it. */
export const STANDARD_CARB: Carb = {
  mainJet: 180,
  idleJet: 60,
  idleDiffuser: 'B48',
  needle: 'K98',
  clipPos: 3,
  clipShim: false,
  atomiser: 'DP268',
  airScrewTurns: 1.5,
  slideCutaway: '50',
  floatLevelMm: null,
  highScrewTurns: null,
  lowScrewTurns: null,
};

export const STANDARD_FUEL: Fuel = { fuelDensity: 0.74, oilMixPct: 4 };

/** The settings that make up each band's circuit. */
export const SETTINGS_OF_BAND = {
  idle: ['airScrewTurns', 'idleJet', 'idleDiffuser', 'slideCutaway'],
  needle: ['needle', 'clipPos', 'clipShim', 'atomiser'],
  main: ['mainJet'],
} as const satisfies Record<Band, (keyof Carb)[]>;

export type FittedNeedle = Pick<Carb, 'needle' | 'ownNeedle'>;

function findFitted({ needle, ownNeedle }: FittedNeedle): Needle | undefined {
  return findNeedle(needle, ownNeedle && [ownNeedle]);
}

/** A stored needle that the catalogue no longer lists counts as the standard one. */
export function needleOf(carb: FittedNeedle): Needle {
  return findFitted(carb) ?? needleOf(STANDARD_CARB);
}

/** The one way to change a needle, which keeps `ownNeedle` in step with the name. */
export function withNeedle<T extends FittedNeedle>(carb: T, needle: Needle): T {
  const fitted = { ...carb, needle: needle.name };
  if (findNeedle(needle.name)) delete fitted.ownNeedle;
  else fitted.ownNeedle = omit(needle, ['disputed']);
  return fitted;
}

export function fitsAtomiser(needle: Needle, atomiser: string): boolean {
  return needle.shankMm < boreMm(atomiser);
}

export function canBeAssembled(carb: FittedNeedle & Pick<Carb, 'clipPos' | 'atomiser'>): boolean {
  const needle = findFitted(carb);
  return (
    needle !== undefined && carb.clipPos <= needle.grooves && fitsAtomiser(needle, carb.atomiser)
  );
}

/** For stored records, which must stay readable after a table of parts is corrected. */
export const carbShapeSchema = z.object({
  ...carbFields,
  idleDiffuser: z
    .string()
    .regex(/^(B|CD)[1-9]\d{0,2}$/)
    .nullable(),
  needle: needleFields.name,
  ownNeedle: z.object(needleFields).optional(),
  atomiser: z.string().regex(/^[A-Z]{2}[1-9]\d{2}$/),
  slideCutaway: z
    .string()
    .regex(/^\d{2}$/)
    .nullable(),
}) satisfies z.ZodType<Carb>;

/** A carburettor being entered. A new setup has no main jet until the user chooses one. */
export type CarbDraft = Omit<Carb, 'mainJet'> & { mainJet: number | null };

/** The draft as a carburettor, once it has a main jet and its parts go together. */
export function assembled({ mainJet, ...parts }: CarbDraft): Carb | null {
  return mainJet !== null && canBeAssembled(parts) ? { ...parts, mainJet } : null;
}
