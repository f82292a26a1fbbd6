import { z } from 'zod';
import { roundTo } from '../../../utils/numbers';
import type { ForecastHour } from '../forecast';
import type { ForecastSource } from '../weatherSource';
import { withDeadline } from '../withDeadline';
import { getJson } from './getJson';

export const OPEN_METEO_URL = 'https://api.open-meteo.com';

/** `surface_pressure` is already the pressure at ground height. */
const VARIABLES = 'temperature_2m,relative_humidity_2m,surface_pressure';
const FORECAST_DAYS = 3;

const unitsSchema = z.object({
  temperature_2m: z.literal('°C'),
  relative_humidity_2m: z.literal('%'),
  surface_pressure: z.literal('hPa'),
});

/** Every time in a reply is at its one `utc_offset_seconds`, even past a change of the clocks. */
const localTimeSchema = z
  .string()
  .transform((time) => Date.parse(`${time}Z`))
  .pipe(z.number());

const placeSchema = z.object({
  elevation: z.number(),
  utc_offset_seconds: z.number().min(-86_400).max(86_400),
});

const currentSchema = placeSchema.extend({
  current_units: unitsSchema,
  current: z.object({
    time: localTimeSchema,
    temperature_2m: z.number(),
    relative_humidity_2m: z.number(),
    surface_pressure: z.number(),
  }),
});

const seriesSchema = z.array(z.number().nullable());

const hourlySchema = placeSchema.extend({
  timezone: z.string().default(''),
  hourly_units: unitsSchema,
  hourly: z.object({
    time: z.array(localTimeSchema),
    temperature_2m: seriesSchema,
    relative_humidity_2m: seriesSchema,
    surface_pressure: seriesSchema,
  }),
});

function utcTime(localMs: number, place: z.infer<typeof placeSchema>): string {
  return new Date(localMs - place.utc_offset_seconds * 1000).toISOString();
}

function completeHours(reply: z.infer<typeof hourlySchema>): ForecastHour[] {
  const { time, temperature_2m, relative_humidity_2m, surface_pressure } = reply.hourly;
  return time.flatMap((localMs, index) => {
    const tempC = temperature_2m[index];
    const humidityPct = relative_humidity_2m[index];
    const pressureHpa = surface_pressure[index];
    if (tempC == null || humidityPct == null || pressureHpa == null) return [];
    return { time: utcTime(localMs, reply), tempC, humidityPct, pressureHpa };
  });
}

function placeParams(lat: number, lon: number, altitudeM?: number): object {
  return { latitude: roundTo(lat, 2), longitude: roundTo(lon, 2), elevation: altitudeM };
}

/** Open-Meteo's weather model, for the place itself. */
export function createOpenMeteoSource({
  baseUrl,
  now,
}: {
  baseUrl: string;
  now: () => Date;
}): ForecastSource {
  const get = <T>(schema: z.ZodType<T>, params: object, signal: AbortSignal): Promise<T> =>
    withDeadline(signal, (deadline) =>
      getJson(`${baseUrl}/v1/forecast`, schema, { params, signal: deadline }),
    );

  return {
    async fetchNearest(lat, lon, signal, altitudeM) {
      const params = { ...placeParams(lat, lon, altitudeM), current: VARIABLES };
      const reply = await get(currentSchema, params, signal);
      return {
        tempC: reply.current.temperature_2m,
        humidityPct: reply.current.relative_humidity_2m,
        pressureHpa: reply.current.surface_pressure,
        altitudeM: reply.elevation,
        fetchedAt: now().toISOString(),
        observedAt: utcTime(reply.current.time, reply),
        station: null,
      };
    },

    async fetchForecast(lat, lon, signal, altitudeM) {
      const params = {
        ...placeParams(lat, lon, altitudeM),
        hourly: VARIABLES,
        forecast_days: FORECAST_DAYS,
        timezone: 'auto',
      };
      const reply = await get(hourlySchema, params, signal);
      return {
        hours: completeHours(reply),
        altitudeM: reply.elevation,
        timeZone: reply.timezone,
        utcOffsetS: reply.utc_offset_seconds,
        fetchedAt: now().toISOString(),
      };
    },
  };
}
