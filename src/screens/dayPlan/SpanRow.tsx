import type { ReactNode } from 'react';
import { Caption, Column, Divider, Row, Text, Touchable } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { describeCarb } from '../../modules/wording/describeJetting';
import type { Carb } from '../../modules/jetting/carb';
import type { Span } from '../../modules/jetting/dayPlan';
import type { Hour } from '../../modules/weather/forecastHours';

interface Props {
  span: Span;
  /** Its needle, atomiser and idle jet go without saying. */
  fitted: Carb | null;
  onOpenHour: (hour: Hour) => void;
}

export function SpanRow({ span, fitted, onOpenHour }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { t, format } = locale;
  const times = `${span.startTime}–${span.endTime}`;

  return (
    <>
      <Divider />
      <Row role="group" aria-label={times} wrap spread>
        <Column gap="none" style={styles.jetting}>
          <Caption>{times}</Caption>
          <Text variant="heading">{describeCarb(span.carb, fitted, locale)}</Text>
          {span.isLean && <Caption tone="lean">{t('dayPlan.lean')}</Caption>}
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
              <Caption>{format.measure('temperature', hour.weather.tempC, 0)}</Caption>
            </Touchable>
          ))}
        </Row>
      </Row>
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
