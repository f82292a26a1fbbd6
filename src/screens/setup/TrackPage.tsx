import type { ReactNode } from 'react';
import { NumberFields } from '../../components/fields/NumberFields';
import { TrackFields } from '../../components/track/TrackFields';
import { TrackFormPicker } from '../../components/track/TrackFormPicker';
import { Caption, Heading } from '../../components/ui';
import { useVenueEdit } from '../../components/weather/useVenueWeather';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { afterNaming, afterPicking, PACE_SPECS, withTrack } from '../../modules/forms/venueForm';
import { selectTracks } from '../../modules/logbook/selectors';
import { TrackCorrectionNotice } from './TrackCorrectionNotice';

export function TrackPage(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const edit = useVenueEdit();
  const tracks = useAppSelector(selectTracks);

  return (
    <>
      <TrackFormPicker onPick={(picked) => edit((venue) => afterPicking(venue, picked, locale))} />
      <Caption>{t('track.optional')}</Caption>
      <TrackFields
        onAltitudeChanged={() => edit((form) => withTrack(form, form.track, locale))}
        onNamed={() => edit((form) => afterNaming(form, tracks, locale))}
      />
      <TrackCorrectionNotice />
      <Heading>{t('track.pace')}</Heading>
      <NumberFields
        section="track"
        specs={PACE_SPECS}
        labelOf={(field) => t(`track.fields.${field}`)}
      />
    </>
  );
}
