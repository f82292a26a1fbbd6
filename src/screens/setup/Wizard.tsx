import { StackActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { useEditedParts } from '../../components/jetting/useEditedParts';
import { useGraphRoom } from '../../components/jetting/useGraphRoom';
import { Panes } from '../../components/layout/Panes';
import { useSaveSetup } from '../../components/logbook/useSaveSetup';
import { Column } from '../../components/ui';
import { useVenueWeather } from '../../components/weather/useVenueWeather';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';
import { setupDraft, type Step, stepBeside } from '../../modules/forms/setupForm';
import { enteredParts, holdsOwnParts, withRecommendation } from '../../modules/forms/setupParts';
import type { SetupStart } from '../../modules/forms/setupStart';
import type { CarbDraft, Jetting } from '../../modules/jetting/carb';
import { CarbPage } from './CarbPage';
import { EnginePage } from './EnginePage';
import { Preview } from './Preview';
import { RecommendationNotice } from './RecommendationNotice';
import { Steps } from './Steps';
import { SwipedPage } from './SwipedPage';
import { TrackPage } from './TrackPage';
import { useDraft } from './useDraft';
import { usePages } from './usePages';
import { useSetupForm } from './useSetupForm';
import { WeatherPage } from './WeatherPage';
import { WizardFrame } from './WizardFrame';

export function Wizard({ start }: { start: SetupStart }): ReactNode {
  const { original } = start;
  const { t } = useLocale();
  const { isSplit, isTall } = useLayout();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useSetupForm();
  const weather = useVenueWeather();
  const saver = useSaveSetup(original);
  const { step, turnTo } = usePages();
  const [hasGraphRoom, onLayout] = useGraphRoom();

  const [entry, setEntry] = useState(start.parts);
  const draft = useDraft(entry);
  const hasNewParts = !isEqual(draft.parts, start.parts.own);
  const { isDirty } = useFormState({ control: form.control });
  const finish = useEditor(isDirty || hasNewParts, () =>
    navigation.dispatch(StackActions.popToTop()),
  );
  useEditedParts(draft.engineId ?? '', draft.carb, original ? hasNewParts : step !== 'engine');

  const enterParts = (parts: CarbDraft): void => setEntry(enteredParts(parts));

  // The first touch of a part ends a recommendation, so its air must be settled before that.
  const turn = useLatestCallback((to: Step) => {
    const needsAir = to === 'carb' ? draft.answer !== null : step === 'weather' && to === 'track';
    return turnTo(to, needsAir ? weather.settle : undefined);
  });

  const follow = useLatestCallback(async (row: Jetting) => {
    const question = {
      title: t('recommendations.replace.title'),
      message: t('recommendations.replace.message'),
      confirmLabel: t('recommendations.replace.confirm'),
      isDestructive: true,
    };
    if (holdsOwnParts(entry) && !(await confirm(question))) return;
    setEntry(withRecommendation(entry, row, 'table'));
    await turnTo('carb', weather.settle);
  });

  const saveAsShown = useLatestCallback((seenDensity: number | undefined) =>
    finish(async () => {
      const fields = await validated(form);
      if (!fields || !draft.carb) return false;
      if (!draft.answer || fields.air.density === seenDensity)
        return saver.save(setupDraft(fields, draft.carb));
      // New air has rescaled the recommendation, which the user must see before it is saved.
      await turnTo('carb');
      return false;
    }),
  );

  const save = useLatestCallback(async () => {
    if (await weather.settle()) saveAsShown(draft.airDensity);
    else await turnTo('weather');
  });

  const steps = (
    <Steps current={step} unfinished={draft.unfinished} hasTrack={draft.hasTrack} onChoose={turn} />
  );
  const notice = (
    <RecommendationNotice
      entry={entry}
      answer={draft.answer}
      runs={draft.runs}
      showsSource={step === 'carb'}
      onUndo={enterParts}
    />
  );
  const graph = <Preview draft={draft} original={original} />;
  const figures = <Preview draft={draft} original={original} isFiguresOnly />;
  const pinsGraph = isSplit || isTall || (step === 'carb' && hasGraphRoom);

  return (
    <WizardFrame
      isNew={!original}
      step={step}
      unfinished={draft.unfinished}
      isFetching={weather.request.isRunning}
      onTurn={turn}
      onSave={save}
    >
      {!isSplit && steps}
      <Column fill onLayout={onLayout}>
        <Panes pinned={pinsGraph ? graph : step === 'carb' && figures}>
          {isSplit && steps}
          <SwipedPage key={step} onSwipe={(pages) => turn(stepBeside(step, pages) ?? step)}>
            {step === 'engine' && <EnginePage opened={start.engine} onUseRecommendation={follow} />}
            {step === 'track' && <TrackPage />}
            {step === 'weather' ? (
              <WeatherPage weather={weather} notice={notice}>
                {!pinsGraph && draft.airDensity !== undefined && draft.carb && figures}
              </WeatherPage>
            ) : (
              notice
            )}
            {step === 'carb' && (
              <CarbPage parts={draft.parts} saved={start.draft.carb} onChange={enterParts}>
                {!pinsGraph && graph}
              </CarbPage>
            )}
          </SwipedPage>
        </Panes>
      </Column>
    </WizardFrame>
  );
}
