import type { ReactNode } from 'react';
import { NumberField } from '../../components/fields/NumberField';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { afterGaugeEdit } from '../../modules/forms/weatherEdits';
import { GAUGE_SPEC } from '../../modules/forms/weatherForm';
import { selectWeatherOf } from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { useTargetForm } from './targetForm';

/** For owners of a density gauge: typing its reading fills in the pressure that gives it. */
export function GaugeField({ base, onEdited }: { base: Setup; onEdited: () => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { getValues, setValue } = useTargetForm();
  const baseWeather = useAppSelector((state) => selectWeatherOf(state, base));

  function fillPressure(): void {
    setValue('weather', afterGaugeEdit(getValues('weather'), baseWeather, locale), AS_EDIT);
    onEdited();
  }

  return (
    <NumberField
      name="weather.gaugeDensity"
      label={t('adapt.gauge')}
      hint={t('adapt.gaugeHint')}
      spec={GAUGE_SPEC}
      onEdited={fillPressure}
    />
  );
}
