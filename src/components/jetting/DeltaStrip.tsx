import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import type { Jetting } from '../../modules/jetting/carb';
import { deltas } from '../../modules/jetting/deltas';
import { Caption, Column } from '../ui';
import { DeltaRow } from './DeltaRow';

interface Props {
  jetting: Jetting | null;
  against: Jetting;
  name: string;
}

/** The five deltas by themselves, where the graph has no room. */
export function DeltaStrip({ jetting, against, name }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Column gap="xs">
      <Caption numberOfLines={1}>{t('setup.against', { name })}</Caption>
      <DeltaRow deltas={jetting && deltas(jetting, against)} />
    </Column>
  );
}
