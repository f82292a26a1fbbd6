import { uniq } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { Caption, Card, Notice, Row, Segmented, Stat, Text } from '../../components/ui';
import { OpenMeteoCredit } from '../../components/weather/OpenMeteoCredit';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { isImplausible } from '../../modules/jetting/adaptation';
import { partsToBring, planSpans } from '../../modules/jetting/dayPlan';
import type { Setup } from '../../modules/logbook/setup';
import { selectParts } from '../../modules/preferences/partsListSlice';
import type { Hour } from '../../modules/weather/forecastHours';
import { DensityChart } from './DensityChart';
import { SpanRow } from './SpanRow';

interface Props {
  base: Setup;
  hours: readonly Hour[];
  onOpenHour: (hour: Hour) => void;
}

export function Plan({ base, hours, onOpenHour }: Props): ReactNode {
  const { t, format } = useLocale();
  const parts = useAppSelector(selectParts);
  const spans = useMemo(() => planSpans(base, hours, parts), [base, hours, parts]);
  const toBring = partsToBring(spans, base.carb);
  // Once one row swaps a needle, atomiser or idle jet, every row names them, or a swap back is missed.
  const isRebuilt = toBring.some(({ part }) => part !== 'mainJet');

  const days = uniq(spans.map((span) => span.day));
  const [chosenDay, setDay] = useState<string>();
  const day = days.find((each) => each === chosenDay) ?? days[0] ?? null;
  const daySpans = spans.filter((span) => span.day === day);

  return (
    <>
      {hours.some(({ weather }) => isImplausible(base, weather.airDensity)) && (
        <Notice kind="caution" message={t('adapt.implausible')} />
      )}
      <Card title={t('dayPlan.toBring')} role="group" aria-label={t('dayPlan.toBring')}>
        {toBring.length === 0 && <Text tone="muted">{t('dayPlan.nothingToBring')}</Text>}
        {toBring.map(({ part, sizes }) => (
          <Stat key={part} label={t(`parts.lists.${part}`)} value={sizes.join(', ')} />
        ))}
      </Card>
      <Segmented
        hideLabel
        label={t('dayPlan.day')}
        segments={days.map((value) => ({ value, label: format.weekday(value) }))}
        value={day}
        onChange={setDay}
      />
      <Card>
        <DensityChart hours={daySpans.flatMap((span) => span.hours)} base={base} />
        {daySpans.map((span) => (
          <SpanRow
            key={span.hours[0]?.time}
            span={span}
            fitted={isRebuilt ? null : base.carb}
            onOpenHour={onOpenHour}
          />
        ))}
      </Card>
      <Row spread wrap gap="xs">
        <Caption>{t('dayPlan.localTime')}</Caption>
        <OpenMeteoCredit />
      </Row>
    </>
  );
}
