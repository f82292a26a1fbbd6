import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { type AirForm, airForm, airOfForm } from '../../modules/forms/airForm';
import type { Air } from '../../modules/weather/airValue';
import type { TrackPlace } from '../../modules/weather/place';

/** The form of `AirFields`, and the air that it gives so far. */
export function useAirForm(
  start: Air | null,
  track: TrackPlace,
): { form: UseFormReturn<AirForm>; air: Air | null } {
  const locale = useLocale();
  const [defaultValues] = useState(() => airForm(start, track, locale));
  const form = useForm<AirForm>({ defaultValues });
  const [weather, gauge, typedFor] = useWatch({
    control: form.control,
    name: ['weather', 'gauge', 'typedFor'],
  });
  return { form, air: airOfForm({ weather, gauge, typedFor }, track, locale) };
}
