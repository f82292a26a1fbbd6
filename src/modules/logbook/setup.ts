import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { shorten } from '../../utils/text';
import { type Carb, carbSchema, type Fuel, fuelSchema, type Jetting } from '../jetting/carb';
import { airDensitySchema, type Weather, weatherSchema } from '../weather/weather';
import type { Track } from './track';

export const MAX_NAME_LENGTH = 40;

/** How many line colours the graph has. */
export const LINE_COLOR_COUNT = 8;

export const engineSchema = z.object({
  engineBrand: z.string().min(1).max(MAX_NAME_LENGTH),
  engineModel: z.string().min(1).max(MAX_NAME_LENGTH),
});
export type Engine = z.infer<typeof engineSchema>;

export function engineName({ engineBrand, engineModel }: Engine): string {
  return `${engineBrand} ${engineModel}`;
}

/** The name that a new setup starts with. */
export function nameAfterEngine(engine: Engine): string {
  return shorten(engineName(engine).trim(), MAX_NAME_LENGTH);
}

/** A setup is also a `Jetting`. */
export const setupSchema = z
  .object({
    id: idSchema,
    name: z.string().min(1).max(MAX_NAME_LENGTH),
    ...engineSchema.shape,
    fuel: fuelSchema,
    carb: carbSchema,
    /** Its weather's, kept here too so that the setup outlives a damaged weather record. */
    airDensity: airDensitySchema,
    weatherId: idSchema,
    trackId: idSchema.nullable(),
    visible: z.boolean(),
    lineColor: z
      .number()
      .int()
      .min(0)
      .max(LINE_COLOR_COUNT - 1),
    createdAt: timestampSchema,
    /** Moves on a saved change only: not with visibility, the reference mark or notes. */
    updatedAt: timestampSchema,
  })
  // A setup owns its weather and track. They bear its id, so no two setups can share one.
  .refine(({ id, weatherId, trackId }) => weatherId === id && (trackId ?? id) === id);
export type Setup = z.infer<typeof setupSchema>;

export const weatherRecordSchema = weatherSchema.extend({
  id: idSchema,
  updatedAt: timestampSchema,
});
export type WeatherRecord = z.infer<typeof weatherRecordSchema>;

/** What an editor hands in to be saved. */
export interface SetupDraft extends Engine {
  name: string;
  fuel: Fuel;
  carb: Carb;
  /** Only the density, where the weather record could not be read. */
  weather: Weather | Pick<Weather, 'airDensity'>;
  track: Track | null;
}

export function fullWeatherOf({ weather }: Pick<SetupDraft, 'weather'>): Weather | null {
  return 'source' in weather ? weather : null;
}

export function jettingOf({ carb, fuel, weather }: SetupDraft): Jetting {
  return { carb, fuel, airDensity: weather.airDensity };
}
