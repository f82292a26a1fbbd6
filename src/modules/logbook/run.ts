import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { carbShapeSchema, fuelSchema } from '../jetting/carb';
import type { Verdict } from '../jetting/learning/evidence';
import { type Air, airSchema } from '../weather/airValue';
import { clashOfSchema, type FieldsOf, versionedSchema } from './record';
import { lapTimeSchema, speedSchema } from './track';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_SESSION_LENGTH = 40;

export const RATINGS = [1, 2, 3, 4, 5];

/** Leanest first. */
export const VERDICTS = ['lean', 'good', 'rich'] as const satisfies Verdict[];
export type { Verdict };

export const DETONATIONS = ['none', 'light', 'heavy'] as const;

export const SURFACES = ['dry', 'wet'] as const;
export type Surface = (typeof SURFACES)[number];

export const SESSION_KINDS = ['practice', 'warmUp', 'qualifying', 'heat', 'final'] as const;

const verdictSchema = z.enum(VERDICTS).nullable();

const sessionSchema = z.object({
  /** With its number, it is worded in the user's language. */
  kind: z.enum(SESSION_KINDS).nullable(),
  number: z.number().int().min(1).max(99).nullable(),
  /** The user's own words, or blank. */
  label: z.string().max(MAX_SESSION_LENGTH),
});
export type Session = z.infer<typeof sessionSchema>;

// These ranges catch typing slips. They are no limits of any engine.
const peaks = {
  peakRpm: z.number().min(1000).max(25000).nullable(),
  topSpeedKmh: speedSchema.nullable(),
  peakExhaustC: z.number().min(100).max(1000).nullable(),
  peakWaterC: z.number().min(0).max(130).nullable(),
};

/** One time out on track: the specification's note. */
export const runSchema = versionedSchema.extend({
  clashOf: clashOfSchema,
  engineId: idSchema,
  /** It outlasts the setup's deletion, so that Undo or a restore joins the two again. */
  setupId: idSchema.nullable(),
  trackId: idSchema.nullable(),
  ranAt: timestampSchema,
  // Copies, so that editing the setup never rewrites history.
  carb: carbShapeSchema,
  fuel: fuelSchema,
  air: airSchema.nullable(),
  /** The air may be its setup's, from another day. Nothing is learnt from it until it is confirmed. */
  isAirAssumed: z.boolean(),
  surface: z.enum(SURFACES).nullable(),
  session: sessionSchema,
  text: z.string().max(MAX_NOTE_LENGTH),
  rating: z.number().int().min(1).max(5).nullable(),
  feel: z.object({ idle: verdictSchema, needle: verdictSchema, main: verdictSchema }),
  plug: verdictSchema,
  piston: verdictSchema,
  detonation: z.enum(DETONATIONS).nullable(),
  bestLapS: lapTimeSchema.nullable(),
  lapCount: z.number().int().min(1).max(2000).nullable(),
  minutes: z.number().min(0.1).max(1500).nullable(),
  ...peaks,
  /** What was imported from a logger. `startedAt` is on its clock, as `2026-06-05T10:30`. */
  logged: z
    .object({
      startedAt: z.string().max(16).nullable(),
      laps: z.array(z.object({ timeS: lapTimeSchema, ...peaks })),
    })
    .nullable(),
  isLeftOut: z.boolean(),
});
export type Run = z.infer<typeof runSchema>;

export type RunDraft = Omit<FieldsOf<Run>, 'clashOf'>;

/** A run with nothing noted on it. */
export const BLANK_RUN: Omit<RunDraft, 'engineId' | 'ranAt' | 'carb' | 'fuel'> = {
  setupId: null,
  trackId: null,
  air: null,
  isAirAssumed: false,
  surface: null,
  session: { kind: null, number: null, label: '' },
  text: '',
  rating: null,
  feel: { idle: null, needle: null, main: null },
  plug: null,
  piston: null,
  detonation: null,
  bestLapS: null,
  lapCount: null,
  minutes: null,
  peakRpm: null,
  topSpeedKmh: null,
  peakExhaustC: null,
  peakWaterC: null,
  logged: null,
  isLeftOut: false,
};

export type RunInKnownAir = Run & { air: Air };

export function hasKnownAir(run: Run): run is RunInKnownAir {
  return run.air !== null && !run.isAirAssumed;
}
