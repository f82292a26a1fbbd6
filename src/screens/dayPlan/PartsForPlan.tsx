import type { ReactNode } from 'react';
import { Card, Notice, Row, Stat, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { partsToBring, partsToBuy } from '../../modules/jetting/dayPlan';
import { describePart } from '../../modules/wording/describeJetting';
import type { Plan } from './usePlan';

/** What to bring for all the days, and what to buy. */
export function PartsForPlan({ plan: { days, fitted } }: { plan: Plan }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const spans = days.flatMap((day) => day.spans);
  const toBring = partsToBring(spans, fitted);
  const toBuy = partsToBuy(spans).map((part) => describePart(part, locale));

  return (
    <Card title={t('dayPlan.toBring')} role="group" aria-label={t('dayPlan.toBring')}>
      {toBring.length > 0 && (
        <Row wrap gap="lg" align="flex-start">
          {toBring.map(({ part, sizes }) => (
            <Stat key={part} label={t(`parts.lists.${part}`)} value={sizes.join(', ')} />
          ))}
        </Row>
      )}
      {toBuy.length > 0 && (
        <Notice isCompact kind="lean" message={t('dayPlan.toBuy', { parts: toBuy.join(', ') })} />
      )}
      {toBring.length + toBuy.length === 0 && (
        <Text tone="muted">{t('dayPlan.nothingToBring')}</Text>
      )}
    </Card>
  );
}
