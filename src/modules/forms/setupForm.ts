import { z } from 'zod';
import type { Locale } from '../i18n/locale';
import {
  type CarbDraft,
  carbFields,
  carbSchema,
  fuelSchema,
  type Jetting,
  STANDARD_CARB,
  STANDARD_FUEL,
} from '../jetting/carb';
import { findRecommendation } from '../jetting/recommendations';
import { type Engine, fullWeatherOf, MAX_NAME_LENGTH, type SetupDraft } from '../logbook/setup';
import {
  type NumberSpec,
  type NumberText,
  numberTexts,
  optionalNumbers,
  readNumbers,
  requiredNumbers,
} from './numberField';
import { requiredText } from './textField';
import { type TrackForm, trackForm, trackFormSchema } from './trackForm';
import { withWeatherOfItsTrack } from './venueForm';
import { type WeatherForm, weatherForm, weatherFormSchema } from './weatherForm';

export const FUEL_SPECS = {
  fuelDensity: { schema: fuelSchema.shape.fuelDensity, quantity: 'fuelDensity' },
  oilMixPct: {
    schema: fuelSchema.shape.oilMixPct,
    quantity: 'percent',
    // 25:1 in some paddocks, 1:25 in others.
    readPair: (a, b) => (a > 0 && b > 0 ? (100 * Math.min(a, b)) / Math.max(a, b) : null),
  },
} satisfies Record<string, NumberSpec>;

export const RECORDED_SPECS = {
  floatLevelMm: { schema: carbFields.floatLevelMm.unwrap(), quantity: 'millimetres' },
  highScrewTurns: { schema: carbFields.highScrewTurns.unwrap(), quantity: 'count' },
  lowScrewTurns: { schema: carbFields.lowScrewTurns.unwrap(), quantity: 'count' },
} satisfies Record<string, NumberSpec>;

interface EngineForm extends Engine, Record<keyof typeof FUEL_SPECS, NumberText> {
  name: string;
  /** Brand and model are typed, not picked. */
  isOther: boolean;
}

/** One section for each page of the wizard. */
export interface SetupForm {
  engine: EngineForm;
  carb: { parts: CarbDraft } & Record<keyof typeof RECORDED_SPECS, NumberText>;
  weather: WeatherForm;
  track: TrackForm;
}

export function setupForm(draft: Partial<SetupDraft>, locale: Locale): SetupForm {
  const {
    name = '',
    engineBrand = '',
    engineModel = '',
    fuel = STANDARD_FUEL,
    weather,
    track = null,
  } = draft;
  const parts = draft.carb ?? { ...STANDARD_CARB, mainJet: null };
  const isOther = engineBrand !== '' && !findRecommendation(engineBrand, engineModel);
  return {
    engine: { name, engineBrand, engineModel, isOther, ...numberTexts(fuel, FUEL_SPECS, locale) },
    carb: { parts, ...numberTexts(parts, RECORDED_SPECS, locale) },
    weather: weatherForm(weather ? fullWeatherOf({ weather }) : null, locale),
    track: trackForm(track, locale),
  };
}

export function fuelOf(engine: EngineForm, locale: Locale): Jetting['fuel'] | null {
  return fuelSchema.safeParse(readNumbers(engine, FUEL_SPECS, locale)).data ?? null;
}

export function setupFormSchema(locale: Locale): z.ZodType<SetupDraft, SetupForm> {
  const { t } = locale;
  const name = requiredText(MAX_NAME_LENGTH, locale);
  const pages = z.object({
    engine: z.object({
      name,
      engineBrand: name,
      engineModel: name,
      isOther: z.boolean(),
      ...requiredNumbers(FUEL_SPECS, locale),
    }),
    carb: z.object({
      parts: z
        .custom<CarbDraft>()
        .refine(({ mainJet }) => mainJet !== null, t('fields.required'))
        .pipe(carbSchema),
      ...optionalNumbers(RECORDED_SPECS, locale),
    }),
    weather: weatherFormSchema(locale),
    track: trackFormSchema(locale),
  });
  return withWeatherOfItsTrack<SetupForm>(locale)
    .pipe(pages)
    .transform(({ engine, carb: { parts, ...recorded }, weather, track }) => ({
      name: engine.name,
      engineBrand: engine.engineBrand,
      engineModel: engine.engineModel,
      fuel: { fuelDensity: engine.fuelDensity, oilMixPct: engine.oilMixPct },
      carb: { ...parts, ...recorded },
      weather,
      track,
    }));
}
