import { z } from 'zod';
import { timestampSchema } from '../../utils/schema';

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
