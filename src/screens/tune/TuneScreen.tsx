import type { ReactNode } from 'react';
import { Gone } from '../../components/layout/Gone';
import { useAppSelector } from '../../context/store';
import { selectTuning } from '../../modules/pit/tuning';
import type { ScreenProps } from '../routes';
import { Tuner } from './Tuner';

export function TuneScreen({ route: { params } }: ScreenProps<'Tune'>): ReactNode {
  // A bare address in a browser has no params at all.
  const tuning = useAppSelector((state) => selectTuning(state, params?.setupId, params?.runId));
  return tuning ? <Tuner tuning={tuning} /> : <Gone />;
}
