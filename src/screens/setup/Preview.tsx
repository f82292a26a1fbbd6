import { memo, type ReactNode } from 'react';
import { ComparisonCard } from '../../components/graph/ComparisonCard';
import { Caption } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { selectReference } from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { STANDARD_DENSITY } from '../../modules/weather/air';
import { useDraftJetting } from './useDraftJetting';

/** The curve of what is in the form, against the reference. */
export const Preview = memo(function Preview({
  original,
}: {
  original: Setup | undefined;
}): ReactNode {
  const { t } = useLocale();
  const { isShort } = useLayout();
  const reference = useAppSelector(selectReference);
  const { jetting, hasOwnAir } = useDraftJetting(reference?.airDensity ?? STANDARD_DENSITY);

  return (
    <ComparisonCard
      isPinned
      subject={jetting && { label: t('graph.lines.thisSetup'), jetting }}
      before={
        original && original.id !== reference?.id
          ? { label: t('graph.lines.saved'), jetting: original }
          : undefined
      }
      reference={reference && { label: t('common.reference'), jetting: reference }}
      emptyMessage={t('setup.noCurveYet')}
    >
      {!hasOwnAir && !isShort && (
        <Caption>{t(reference ? 'setup.inReferenceAir' : 'setup.inStandardAir')}</Caption>
      )}
    </ComparisonCard>
  );
});
