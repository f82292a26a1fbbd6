import type { ReactNode } from 'react';
import { Gone } from '../../components/layout/Gone';
import { useAppSelector } from '../../context/store';
import { selectNote, selectReference, selectSetup } from '../../modules/logbook/selectors';
import type { ScreenProps } from '../routes';
import { Tuner } from './Tuner';

export function TuneScreen({ route: { params } }: ScreenProps<'Tune'>): ReactNode {
  const setup = useAppSelector((state) => selectSetup(state, params.setupId));
  const note = useAppSelector((state) => selectNote(state, params.noteId));
  const reference = useAppSelector(selectReference);
  return setup && reference ? <Tuner setup={setup} note={note} reference={reference} /> : <Gone />;
}
