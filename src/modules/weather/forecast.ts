import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { coordinatesSchema } from './place';

const forecastHourSchema = z.object({
  time: timestampSchema,
  tempC: z.number(),
  humidityPct: z.number(),
  pressureHpa: z.number(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const forecastSchema = z.object({
  hours: z.array(forecastHourSchema),
  /** The height that the pressures are for. */
  altitudeM: z.number(),
  /** The place's IANA time zone, and its offset from UTC when the forecast was made. */
  timeZone: z.string(),
  utcOffsetS: z.number(),
  fetchedAt: timestampSchema,
});
export type Forecast = z.infer<typeof forecastSchema>;

/** A forecast with the position that it was fetched for, and the track that was chosen then. */
export const placedForecastSchema = forecastSchema.extend({
  coordinates: coordinatesSchema.nullable(),
  trackId: idSchema.nullable(),
});
export type PlacedForecast = z.infer<typeof placedForecastSchema>;
