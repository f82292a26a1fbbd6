import type { ReactNode } from 'react';
import { RunsBehind } from '../../components/engine/RunsBehind';
import { SettingChange } from '../../components/jetting/SettingChange';
import { Card, Divider, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { settingsToShow } from '../../modules/pit/instructions';
import { selectCountedRuns } from '../../modules/pit/judgedRuns';
import { describeLeanness, describeReasons } from '../../modules/wording/describeAdvice';
import { MainJet } from './MainJet';
import { SettingSteps } from './SettingSteps';
import { StartingPoint } from './StartingPoint';
import type { Advice } from './useAdvice';

/** The answer, large enough to read at arm's length. */
export function WhatToFit({ advice }: { advice: Advice }): ReactNode {
  const locale = useLocale();
  const { engineId, answer, chosen, picked, fitted } = advice;
  const { reference } = answer.target;
  const runs = useAppSelector((state) => selectCountedRuns(state, engineId));
  const from = (fitted ?? reference).carb;

  return (
    <Card isHighlighted role="group" aria-label={locale.t('adapt.whatToFit')}>
      <StartingPoint engineId={engineId} fitted={fitted} />
      <Divider />
      <MainJet advice={advice} />
      {/* The rows are the picked option's, so that none goes from under a finger that is stepping. */}
      {settingsToShow(picked.build.carb, [from, reference.carb]).map((setting) => (
        <SettingChange key={setting} setting={setting} from={from} to={chosen.carb}>
          <SettingSteps setting={setting} advice={advice} />
        </SettingChange>
      ))}
      {chosen.isLean && <Notice isCompact kind="lean" message={describeLeanness(chosen, locale)} />}
      <Divider />
      <RunsBehind
        engineId={engineId}
        lessons={answer.target.lessons}
        text={describeReasons(answer.target, runs, locale)}
      />
    </Card>
  );
}
