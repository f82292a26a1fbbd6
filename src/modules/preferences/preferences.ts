import { z } from 'zod';
import { timestampSchema } from '../../utils/schema';
import { UNIT_SYSTEMS } from '../../utils/units';
import { LANGUAGES } from '../i18n/language';
import { WEATHER_SERVICES } from '../weather/weatherSource';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({
  /** `null` follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  theme: z.enum(APPEARANCES),
  units: z.enum(UNIT_SYSTEMS),
  weatherService: z.enum(WEATHER_SERVICES),
  /** `null` until the user changes one. */
  updatedAt: timestampSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  theme: 'system',
  units: 'metric',
  weatherService: 'station',
  updatedAt: null,
};
