import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import { roundTo } from '../../utils/numbers';
import type { Locale } from '../i18n/locale';
import { type Air, STANDARD_PRESSURE_HPA, stationPressureHpa } from '../weather/air';
import type { Spot } from '../weather/fetchWeather';
import {
  airDensitySchema,
  type Conditions,
  conditionsSchema,
  createWeather,
  type Weather,
} from '../weather/weather';
import {
  BLANK,
  isBlank,
  type NumberSpec,
  type NumberText,
  numberTexts,
  readNumber,
  readNumbers,
  requiredNumbers,
} from './numberField';

const { shape } = conditionsSchema;

export const WEATHER_SPECS = {
  tempC: { schema: shape.tempC, quantity: 'temperature' },
  humidityPct: { schema: shape.humidityPct, quantity: 'percent' },
  pressureHpa: { schema: shape.pressureHpa, quantity: 'pressure' },
  altitudeM: { schema: shape.altitudeM, quantity: 'length' },
} satisfies Record<keyof Conditions, NumberSpec>;

export const WEATHER_FIELDS = keysOf(WEATHER_SPECS);

export const GAUGE_SPEC: NumberSpec = { schema: airDensitySchema, quantity: 'airDensity' };

export const PRESSURE_KINDS = ['local', 'seaLevel'] as const;
export type PressureKind = (typeof PRESSURE_KINDS)[number];

export interface WeatherForm extends Record<keyof Conditions, NumberText> {
  /** `null` counts as local, but the user has not said so. */
  pressureKind: PressureKind | null;
  /** What the fields were filled from. It keeps its origin until one of them is edited. */
  filledFrom: Weather | null;
  /** Where that was fetched for, if it was fetched in this form. */
  fetchedFor: Spot | null;
  /** A density gauge's reading. While there is one, the pressure is worked out from it. */
  gaugeDensity: NumberText;
  /** What that reading displaced, to come back when it is cleared. */
  beforeGauge: Pick<WeatherForm, 'pressureHpa' | 'pressureKind' | 'filledFrom'> | null;
}

/** Lower than this, taking one kind of pressure for the other costs about 1 % of density. */
const PRESSURE_DOUBT_ABOVE_M = 100;

export function weatherForm(weather: Weather | null, locale: Locale): WeatherForm {
  return {
    ...numberTexts(weather, WEATHER_SPECS, locale),
    pressureKind: null,
    filledFrom: weather,
    fetchedFor: null,
    gaugeDensity: BLANK,
    beforeGauge: null,
  };
}

export function isWeatherBlank(form: WeatherForm): boolean {
  return WEATHER_FIELDS.every((field) => isBlank(form[field]));
}

function localPressureHpa(seaLevelHpa: number, altitudeM: number): number {
  return roundTo(stationPressureHpa(seaLevelHpa, altitudeM), 1);
}

/** The air, as soon as the form says enough. The altitude is needed only to convert a pressure. */
export function airOf(form: WeatherForm, locale: Locale): Air | null {
  const { tempC, humidityPct, pressureHpa, altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  if (tempC === null || humidityPct === null || pressureHpa === null) return null;
  if (form.pressureKind !== 'seaLevel') return { tempC, humidityPct, pressureHpa };
  if (altitudeM === null) return null;
  const local = shape.pressureHpa.safeParse(localPressureHpa(pressureHpa, altitudeM));
  return local.success ? { tempC, humidityPct, pressureHpa: local.data } : null;
}

function isSameAs(weather: Weather, values: Record<keyof Conditions, number | null>): boolean {
  return WEATHER_FIELDS.every((field) => values[field] === weather[field]);
}

/** What the form was filled from, for as long as it still says the same. */
export function uneditedWeather(form: WeatherForm, locale: Locale): Weather | null {
  const { filledFrom } = form;
  const values = mapValues(
    WEATHER_SPECS,
    (spec, field) => form[field].exact ?? readNumber(form[field], spec, locale),
  );
  return filledFrom && isSameAs(filledFrom, values) ? filledFrom : null;
}

export function hasFetchedPressure({ filledFrom, pressureHpa }: WeatherForm): boolean {
  return filledFrom !== null && filledFrom.source !== 'manual' && pressureHpa.exact !== null;
}

export function isPressureKnownLocal(form: WeatherForm): boolean {
  return hasFetchedPressure(form) || !isBlank(form.gaugeDensity);
}

/** Whether a typed pressure may well be a forecast's sea-level figure, so that the user is asked. */
export function isPressureInDoubt(form: WeatherForm, locale: Locale): boolean {
  const { pressureHpa, altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  const isTyped = form.pressureHpa.exact === null || form.altitudeM.exact === null;
  if (form.pressureKind !== null || !isTyped || isPressureKnownLocal(form)) return false;
  if (pressureHpa === null || altitudeM === null || altitudeM <= PRESSURE_DOUBT_ABOVE_M)
    return false;
  const usualHereHpa = stationPressureHpa(STANDARD_PRESSURE_HPA, altitudeM);
  return pressureHpa > (STANDARD_PRESSURE_HPA + usualHereHpa) / 2;
}

export function weatherFormSchema(locale: Locale): z.ZodType<Weather, WeatherForm> {
  const { t, format } = locale;
  const fields = z.object({
    ...requiredNumbers(WEATHER_SPECS, locale),
    pressureKind: z.enum(PRESSURE_KINDS).nullable(),
    filledFrom: z.custom<Weather | null>(),
  });
  return z
    .custom<WeatherForm>()
    .transform((form): z.input<typeof fields> => form)
    .pipe(fields)
    .transform(({ pressureKind, filledFrom, ...typed }, context) => {
      if (pressureKind !== 'seaLevel') {
        return filledFrom && isSameAs(filledFrom, typed) ? filledFrom : createWeather(typed);
      }
      const pressureHpa = localPressureHpa(typed.pressureHpa, typed.altitudeM);
      if (!shape.pressureHpa.safeParse(pressureHpa).success) {
        const message = t('weather.convertedOutOfRange', {
          pressure: format.measure('pressure', pressureHpa),
        });
        context.addIssue({ code: 'custom', path: ['pressureHpa'], message });
      }
      return createWeather({ ...typed, pressureHpa });
    });
}
