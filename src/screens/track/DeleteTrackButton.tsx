import { type ReactNode, useState } from 'react';
import { HeirSheet } from '../../components/logbook/HeirSheet';
import { IconButton } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectTracks } from '../../modules/logbook/selectors';
import type { Track } from '../../modules/logbook/track';
import { selectTrackUse } from '../../modules/logbook/trackUse';
import { describeTrack, describeTrackUse } from '../../modules/wording/describeTrack';

interface Props {
  track: Track;
  /** With the track that takes its setups and runs, if any does. */
  onDelete: (heirId: string | null) => void;
}

export function DeleteTrackButton({ track, onDelete }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [isOpen, setOpen] = useState(false);
  const use = describeTrackUse(track, useAppSelector(selectTrackUse), locale);
  const others = useAppSelector(selectTracks)
    .filter(({ id }) => id !== track.id)
    .map((other) => ({ id: other.id, title: other.name, detail: describeTrack(other, locale) }));

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('tracks.delete.action')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <HeirSheet
          title={t('tracks.delete.title', { name: track.name })}
          message={use ? t('tracks.delete.whichHeir', { use }) : t('tracks.delete.unused')}
          heirs={use ? [...others, { id: null, title: t('track.none') }] : null}
          onDelete={onDelete}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
