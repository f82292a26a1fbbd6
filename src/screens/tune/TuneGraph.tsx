import type { ReactNode } from 'react';
import { ComparisonCard } from '../../components/graph/ComparisonCard';
import { DeltaStrip } from '../../components/jetting/DeltaStrip';
import { useLocale } from '../../context/locale';
import { canBeAssembled } from '../../modules/jetting/carb';
import { useWorkbench } from './Workbench';

export function TuneGraph({ isFiguresOnly }: { isFiguresOnly?: boolean }): ReactNode {
  const { t } = useLocale();
  const { tuning, carb, comparison, throttlePct, onRead } = useWorkbench();
  const { before, other, otherName, against } = comparison;
  const jetting = canBeAssembled(carb) ? { ...tuning.start, carb } : null;

  if (isFiguresOnly)
    return <DeltaStrip jetting={jetting} against={against.jetting} name={otherName} />;
  return (
    <ComparisonCard
      isPinned
      subject={jetting && { label: t('graph.lines.edited'), jetting }}
      before={other && before}
      reference={against}
      emptyMessage={t('carb.doesNotAssemble')}
      reading={{ throttlePct, onRead }}
    />
  );
}
