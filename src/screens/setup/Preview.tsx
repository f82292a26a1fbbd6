import type { ReactNode } from 'react';
import { ComparisonCard } from '../../components/graph/ComparisonCard';
import { DeltaStrip } from '../../components/jetting/DeltaStrip';
import { Caption } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { selectReference, selectReferenceOf } from '../../modules/logbook/selectors';
import { jettingOf } from '../../modules/logbook/setup';
import { STANDARD_DENSITY } from '../../modules/weather/air';
import { useWizard } from './WizardProvider';

interface Props {
  /** For a page with no room for the graph. */
  isFiguresOnly?: boolean;
}

/** What is in the form, against its engine's reference or else the log's. */
export function Preview({ isFiguresOnly }: Props): ReactNode {
  const { start, draft } = useWizard();
  const { original } = start;
  const { engineId, carb, fuel, airDensity } = draft;
  const { t } = useLocale();
  const { isShort } = useLayout();
  const reference = useAppSelector(
    (state) => selectReferenceOf(state, engineId) ?? selectReference(state),
  );
  const shownDensity = airDensity ?? reference?.air.density ?? STANDARD_DENSITY;
  const jetting = carb && fuel && { carb, fuel, airDensity: shownDensity };

  if (isFiguresOnly)
    return (
      reference && (
        <DeltaStrip jetting={jetting} name={reference.name} against={jettingOf(reference)} />
      )
    );
  return (
    <ComparisonCard
      isPinned
      subject={jetting && { label: t('graph.lines.thisSetup'), jetting }}
      before={
        original && original.id !== reference?.id
          ? { label: t('graph.lines.saved'), jetting: jettingOf(original) }
          : undefined
      }
      reference={reference && { label: t('common.reference'), jetting: jettingOf(reference) }}
      emptyMessage={t('setup.noCurveYet')}
    >
      {airDensity === undefined && !isShort && (
        <Caption>{t(reference ? 'setup.inReferenceAir' : 'setup.inStandardAir')}</Caption>
      )}
    </ComparisonCard>
  );
}
