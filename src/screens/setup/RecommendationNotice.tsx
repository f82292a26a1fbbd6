import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { AnswerNotices } from '../../components/jetting/AnswerNotices';
import { Button, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import type { PartsEntry } from '../../modules/forms/setupParts';
import type { CarbDraft } from '../../modules/jetting/carb';
import { describeLessons } from '../../modules/wording/describeAdvice';
import { describeSwaps } from '../../modules/wording/describeJetting';
import type { Draft } from './useDraft';

interface Props extends Pick<Draft, 'answer' | 'runs'> {
  entry: PartsEntry;
  /** Also speaks up when the recommendation stands unchanged. */
  showsSource: boolean;
  onUndo: (parts: CarbDraft) => void;
}

/** Says what the recommendation has done to the carburettor. */
export function RecommendationNotice({
  entry,
  answer,
  runs,
  showsSource,
  onUndo,
}: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;

  // It outstays the first touch of a part, or the controls would jump under the user's finger.
  const [shown, setShown] = useState(answer && { ...entry, answer, runs });
  if (answer && answer !== shown?.answer) setShown({ ...entry, answer, runs });
  if (!shown?.recommendation) return null;

  const { own, recommendation } = shown;
  const changes = describeSwaps(recommendation.carb, shown.answer.carb, locale);
  const source = t(`recommendations.filled.${recommendation.from}`, {
    density: format.air(recommendation.airDensity),
  });

  const lesson =
    shown.answer.isChangedByRuns &&
    describeLessons(shown.answer.target.lessons, shown.runs, locale);

  const undo = (): void => {
    onUndo(own);
    setShown(null);
  };

  return (
    <>
      {(changes !== '' || showsSource) && (
        <Notice message={changes === '' ? source : t('recommendations.scaled', { changes })}>
          {!isEqual(own, shown.answer.carb) && (
            <Button grow icon="undo" label={t('common.undo')} disabled={!answer} onPress={undo} />
          )}
        </Notice>
      )}
      {lesson && <Notice message={lesson} />}
      <AnswerNotices answer={shown.answer} />
    </>
  );
}
