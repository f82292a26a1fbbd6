import type { PropsWithChildren, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { afterEdit } from '../../modules/forms/weatherEdits';
import {
  airOf,
  isPressureInDoubt,
  isPressureKnownLocal,
  PRESSURE_KINDS,
  WEATHER_SPECS,
  type WeatherForm,
} from '../../modules/forms/weatherForm';
import type { Conditions } from '../../modules/weather/weather';
import { NumberFields } from '../fields/NumberFields';
import { AS_EDIT } from '../fields/useValidatedForm';
import { Caption, Column, Segmented } from '../ui';
import { WeatherOrigin } from './WeatherOrigin';

interface Props extends PropsWithChildren {
  onEdited?: () => void;
}

/** The `weather` section of the surrounding form. Its children follow the four fields. */
export function WeatherFields({ onEdited, children }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { control, getValues, setValue } = useFormContext<{ weather: WeatherForm }>();
  const form = useWatch({ control, name: 'weather' });
  const converted = form.pressureKind === 'seaLevel' ? airOf(form, locale) : null;

  function follow(field: keyof Conditions): void {
    const edited = getValues('weather');
    const followed = afterEdit(field, edited, locale);
    if (followed !== edited) setValue('weather', followed, AS_EDIT);
    onEdited?.();
  }

  return (
    <>
      <WeatherOrigin form={form} />
      <NumberFields
        section="weather"
        specs={WEATHER_SPECS}
        labelOf={(field) => t(`weather.fields.${field}`)}
        onEdited={follow}
      />
      {children}
      {!isPressureKnownLocal(form) && (
        <Column gap="xs">
          <Segmented
            label={t('weather.pressureKind')}
            segments={PRESSURE_KINDS.map((kind) => ({
              value: kind,
              label: t(`weather.pressureKinds.${kind}`),
            }))}
            value={form.pressureKind ?? (isPressureInDoubt(form, locale) ? null : 'local')}
            onChange={(kind) => setValue('weather.pressureKind', kind, AS_EDIT)}
          />
          {converted && (
            <Caption>
              {t('weather.converted', {
                pressure: format.measure('pressure', converted.pressureHpa),
              })}
            </Caption>
          )}
        </Column>
      )}
    </>
  );
}
