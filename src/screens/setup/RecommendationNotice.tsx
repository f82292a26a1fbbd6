import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { AnswerNotices } from '../../components/jetting/AnswerNotices';
import { Button, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { describeLessons } from '../../modules/wording/describeAdvice';
import { describeSwaps } from '../../modules/wording/describeJetting';
import { useWizard } from './WizardProvider';

/** Says what the recommendation has done to the carburettor and, beside the parts, where it is from. */
export function RecommendationNotice(): ReactNode {
  const { step, entry, draft, enterParts } = useWizard();
  const { answer, runs } = draft;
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
    enterParts(own);
    setShown(null);
  };

  return (
    <>
      {(changes !== '' || step === 'carb') && (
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
