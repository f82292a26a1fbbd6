import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import {
  atDevice,
  TRACK_SPECS,
  type TrackForm,
  withCoordinatesApart,
} from '../../modules/forms/trackForm';
import { NumberFields } from '../fields/NumberFields';
import { TextField } from '../fields/TextField';
import { AS_EDIT } from '../fields/useValidatedForm';
import { Button, Notice } from '../ui';
import { useRequest } from '../weather/useRequest';

interface Props {
  onAltitudeChanged?: () => void;
  onNamed?: () => void;
}

/** The `track` section of the surrounding form. */
export function TrackFields({ onAltitudeChanged, onNamed }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { locator } = useServices();
  const { getValues, setValue, setFocus } = useFormContext<{ track: TrackForm }>();
  const request = useRequest();

  function locate(): void {
    request.start(
      () => locator.locate(),
      (device) => {
        setValue('track', atDevice(getValues('track'), device, locale), AS_EDIT);
        onAltitudeChanged?.();
      },
    );
  }

  function follow(field: keyof typeof TRACK_SPECS): void {
    if (field === 'altitudeM') onAltitudeChanged?.();
    if (field !== 'lat' && field !== 'lon') return;
    request.cancel();
    const apart = withCoordinatesApart(getValues('track'), field);
    if (!apart) return;
    setValue('track', apart, AS_EDIT);
    // Someone who types the pair is by now in the middle of the longitude.
    setFocus('track.lon');
  }

  return (
    <>
      <TextField
        name="track.name"
        label={t('track.name')}
        autoCapitalize="words"
        {...(onNamed && { onBlur: onNamed })}
      />
      <NumberFields
        section="track"
        specs={TRACK_SPECS}
        labelOf={(field) => t(`track.fields.${field}`)}
        onEdited={follow}
      />
      <Button
        icon="crosshairs-gps"
        label={t('track.useLocation')}
        isBusy={request.isRunning}
        onPress={locate}
      />
      {request.failure && <Notice kind="caution" message={t('tracks.notLocated')} />}
    </>
  );
}
