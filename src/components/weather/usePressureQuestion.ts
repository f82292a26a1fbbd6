import { useFormContext } from 'react-hook-form';
import { type Question, useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { readNumbers } from '../../modules/forms/numberField';
import {
  isPressureInDoubt,
  type PressureKind,
  WEATHER_SPECS,
  type WeatherForm,
} from '../../modules/forms/weatherForm';
import type { Locale } from '../../modules/i18n/locale';
import { AS_EDIT } from '../fields/useValidatedForm';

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

/** Asks that question before a save. Resolves to `false` when the user backs out. */
export function usePressureQuestion(): () => Promise<boolean> {
  const locale = useLocale();
  const { ask } = useFeedback();
  const { getValues, setValue } = useFormContext<{ weather: WeatherForm }>();

  return async () => {
    const question = pressureQuestion(getValues('weather'), locale);
    if (!question) return true;
    const kind = await ask(question);
    if (kind) setValue('weather.pressureKind', kind, AS_EDIT);
    return kind !== null;
  };
}
