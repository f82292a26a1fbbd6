import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEditor } from '../../components/hooks/useEditor';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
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
import { useAdvice } from './Advice';

interface Props {
  reference: Setup;
  air: Air;
  track: Track | undefined;
}

export function Actions({ reference, air, track }: Props): ReactNode {
  const { engineId, chosen, fitted } = useAdvice();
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

  // They keep their identity, so that a step renders neither button.
  const create = useLatestCallback(() => finish(createSetup));
  const fit = useLatestCallback(() => finish(confirmParts));

  return (
    <>
      <Button grow label={t('common.createSetup')} onPress={create} />
      <Button
        grow
        kind="primary"
        icon={staysIn ? 'check' : 'wrench-outline'}
        label={t(staysIn ? 'adapt.leftIn' : 'fitted.confirm')}
        onPress={fit}
      />
    </>
  );
}
