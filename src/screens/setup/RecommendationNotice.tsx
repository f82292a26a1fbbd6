import { type ReactNode, useState } from 'react';
import { Button, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { describeBands, describeSwaps } from '../../modules/wording/describeJetting';
import { isLean } from '../../modules/jetting/adaptation';
import type { RecommendationState } from './useRecommendation';

interface Props extends RecommendationState {
  /** Also speaks up when the table's values stand unchanged. */
  showsSource?: boolean;
}

/** Says what the recommendation has done to the carburettor. */
export function RecommendationNotice({ applied, undoScaling, showsSource }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;

  // It outstays the first touch of a part, or the controls would jump under the user's finger.
  const [shown, setShown] = useState(applied);
  if (applied && applied !== shown) setShown(applied);
  if (!shown) return null;

  function undo(): void {
    undoScaling();
    setShown(null);
  }

  const { row, scaled } = shown;
  const changes = scaled && describeSwaps(row.carb, scaled.carb, locale);
  if (!scaled || !changes) {
    const density = format.measure('airDensity', row.airDensity);
    return (
      showsSource && (
        <Notice
          message={t('source' in row ? 'recommendations.filled' : 'recommendations.filledFromRun', {
            density,
          })}
        />
      )
    );
  }
  return (
    <>
      <Notice message={t('recommendations.scaled', { changes })}>
        <Button grow icon="undo" label={t('common.undo')} disabled={!applied} onPress={undo} />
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
