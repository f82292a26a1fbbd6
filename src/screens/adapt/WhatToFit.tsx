import type { ReactNode } from 'react';
import { RunsBehind } from '../../components/engine/RunsBehind';
import { SettingChange } from '../../components/jetting/SettingChange';
import { Caption, Card, Divider, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { BOXED_PARTS } from '../../modules/jetting/parts';
import { settingsToShow } from '../../modules/pit/instructions';
import { selectCountedRuns } from '../../modules/pit/judgedRuns';
import { describeLeanness, describeReasons } from '../../modules/wording/describeAdvice';
import { describePart } from '../../modules/wording/describeJetting';
import { dotted } from '../../utils/text';
import { MainJet } from './MainJet';
import { SettingSteps } from './SettingSteps';
import { StartingPoint } from './StartingPoint';
import type { Advice } from './Advice';

/** The answer, large enough to read at arm's length. */
export function WhatToFit({ advice }: { advice: Advice }): ReactNode {
  const locale = useLocale();
  const { engineId, answer, chosen, picked, fitted, comparedWith } = advice;
  const { reference } = answer.target;
  const runs = useAppSelector((state) => selectCountedRuns(state, engineId));
  const settings = settingsToShow(picked.build.carb, comparedWith);
  const unlisted = BOXED_PARTS.filter((part) => part !== 'mainJet' && !settings.includes(part)).map(
    (part) => describePart({ part, size: chosen.carb[part] }, locale),
  );
  const from = (fitted ?? reference).carb;

  return (
    <Card isHighlighted role="group" aria-label={locale.t('adapt.whatToFit')}>
      <StartingPoint engineId={engineId} fitted={fitted} />
      <Divider />
      <MainJet advice={advice} />
      {/* The rows are the picked option's, so that none goes from under a finger that is stepping. */}
      {settings.map((setting) => (
        <SettingChange key={setting} setting={setting} from={from} to={chosen.carb}>
          <SettingSteps setting={setting} advice={advice} />
        </SettingChange>
      ))}
      {!fitted && unlisted.length > 0 && <Caption tone="text">{dotted(...unlisted)}</Caption>}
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
