import type { ReactNode } from 'react';
import { ComparisonCard } from '../../components/graph/ComparisonCard';
import { Caption, Notice, WhenReached } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { inTargetAir } from '../../modules/jetting/target';
import { describeRemark, describeRemedy } from '../../modules/wording/describeAdvice';
import { Options } from './Options';
import { InTheWet } from './PastRuns';
import { type Advice, useAdvice } from './Advice';
import { WhatToFit } from './WhatToFit';
import { WhichIsIn } from './WhichIsIn';

function BeforeAndAfter({ advice: { answer, chosen, fitted } }: { advice: Advice }): ReactNode {
  const { t } = useLocale();
  const { target } = answer;
  const before = (fitted ?? target.reference).carb;
  return (
    <ComparisonCard
      subject={{ label: t('graph.lines.after'), jetting: inTargetAir(chosen.carb, target) }}
      before={{ label: t('graph.lines.before'), jetting: inTargetAir(before, target) }}
      reference={{ label: t('common.reference'), jetting: target.reference }}
    >
      <Caption>{t('adapt.remains')}</Caption>
    </ComparisonCard>
  );
}

export function AnswerCards({ isWet }: { isWet: boolean }): ReactNode {
  const advice = useAdvice();
  const locale = useLocale();
  const { engineId, answer, fitted } = advice;
  const remarks = answer.remarks.map((remark) => describeRemark(remark, locale));

  return (
    <>
      {remarks.length > 0 && <Notice kind="caution" reveals={false} message={remarks.join('\n')} />}
      <WhatToFit advice={advice} />
      {answer.isLean && <Notice kind="lean" message={describeRemedy(answer, locale)} />}
      {isWet && <InTheWet engineId={engineId} airDensity={answer.target.airDensity} />}
      <Options advice={advice} />
      {!fitted && advice.likely[0]?.from === 'fitted' && (
        <WhenReached>
          <WhichIsIn advice={advice} />
        </WhenReached>
      )}
      <WhenReached>
        <BeforeAndAfter advice={advice} />
      </WhenReached>
    </>
  );
}
