import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
import { keysOf } from '../../utils/keysOf';
import { NumberField } from '../fields/NumberField';
import { AS_EDIT } from '../fields/useValidatedForm';
import { Button, Notice, Row } from '../ui';
import { PressureKindField } from './PressureKindField';

/** What each needs, so that the first three share one row of a phone. */
const WIDTHS = { tempC: 104, humidityPct: 84, pressureHpa: 124, altitudeM: 104 };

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
  const { fontScale } = useWindowDimensions();
  const fields = hidesAltitude ? CONDITIONS : keysOf(WEATHER_SPECS);
  const change = (changed: WeatherForm): void => setValue('weather', changed, AS_EDIT);

  function follow(field: WeatherField): void {
    change(afterTyping(getValues('weather'), field, now(), locale));
    onEdited(field);
  }

  return (
    <>
      <Row wrap align="flex-start">
        {fields.map((field, index) => (
          <View
            key={field}
            style={[
              hidesAltitude ? styles.third : styles.half,
              { minWidth: WIDTHS[field] * fontScale },
            ]}
          >
            <NumberField
              name={`weather.${field}`}
              next={fields[index + 1] && `weather.${fields[index + 1]}`}
              label={t(`weather.fields.${field}`)}
              hint={otherUnitHint(form[field], WEATHER_SPECS[field], locale)}
              spec={WEATHER_SPECS[field]}
              onEdited={() => follow(field)}
            />
          </View>
        ))}
      </Row>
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

const styles = StyleSheet.create({
  half: { flexGrow: 1, width: '40%' },
  third: { flexGrow: 1, width: '24%' },
});
