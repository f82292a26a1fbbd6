import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { placeOf } from '../../modules/forms/trackForm';
import type { VenueForm } from '../../modules/forms/venueForm';
import { knownTrack } from '../../modules/logbook/trackEdits';

/** Says so when saving this setup will change the altitude of a track that others share. */
export function TrackCorrectionNotice(): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const form = useWatch<VenueForm, 'track'>({ name: 'track' });
  const { id, altitudeM } = placeOf(form, locale);
  const known = useAppSelector(({ logbook }) => knownTrack({ id, name: form.name }, logbook));
  if (known?.altitudeM == null || altitudeM === null || altitudeM === known.altitudeM) return null;

  return (
    <Notice
      message={t('track.corrects', {
        name: known.name,
        from: format.measure('length', known.altitudeM),
        to: format.measure('length', altitudeM),
      })}
    />
  );
}
