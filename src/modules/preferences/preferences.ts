import { z } from 'zod';
import { timestampSchema } from '../../utils/schema';
import { UNIT_SYSTEMS } from '../../utils/units';
import { LANGUAGES } from '../i18n/language';
import { CATALOGUE_NEEDLES } from '../jetting/needle';
import { ATOMISERS, IDLE_JETS, MAIN_JETS } from '../jetting/parts';
import { WEATHER_SERVICES } from '../weather/weatherSource';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const preferencesSchema = z.object({
  /** `null` follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  theme: z.enum(APPEARANCES),
  units: z.enum(UNIT_SYSTEMS),
  weatherService: z.enum(WEATHER_SERVICES),
  /** Main and idle jets share the list, since their sizes do not overlap. */
  enabledJets: z.array(z.number().int()),
  enabledNeedles: z.array(z.string()),
  enabledAtomisers: z.array(z.string()),
  /** `null` until the user changes one. */
  updatedAt: timestampSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  theme: 'system',
  units: 'metric',
  weatherService: 'station',
  enabledJets: [...IDLE_JETS, ...MAIN_JETS],
  enabledNeedles: CATALOGUE_NEEDLES.map((needle) => needle.name),
  enabledAtomisers: [...ATOMISERS],
  updatedAt: null,
};
