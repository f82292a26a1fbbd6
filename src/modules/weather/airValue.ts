import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { airDensity, type Conditions } from './air';
import { placeSchema, UNKNOWN_PLACE } from './place';

export const conditionsSchema = z.object({
  tempC: z.number().min(-20).max(50),
  humidityPct: z.number().min(0).max(100),
  pressureHpa: z.number().min(700).max(1100),
});

/** In kg/m³. Spans all that valid conditions can give. */
export const airDensitySchema = z.number().min(0.7).max(1.52);

const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number().min(0),
  elevationM: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

/** The air at one place and time. Setups, runs and "air now" each hold one. */
export const airSchema = z.object({
  density: airDensitySchema,
  /** At the altitude of `place`. `null` where only the density is known, as from a gauge. */
  conditions: conditionsSchema.nullable(),
  source: z.enum(['manual', 'gauge', 'station', 'model', 'forecast']),
  /** When it was measured or typed, or the hour that a forecast is for. */
  readAt: timestampSchema.nullable(),
  fetchedAt: timestampSchema.nullable(),
  station: stationSchema.nullable(),
  /** Where it was fetched or typed for, which is never the station's position. */
  place: placeSchema,
  /** The track that was chosen then. */
  trackId: idSchema.nullable(),
  /**
   * The pressure as its source gave it, and for which altitude. Every move starts from this, so
   * moves never add up. `null` for one measured at the kart, which no altitude changes.
   */
  reported: z
    .object({ pressureHpa: z.number(), atM: z.union([z.number(), z.literal('seaLevel')]) })
    .nullable(),
});
export type Air = z.infer<typeof airSchema>;

export type AirOrigin = Omit<Air, 'density' | 'conditions'>;

const TYPED_IN: AirOrigin = {
  source: 'manual',
  readAt: null,
  fetchedAt: null,
  station: null,
  place: UNKNOWN_PLACE,
  trackId: null,
  reported: null,
};

export function airOfConditions(
  { tempC, humidityPct, pressureHpa }: Conditions,
  origin: Partial<AirOrigin> = {},
): Air {
  const conditions = { tempC, humidityPct, pressureHpa };
  return { ...TYPED_IN, ...origin, conditions, density: airDensity(conditions) };
}

export function airOfDensity(density: number, origin: Partial<AirOrigin> = {}): Air {
  return { ...TYPED_IN, source: 'gauge', ...origin, conditions: null, density };
}
