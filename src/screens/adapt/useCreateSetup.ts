import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { validated } from '../../components/fields/useValidatedForm';
import { useEditor } from '../../components/hooks/useEditor';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppStore } from '../../context/store';
import { hasTyping } from '../../modules/forms/venueForm';
import { isLean } from '../../modules/jetting/adaptation';
import { adaptedName } from '../../modules/logbook/names';
import { selectSetupNames } from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { saveSetup } from '../../modules/logbook/thunks';
import { describeLeanness } from './describeLeanness';
import { useTargetForm } from './useTargetForm';
import type { ChosenAdaptation } from './useAdaptation';

/** Saves the chosen option as a new setup. A lean one needs confirming. */
export function useCreateSetup(base: Setup, adaptation: ChosenAdaptation | null): () => void {
  const locale = useLocale();
  const { t } = locale;
  const { now } = useServices();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const store = useAppStore();
  const form = useTargetForm();

  const [weather, track] = useWatch({ control: form.control, name: ['weather', 'track'] });
  const finish = useEditor(hasTyping({ weather, track }), () =>
    navigation.dispatch(StackActions.popToTop()),
  );

  async function create(): Promise<boolean> {
    const target = await validated(form);
    if (!target || !adaptation) return false;
    const { chosen, plan } = adaptation;
    if (isLean(chosen)) {
      const isConfirmed = await confirm({
        title: t('adapt.createLean.title'),
        message: describeLeanness(chosen, plan, locale),
        confirmLabel: t('adapt.createLean.confirm'),
      });
      if (!isConfirmed) return false;
    }
    const { engineBrand, engineModel, fuel } = base;
    const name = adaptedName(
      base.name,
      now().toISOString(),
      selectSetupNames(store.getState()),
      locale,
    );
    store.dispatch(
      saveSetup({ name, engineBrand, engineModel, fuel, carb: chosen.carb, ...target }),
    );
    return true;
  }

  return () => finish(create);
}
