import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { otherUnitHint } from '../../modules/forms/numberField';
import { afterTyping, claimedFor, withPressureKind } from '../../modules/forms/weatherEdits';
import {
  CONDITIONS,
  isWeatherFromElsewhere,
  WEATHER_SPECS,
  type WeatherField,
  type WeatherForm,
} from '../../modules/forms/weatherForm';
import type { TrackPlace } from '../../modules/weather/place';
import { NumberFields } from '../fields/NumberFields';
import { AS_EDIT } from '../fields/useValidatedForm';
import { Button, Notice } from '../ui';
import { PressureKindField } from './PressureKindField';

interface Props {
  track: TrackPlace;
  /** The track gives it, and it is corrected there. */
  hidesAltitude?: boolean;
  onEdited: (field: WeatherField) => void;
}

/** The `weather` section of the surrounding form. */
export function WeatherFields({ track, hidesAltitude, onEdited }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { now } = useServices();
  const { control, getValues, setValue } = useFormContext<{ weather: WeatherForm }>();
  const form = useWatch({ control, name: 'weather' });
  const change = (changed: WeatherForm): void => setValue('weather', changed, AS_EDIT);

  function follow(field: WeatherField): void {
    change(afterTyping(getValues('weather'), field, now(), locale));
    onEdited(field);
  }

  return (
    <>
      <NumberFields
        section="weather"
        specs={WEATHER_SPECS}
        rows={hidesAltitude ? [CONDITIONS] : undefined}
        labelOf={(field) => t(`weather.fields.${field}`)}
        hintOf={(field) => otherUnitHint(form[field], WEATHER_SPECS[field], locale)}
        onEdited={follow}
      />
      {isWeatherFromElsewhere(form, track) ? (
        <Notice kind="caution" message={t('weather.elsewhere')}>
          {form.basis.kind === 'saved' && (
            <Button
              grow
              label={t('weather.wasReadHere')}
              onPress={() => change(claimedFor(form, track))}
            />
          )}
        </Notice>
      ) : (
        <PressureKindField
          form={form}
          track={track}
          onChange={(kind) => change(withPressureKind(form, kind))}
        />
      )}
    </>
  );
}
