import type { ReactNode } from 'react';
import { Badge, Card, RadioRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { describeCarb } from '../../modules/wording/describeJetting';
import { isLean } from '../../modules/jetting/adaptation';
import type { Carb } from '../../modules/jetting/carb';
import type { ChosenAdaptation } from './useAdaptation';

/** The ways to meet the new air, each with how far it strays from the base's curve. */
export function Options({
  plan,
  chosen,
  choose,
  fitted,
}: ChosenAdaptation & { fitted: Carb }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  return (
    <Card isFlush role="radiogroup" aria-label={t('adapt.choose')}>
      {plan.options.map((option) => (
        <RadioRow
          key={option.kind}
          title={t(`adapt.options.${option.kind}`)}
          detail={describeCarb(option.carb, fitted, locale)}
          isChecked={option.kind === chosen.kind}
          onPress={() => choose(option)}
        >
          {isLean(option) ? (
            <Badge tone="lean" label={t('verdicts.lean')} />
          ) : (
            <Badge tone="text" label={`±${format.fixed(option.worstErrorPct, 1)}\u00a0%`} />
          )}
        </RadioRow>
      ))}
    </Card>
  );
}
