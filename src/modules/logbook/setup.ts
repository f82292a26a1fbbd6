import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { type Carb, carbSchema, type Fuel, fuelSchema } from '../jetting/carb';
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

/** A setup is also a `Jetting`. */
export const setupSchema = z.object({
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
});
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
