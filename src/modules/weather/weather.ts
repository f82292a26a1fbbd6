import { z } from 'zod';
import { timestampSchema } from '../../utils/schema';
import { airDensity, densityAltitudeM } from './air';

/** The four measured values. */
export const conditionsSchema = z.object({
  tempC: z.number().min(-20).max(50),
  humidityPct: z.number().min(0).max(100),
  pressureHpa: z.number().min(700).max(1100),
  altitudeM: z.number().min(-100).max(4000),
});
export type Conditions = z.infer<typeof conditionsSchema>;

/** In kg/m³. Spans all that valid conditions can give. */
export const airDensitySchema = z.number().min(0.7).max(1.52);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number().min(0),
  elevationM: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

/** Where a set of conditions came from. */
const originSchema = z.object({
  source: z.enum(['manual', 'station', 'model', 'forecast']),
  fetchedAt: timestampSchema.nullable(),
  /** When it was measured, or the hour that a forecast is for. */
  observedAt: timestampSchema.nullable(),
  station: stationSchema.nullable(),
});
export type Origin = z.infer<typeof originSchema>;

export const weatherSchema = z.object({
  ...conditionsSchema.shape,
  ...originSchema.shape,
  airDensity: airDensitySchema,
  densityAltitudeM: z.number(),
});
export type Weather = z.infer<typeof weatherSchema>;

const TYPED_IN: Origin = { source: 'manual', fetchedAt: null, observedAt: null, station: null };

export function createWeather(conditions: Conditions, origin: Origin = TYPED_IN): Weather {
  const { tempC, humidityPct, pressureHpa, altitudeM } = conditions;
  const { source, fetchedAt, observedAt, station } = origin;
  const density = airDensity(conditions);
  return {
    tempC,
    humidityPct,
    pressureHpa,
    altitudeM,
    source,
    fetchedAt,
    observedAt,
    station,
    airDensity: density,
    densityAltitudeM: densityAltitudeM(density),
  };
}
