import type { ReactNode } from 'react';
import { Caption, Column, Divider, Row, Text, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import type { Carb } from '../../modules/jetting/carb';
import type { PlannedSpan } from '../../modules/pit/plan';
import type { Hour } from '../../modules/weather/forecastHours';
import { describeLeanness, describeRemedy } from '../../modules/wording/describeAdvice';
import { describeCarb } from '../../modules/wording/describeJetting';

interface Props {
  span: PlannedSpan;
  /** Parts that it shares with all of these go without saying. */
  comparedWith: readonly Carb[];
  onOpenHour: (hour: Hour) => void;
}

export function SpanRow({ span, comparedWith, onOpenHour }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { t, format } = locale;
  const times = `${span.hours[0]?.start.time}–${span.hours.at(-1)?.end.time.replace(/^00:00/, '24:00')}`;

  return (
    <>
      <Row role="group" aria-label={times} wrap spread>
        <Column gap="none" style={styles.jetting}>
          <Caption>{times}</Caption>
          <Text variant="heading">{describeCarb(span.carb, comparedWith, locale)}</Text>
          {span.isLean && (
            <Caption tone="lean">{`${describeLeanness(span, locale)} ${describeRemedy(span, locale)}`}</Caption>
          )}
        </Column>
        <Row wrap shrink gap="xs">
          {span.hours.map((hour) => (
            <Touchable
              key={hour.time}
              aria-label={t('dayPlan.openHour', { time: hour.start.time })}
              onPress={() => onOpenHour(hour)}
              style={styles.hour}
            >
              <Text variant="label" tone="primary">
                {hour.start.time}
              </Text>
              {hour.air.conditions && (
                <Caption>{format.measure('temperature', hour.air.conditions.tempC, 0)}</Caption>
              )}
            </Touchable>
          ))}
        </Row>
      </Row>
      <Divider />
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  jetting: { flexShrink: 1 },
  hour: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: palette.inset,
  },
}));
