import { useState } from 'react';
import type { Labelled } from '../../components/graph/ComparisonCard';
import { useLocale } from '../../context/locale';
import { jettingOf, type Setup } from '../../modules/logbook/setup';
import type { Tuning } from '../../modules/pit/tuning';

export interface Comparison {
  before: Labelled;
  /** The setup that the parts are measured against. With none, that is `before`. */
  other: Setup | undefined;
  otherName: string;
  against: Labelled;
  compareWith: (setup: Setup) => void;
}

export function useComparison({ run, start, reference }: Tuning): Comparison {
  const { t } = useLocale();
  const [chosen, compareWith] = useState<Setup>();
  const other = chosen ?? reference;
  const before = { label: t(run ? 'graph.lines.run' : 'graph.lines.saved'), jetting: start };
  const against = other && {
    label: other.id === reference?.id ? t('common.reference') : other.name,
    jetting: jettingOf(other),
  };
  return {
    before,
    other,
    otherName: other?.name ?? before.label,
    against: against ?? before,
    compareWith,
  };
}
