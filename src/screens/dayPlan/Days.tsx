import { uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Caption, Card, Notice, Segmented } from '../../components/ui';
import { OpenMeteoCredit } from '../../components/weather/OpenMeteoCredit';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectLikelyCarbs } from '../../modules/pit/fitted';
import { type Hour, hourOfDay } from '../../modules/weather/forecastHours';
import { describeRemark } from '../../modules/wording/describeAdvice';
import { DensityChart } from './DensityChart';
import { SpanRow } from './SpanRow';
import type { Plan } from './usePlan';

interface Props {
  plan: Plan;
  onOpenHour: (hour: Hour) => void;
}

/** The plan, one day at a time. */
export function Days({ plan, onOpenHour }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { days, reference, outOfRangeCount } = plan;
  const likely = useAppSelector((state) => selectLikelyCarbs(state, reference.engineId));
  const [chosenDay, setDay] = useState<string>();
  const { day = null, spans = [] } = days.find((each) => each.day === chosenDay) ?? days[0] ?? {};
  const remarks = spans.flatMap((span) => span.remarks.map((each) => describeRemark(each, locale)));
  // Once one row swaps a part, every row names that part, or the swap back is missed.
  const comparedWith = [...likely, ...days.flatMap((each) => each.spans.map(({ carb }) => carb))];

  return (
    <>
      <Segmented
        hideLabel
        label={t('dayPlan.day')}
        segments={days.map((each) => ({ value: each.day, label: format.weekday(each.day) }))}
        value={day}
        onChange={setDay}
      />
      {uniq(remarks).map((remark) => (
        <Notice key={remark} kind="caution" reveals={false} message={remark} />
      ))}
      <Card>
        {spans.map((span) => (
          <SpanRow
            key={span.hours[0]?.time}
            span={span}
            comparedWith={comparedWith}
            onOpenHour={onOpenHour}
          />
        ))}
        <Caption>{t('dayPlan.localTime')}</Caption>
      </Card>
      {outOfRangeCount > 0 && <Notice message={t('dayPlan.leftOut', { count: outOfRangeCount })} />}
      <Card>
        <DensityChart
          points={spans
            .flatMap((span) => span.hours)
            .map((hour) => ({ hour: hourOfDay(hour), airDensity: hour.air.density }))}
          reference={{ name: reference.name, airDensity: reference.air.density }}
        />
        <OpenMeteoCredit />
      </Card>
    </>
  );
}
