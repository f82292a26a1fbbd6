import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { type TrackForm, trackForm } from '../../modules/forms/trackForm';
import { selectKnownTracks } from '../../modules/logbook/selectors';
import { AS_EDIT } from '../fields/useValidatedForm';
import { TrackSelect } from './TrackSelect';

/** Copies a track used before into the `track` section of the surrounding form. */
export function KnownTrackField(): ReactNode {
  const locale = useLocale();
  const { control, setValue } = useFormContext<{ track: TrackForm }>();
  const name = useWatch({ control, name: 'track.name' });
  const tracks = useAppSelector(selectKnownTracks);
  if (tracks.length === 0) return null;

  return (
    <TrackSelect
      tracks={tracks}
      name={name}
      noneLabel={locale.t('track.none')}
      onChange={(track) => setValue('track', trackForm(track, locale), AS_EDIT)}
    />
  );
}
