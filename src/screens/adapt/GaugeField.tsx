import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { NumberField } from '../../components/fields/NumberField';
import { AS_EDIT } from '../../components/fields/useValidatedForm';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { isBlank, numberError } from '../../modules/forms/numberField';
import { placeOf } from '../../modules/forms/trackForm';
import { afterGaugeEdit } from '../../modules/forms/weatherEdits';
import { GAUGE_SPEC, WEATHER_SPECS } from '../../modules/forms/weatherForm';
import { selectWeatherOf } from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { useTargetForm } from './useTargetForm';

/** For owners of a density gauge: typing its reading fills in the pressure that gives it. */
export function GaugeField({ base, onEdited }: { base: Setup; onEdited: () => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { control, getValues, setValue } = useTargetForm();
  const { gaugeDensity, pressureHpa } = useWatch({ control, name: 'weather' });
  const isOutOfReach =
    !isBlank(gaugeDensity) &&
    numberError(pressureHpa, WEATHER_SPECS.pressureHpa, locale) !== undefined;
  const baseWeather = useAppSelector((state) => selectWeatherOf(state, base));

  function fillPressure(): void {
    const altitudeM = placeOf(getValues('track'), locale).altitudeM ?? baseWeather?.altitudeM;
    setValue(
      'weather',
      afterGaugeEdit(getValues('weather'), { ...baseWeather, altitudeM }, locale),
      AS_EDIT,
    );
    onEdited();
  }

  return (
    <NumberField
      name="weather.gaugeDensity"
      label={t('adapt.gauge')}
      hint={t(isOutOfReach ? 'adapt.gaugeOutOfReach' : 'adapt.gaugeHint')}
      spec={GAUGE_SPEC}
      onEdited={fillPressure}
    />
  );
}
