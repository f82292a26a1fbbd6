import { z } from 'zod';
import { AIR_UNITS, PRESSURE_UNITS, UNIT_SYSTEMS } from '../../utils/units';
import { LANGUAGES } from '../i18n/language';
import { GRAPH_VIEWS } from '../jetting/curve';
import { WEATHER_SERVICES } from '../weather/weatherSource';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const hourSchema = z.number().int().min(0).max(24);

export const preferencesSchema = z.object({
  /** `null` follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  theme: z.enum(APPEARANCES),
  units: z.enum(UNIT_SYSTEMS),
  /** For these two, `null` follows `units`. */
  airUnit: z.enum(AIR_UNITS).nullable(),
  pressureUnit: z.enum(PRESSURE_UNITS).nullable(),
  weatherService: z.enum(WEATHER_SERVICES),
  graphView: z.enum(GRAPH_VIEWS),
  /** The hours that the day plan covers, on the track's clocks. */
  trackHours: z.object({ from: hourSchema, to: hourSchema }),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  theme: 'system',
  units: 'metric',
  airUnit: null,
  pressureUnit: null,
  weatherService: 'station',
  graphView: 'index',
  trackHours: { from: 8, to: 19 },
};
