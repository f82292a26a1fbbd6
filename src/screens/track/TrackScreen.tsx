import { type ReactNode, useState } from 'react';
import { Gone } from '../../components/layout/Gone';
import { useAppStore } from '../../context/store';
import { selectTrack } from '../../modules/logbook/selectors';
import type { ScreenProps } from '../routes';
import { TrackEditor } from './TrackEditor';

export function TrackScreen({ route }: ScreenProps<'Track'>): ReactNode {
  const trackId = route.params?.trackId;
  const store = useAppStore();
  const [track] = useState(() => selectTrack(store.getState(), trackId));
  return trackId !== undefined && !track ? <Gone /> : <TrackEditor track={track} />;
}
