import { StackActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { useEditedParts } from '../../components/jetting/useEditedParts';
import { useSaveSetup } from '../../components/logbook/useSaveSetup';
import { useVenueWeather, type VenueWeather } from '../../components/weather/useVenueWeather';
import { createRequiredContext } from '../../context/createRequiredContext';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { setupDraft, type Step } from '../../modules/forms/setupForm';
import {
  enteredParts,
  holdsOwnParts,
  type PartsEntry,
  withRecommendation,
} from '../../modules/forms/setupParts';
import type { SetupStart } from '../../modules/forms/setupStart';
import type { CarbDraft, Jetting } from '../../modules/jetting/carb';
import { type Draft, useDraft } from './useDraft';
import type { Pages } from './usePages';
import { useSetupForm } from './useSetupForm';

interface WizardState {
  start: SetupStart;
  step: Step;
  entry: PartsEntry;
  draft: Draft;
  weather: VenueWeather;
  enterParts: (parts: CarbDraft) => void;
  /** Takes the parts from a recommendation. */
  follow: (row: Jetting) => void;
  turn: (to: Step) => void;
  save: () => void;
}

const [WizardContext, useWizard] = createRequiredContext<WizardState>('Wizard');
export { useWizard };

type Props = PropsWithChildren<{ start: SetupStart; pages: Pages }>;

/** Holds what is entered. A change then renders what reads it, and not the screen around that. */
export function WizardProvider({ start, pages: { step, turnTo }, children }: Props): ReactNode {
  const { original } = start;
  const { t } = useLocale();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const form = useSetupForm();
  const weather = useVenueWeather();
  const saver = useSaveSetup(original);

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

  const wizard = { start, step, entry, draft, weather, enterParts, follow, turn, save };
  return <WizardContext value={wizard}>{children}</WizardContext>;
}
