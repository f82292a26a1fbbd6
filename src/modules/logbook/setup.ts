import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import { idSchema } from '../../utils/schema';
import { carbShapeSchema, fuelSchema, type Jetting } from '../jetting/carb';
import { airSchema } from '../weather/airValue';
import type { EngineModel } from './engine';
import { clashOfSchema, nameSchema, versionedSchema } from './record';
import { lapTimeSchema, speedSchema, type TrackDraft } from './track';

/** How many line colours the graph has, and so how many lines it shows beside the reference. */
export const LINE_COLOR_COUNT = 8;

export const setupSchema = versionedSchema.extend({
  clashOf: clashOfSchema,
  name: nameSchema,
  engineId: idSchema,
  trackId: idSchema.nullable(),
  fuel: fuelSchema,
  carb: carbShapeSchema,
  air: airSchema,
  lapTimeS: lapTimeSchema.nullable(),
  maxSpeedKmh: speedSchema.nullable(),
  // These two belong to the graph. Changing them makes no new version of the setup.
  visible: z.boolean(),
  lineColor: z
    .number()
    .int()
    .min(0)
    .max(LINE_COLOR_COUNT - 1),
});
export type Setup = z.infer<typeof setupSchema>;

/** An engine of the log, or one that saving creates. */
export type EngineChoice = { id: string } | (EngineModel & { name?: string });

/** What an editor hands in to be saved. */
export interface SetupDraft extends Pick<
  Setup,
  'name' | 'fuel' | 'carb' | 'air' | 'lapTimeS' | 'maxSpeedKmh'
> {
  engine: EngineChoice;
  track: TrackDraft | null;
}

/** Of a setup, a draft or a run with air. The same record always gives the same object. */
export const jettingOf = weakMapMemoize(
  ({ carb, fuel, air }: Pick<Setup, 'carb' | 'fuel' | 'air'>): Jetting => ({
    carb,
    fuel,
    airDensity: air.density,
  }),
);
