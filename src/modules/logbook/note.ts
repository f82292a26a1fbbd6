import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { carbSchema, fuelSchema } from '../jetting/carb';
import { airDensitySchema, conditionsSchema, createWeather } from '../weather/weather';
import { engineSchema, fullWeatherOf, jettingOf, type SetupDraft } from './setup';
import { lapTimeSchema } from './track';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_SESSION_LENGTH = 40;

export const RATINGS = [1, 2, 3, 4, 5];

export const VERDICTS = ['lean', 'good', 'rich'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const SURFACES = ['dry', 'wet'] as const;

const verdictSchema = z.enum(VERDICTS).nullable();

/** What the kart ran with, copied so that editing the setup never rewrites history. Also a `Jetting`. */
const runSchema = z.object({
  ...engineSchema.shape,
  carb: carbSchema,
  fuel: fuelSchema,
  airDensity: airDensitySchema,
  conditions: conditionsSchema.nullable(),
  trackName: z.string().nullable(),
});
export type Run = z.infer<typeof runSchema>;

export const noteSchema = z.object({
  id: idSchema,
  setupId: idSchema,
  text: z.string().max(MAX_NOTE_LENGTH),
  session: z.string().max(MAX_SESSION_LENGTH),
  rating: z.number().int().min(1).max(5).nullable(),
  run: runSchema,
  feel: z.object({ idle: verdictSchema, needle: verdictSchema, main: verdictSchema }),
  plug: verdictSchema,
  piston: verdictSchema,
  surface: z.enum(SURFACES).nullable(),
  bestLapS: lapTimeSchema.nullable(),
  // These ranges catch typing slips. They are no limits of any engine.
  peakExhaustC: z.number().min(100).max(1000).nullable(),
  peakWaterC: z.number().min(0).max(130).nullable(),
  peakRpm: z.number().min(1000).max(25000).nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Note = z.infer<typeof noteSchema>;

export type NoteDraft = Omit<Note, 'id' | 'createdAt' | 'updatedAt'>;

export function runOf(draft: SetupDraft): Run {
  const { engineBrand, engineModel, track } = draft;
  return {
    engineBrand,
    engineModel,
    ...jettingOf(draft),
    conditions: fullWeatherOf(draft),
    trackName: track?.name ?? null,
  };
}

/** The setup as it was on this run. */
export function asOnRun(draft: SetupDraft, run: Run): SetupDraft {
  const { engineBrand, engineModel, carb, fuel, airDensity, conditions } = run;
  const runWeather = conditions ? createWeather(conditions) : { airDensity };
  const weather = airDensity === draft.weather.airDensity ? draft.weather : runWeather;
  return { ...draft, engineBrand, engineModel, carb, fuel, weather };
}
