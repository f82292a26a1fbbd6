import type { Question } from '../../context/feedback';
import { readNumbers } from '../../modules/forms/numberField';
import {
  isPressureInDoubt,
  type PressureKind,
  WEATHER_SPECS,
  type WeatherForm,
} from '../../modules/forms/weatherForm';
import type { Locale } from '../../modules/i18n/locale';

const LIKELIER_FIRST = ['seaLevel', 'local'] as const;

/** What to ask about a pressure that may be a sea-level figure, or `null` when there is no doubt. */
export function pressureQuestion(form: WeatherForm, locale: Locale): Question<PressureKind> | null {
  const { t, format } = locale;
  const { pressureHpa, altitudeM } = readNumbers(form, WEATHER_SPECS, locale);
  if (pressureHpa === null || altitudeM === null || !isPressureInDoubt(form, locale)) return null;
  return {
    title: t('weather.doubt.title'),
    message: t('weather.doubt.message', {
      pressure: format.measure('pressure', pressureHpa),
      altitude: format.measure('length', altitudeM),
    }),
    answers: LIKELIER_FIRST.map((kind) => ({
      label: t(`weather.pressureKinds.${kind}`),
      value: kind,
    })),
  };
}
