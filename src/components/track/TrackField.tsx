import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { selectTrack } from '../../modules/logbook/selectors';
import type { TrackDraft } from '../../modules/logbook/track';
import { saveTrack } from '../../modules/logbook/trackEdits';
import { TrackPicker, type TrackPickerProps } from './TrackPicker';

interface Props extends Pick<TrackPickerProps, 'label' | 'noneLabel' | 'onOpen'> {
  trackId: string | null;
  onChange: (trackId: string | null) => void;
}

/** Picks a track of the log. A bundled circuit or a typed name is added to the log first. */
export function TrackField({ trackId, onChange, ...picker }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const name = useAppSelector((state) => selectTrack(state, trackId)?.name);

  function pick(draft: TrackDraft | null): void {
    const pickedId = draft && dispatch(saveTrack(draft, draft.id)).id;
    if (pickedId !== trackId) onChange(pickedId);
  }

  return (
    <TrackPicker
      {...picker}
      name={name}
      onPick={pick}
      onManage={() => navigation.navigate('Tracks')}
    />
  );
}
