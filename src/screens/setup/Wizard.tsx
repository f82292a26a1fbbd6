import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { Panes } from '../../components/layout/Panes';
import { SaveButton } from '../../components/layout/SaveButton';
import { Screen } from '../../components/layout/Screen';
import { useSaveSetup } from '../../components/logbook/useSaveSetup';
import { KnownTrackField } from '../../components/track/KnownTrackField';
import { TrackFields } from '../../components/track/TrackFields';
import { Button } from '../../components/ui';
import { usePressureQuestion } from '../../components/weather/usePressureQuestion';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';
import { CarbPage } from './CarbPage';
import { EnginePage } from './EnginePage';
import { Preview } from './Preview';
import { RecommendationNotice } from './RecommendationNotice';
import type { StartingPoint } from './startingPoint';
import { Steps } from './Steps';
import { SwipedPage } from './SwipedPage';
import { useRecommendation } from './useRecommendation';
import { type Step, STEPS, useSetupForm } from './useSetupForm';
import { useUnfinishedSteps } from './useUnfinishedSteps';
import { WeatherPage } from './WeatherPage';

export function Wizard({ start }: { start: StartingPoint }): ReactNode {
  const { original } = start;
  const { t } = useLocale();
  const { isSplit, isTall } = useLayout();
  const navigation = useNavigation();
  const form = useSetupForm();
  const { isDirty } = useFormState({ control: form.control });
  const recommendation = useRecommendation(start.recommendation);
  const settlePressure = usePressureQuestion();
  const saver = useSaveSetup(original);
  const finish = useEditor(isDirty, () => navigation.dispatch(StackActions.popToTop()));

  const [step, setStep] = useState<Step>('engine');
  const previous = STEPS[STEPS.indexOf(step) - 1];
  const next = STEPS[STEPS.indexOf(step) + 1];
  const unfinished = useUnfinishedSteps();
  const isValid = unfinished.length === 0;

  const save = useLatestCallback(() =>
    finish(async () => {
      if (original && !isDirty) return true;
      const seen = JSON.stringify(form.getValues('carb'));
      if (!(await settlePressure())) return false;
      // The answer has rescaled a recommendation, which the user must see before it is saved.
      if (JSON.stringify(form.getValues('carb')) !== seen) {
        setStep('carb');
        return false;
      }
      const draft = await validated(form);
      return draft ? saver.save(draft) : false;
    }),
  );

  const steps = <Steps current={step} unfinished={unfinished} onChoose={setStep} />;

  return (
    <Screen
      title={t(original ? 'setup.edit' : 'setup.new')}
      leading="close"
      help={step}
      actions={
        next && <Button kind="quiet" label={t('common.save')} disabled={!isValid} onPress={save} />
      }
      footnote={
        unfinished.length > 0
          ? t('setup.unfinished', {
              steps: unfinished.map((each) => t(`setup.steps.${each}`)).join(', '),
            })
          : null
      }
      footer={
        <>
          {previous && (
            <Button
              grow
              icon="chevron-left"
              label={t('common.back')}
              onPress={() => setStep(previous)}
            />
          )}
          {next ? (
            <Button grow kind="primary" label={t('common.next')} onPress={() => setStep(next)} />
          ) : (
            <SaveButton disabled={!isValid} onPress={save} />
          )}
        </>
      }
    >
      {!isSplit && steps}
      <Panes pinned={(isSplit || isTall || step === 'carb') && <Preview original={original} />}>
        {isSplit && steps}
        <SwipedPage
          key={step}
          onSwipe={(direction) => setStep((direction === 'forward' ? next : previous) ?? step)}
        >
          {step === 'carb' && <RecommendationNotice {...recommendation} showsSource />}
          {step === 'engine' && (
            <EnginePage
              onUseRecommendation={(row) =>
                void recommendation.offer(row).then((isUsed) => isUsed && setStep('carb'))
              }
            />
          )}
          {step === 'carb' && <CarbPage saved={start.draft.carb} />}
          {step === 'weather' && (
            <WeatherPage
              showsDeltas={!isSplit && !isTall}
              notice={<RecommendationNotice {...recommendation} />}
            />
          )}
          {step === 'track' && <KnownTrackField />}
          {step === 'track' && <TrackFields />}
        </SwipedPage>
      </Panes>
    </Screen>
  );
}
