import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEditor } from '../../components/hooks/useEditor';
import { Button } from '../../components/ui';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { isSameCarb } from '../../modules/jetting/differences';
import type { Setup } from '../../modules/logbook/setup';
import type { Track } from '../../modules/logbook/track';
import { saveAdapted } from '../../modules/pit/adaptedSetup';
import { confirmFitted } from '../../modules/pit/fitted';
import { chooseVenue } from '../../modules/pit/venue';
import type { Air } from '../../modules/weather/airValue';
import { describeLeanness } from '../../modules/wording/describeAdvice';
import type { Advice } from './useAdvice';

interface Props {
  advice: Advice;
  reference: Setup;
  air: Air;
  track: Track | undefined;
}

export function Actions({
  advice: { engineId, chosen, fitted },
  reference,
  air,
  track,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const finish = useEditor(false, () => navigation.dispatch(StackActions.popToTop()));
  const staysIn = fitted !== null && isSameCarb(fitted.carb, chosen.carb);

  function confirmParts(): true {
    dispatch(confirmFitted(engineId, chosen.carb));
    dispatch(chooseVenue());
    return true;
  }

  async function createSetup(): Promise<boolean> {
    const mayCreate =
      !chosen.isLean ||
      (await confirm({
        title: t('adapt.createLean.title'),
        message: describeLeanness(chosen, locale),
        confirmLabel: t('adapt.createLean.confirm'),
      }));
    if (mayCreate)
      dispatch(saveAdapted(reference, { carb: chosen.carb, air, track: track ?? null }, locale));
    return mayCreate;
  }

  return (
    <>
      <Button grow label={t('common.createSetup')} onPress={() => finish(createSetup)} />
      <Button
        grow
        kind="primary"
        icon={staysIn ? 'check' : 'wrench-outline'}
        label={t(staysIn ? 'adapt.leftIn' : 'fitted.confirm')}
        onPress={() => finish(confirmParts)}
      />
    </>
  );
}
