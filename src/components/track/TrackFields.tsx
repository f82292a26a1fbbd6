import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import type { Position } from '../../modules/device/locator';
import { numberText } from '../../modules/forms/numberField';
import { TRACK_SPECS, type TrackForm } from '../../modules/forms/trackForm';
import { roundTo } from '../../utils/numbers';
import { NumberFields } from '../fields/NumberFields';
import { TextField } from '../fields/TextField';
import { AS_EDIT } from '../fields/useValidatedForm';
import { Button, Caption } from '../ui';
import { FailureNotice } from '../weather/FailureNotice';
import { useRequest } from '../weather/useRequest';

const COORDINATES = ['lat', 'lon'] as const;

/** The `track` section of the surrounding form. */
export function TrackFields(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { locator } = useServices();
  const { setValue } = useFormContext<{ track: TrackForm }>();
  const request = useRequest();

  function fill(position: Position): void {
    for (const field of COORDINATES) {
      setValue(
        `track.${field}`,
        numberText(roundTo(position[field], 4), TRACK_SPECS[field], locale),
        AS_EDIT,
      );
    }
  }
  const locate = (): void => request.start(() => locator.locate(), fill);

  return (
    <>
      <TextField name="track.name" label={t('track.name')} autoCapitalize="words" />
      <NumberFields
        section="track"
        specs={TRACK_SPECS}
        labelOf={(field) => t(`track.fields.${field}`)}
        onEdited={(field) => (field === 'lat' || field === 'lon') && request.cancel()}
      />
      <Button
        icon="crosshairs-gps"
        label={t('track.useLocation')}
        isBusy={request.isRunning}
        onPress={locate}
      />
      <FailureNotice failure={request.failure} onRetry={locate} />
      <Caption>{t('track.optional')}</Caption>
    </>
  );
}
