import { useFormContext, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { type TrackForm, trackForm, trackFormSchema } from '../../modules/forms/trackForm';
import { type WeatherForm, weatherForm, weatherFormSchema } from '../../modules/forms/weatherForm';
import type { Locale } from '../../modules/i18n/locale';
import type { Track } from '../../modules/logbook/track';
import type { Weather } from '../../modules/weather/weather';

/** Where the kart is going. */
export interface Target {
  weather: Weather;
  track: Track | null;
}

export interface TargetForm {
  weather: WeatherForm;
  track: TrackForm;
}

export function targetForm(target: Target | undefined, locale: Locale): TargetForm {
  return {
    weather: weatherForm(target?.weather ?? null, locale),
    track: trackForm(target?.track ?? null, locale),
  };
}

export function targetFormSchema(locale: Locale): z.ZodType<Target, TargetForm> {
  return z.object({ weather: weatherFormSchema(locale), track: trackFormSchema(locale) });
}

export function useTargetForm(): UseFormReturn<TargetForm, unknown, Target> {
  return useFormContext<TargetForm, unknown, Target>();
}
