import type { ReactNode } from 'react';
import { ComparisonCard } from '../../components/graph/ComparisonCard';
import { Caption, Notice } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { describePart } from '../../modules/wording/describeJetting';
import { isImplausible, isLean } from '../../modules/jetting/adaptation';
import type { Setup } from '../../modules/logbook/setup';
import { describeLeanness } from './describeLeanness';
import { Options } from './Options';
import type { ChosenAdaptation } from './useAdaptation';
import { WhatToFit } from './WhatToFit';
import { WhatWorked } from './WhatWorked';

export function Answer({ base, ...adaptation }: ChosenAdaptation & { base: Setup }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { plan, chosen } = adaptation;
  const { airDensity } = chosen;

  return (
    <>
      {isImplausible(base, airDensity) && (
        <Notice kind="caution" message={t('adapt.implausible')} />
      )}
      <WhatToFit base={base} plan={plan} chosen={chosen} />
      {isLean(chosen) && <Notice kind="lean" message={describeLeanness(chosen, plan, locale)} />}
      {plan.options.length > 1 && <Options fitted={base.carb} {...adaptation} />}
      {plan.missingPart && !isLean(plan.selected) && (
        <Notice
          message={t('advisor.missingPart', { part: describePart(plan.missingPart, locale) })}
        />
      )}
      <ComparisonCard
        subject={{ label: t('graph.lines.after'), jetting: chosen }}
        before={{ label: t('graph.lines.before'), jetting: { ...base, airDensity } }}
        reference={{ label: base.name, jetting: base }}
      >
        <Caption>{t('adapt.remains')}</Caption>
      </ComparisonCard>
      <WhatWorked engine={base} airDensity={airDensity} />
    </>
  );
}
