import type { ReactNode } from 'react';
import { Button, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { describeBands, describeSwaps } from '../../modules/i18n/describeJetting';
import { isLean } from '../../modules/jetting/adaptation';
import type { RecommendationState } from './useRecommendation';

/** Says what the recommendation has done to the carburettor. */
export function RecommendationNotice({
  applied,
  undoScaling,
  showsSource,
}: RecommendationState & { showsSource?: boolean }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  if (!applied) return null;

  const { row, scaled } = applied;
  const changes = scaled && describeSwaps(row.carb, scaled.carb, locale);
  if (!scaled || !changes) {
    return (
      showsSource && (
        <Notice
          message={t('recommendations.filled', {
            density: format.measure('airDensity', row.airDensity),
          })}
        />
      )
    );
  }
  return (
    <>
      <Notice message={t('recommendations.scaled', { changes })}>
        <Button grow icon="undo" label={t('common.undo')} onPress={undoScaling} />
      </Notice>
      {isLean(scaled) && (
        <Notice
          kind="lean"
          message={t('adapt.lean', { bands: describeBands(scaled.leanBands, locale) })}
        />
      )}
    </>
  );
}
