import type { ReactNode } from 'react';
import { StepButtons } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import type { CarbSetting } from '../../modules/jetting/differences';
import { isStepped, stepped } from '../../modules/pit/instructions';
import { selectParts } from '../../modules/preferences/partsListSlice';
import type { Advice } from './Advice';

interface Props {
  setting: CarbSetting;
  advice: Advice;
}

export function SettingSteps({
  setting,
  advice: { answer, chosen, fitted, step },
}: Props): ReactNode {
  const { t } = useLocale();
  const box = useAppSelector(selectParts);
  if (!isStepped(setting)) return null;

  const atHand = [answer.target.reference.carb, ...(fitted ? [fitted.carb] : [])];
  const lower = stepped(chosen.carb, setting, -1, box, atHand);
  const higher = stepped(chosen.carb, setting, 1, box, atHand);
  return (
    <StepButtons
      label={t(`factors.${setting}`)}
      onDecrease={lower && (() => step(lower))}
      onIncrease={higher && (() => step(higher))}
    />
  );
}
