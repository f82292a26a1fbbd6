import type { ReactNode } from 'react';
import { Gone } from '../../components/layout/Gone';
import { useAppSelector } from '../../context/store';
import { recordIn } from '../../modules/logbook/logbook';
import type { ScreenProps } from '../routes';
import { NeedleEditor } from './NeedleEditor';

/** Adds or corrects a needle that the catalogue lacks, by its dimensions. */
export function NeedleScreen({ route: { params } }: ScreenProps<'Needle'>): ReactNode {
  const original = useAppSelector((state) => recordIn(state.logbook.needles, params?.needleId));
  return params?.needleId !== undefined && !original ? (
    <Gone />
  ) : (
    <NeedleEditor original={original} />
  );
}
