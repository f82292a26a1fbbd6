import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption, Card, Row, Stat, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { NO_VALUE } from '../../modules/wording/describeJetting';
import {
  type Air,
  airDensity,
  densityAltitudeM,
  dewPointC,
  relativeDensityPct,
} from '../../modules/weather/air';
import type { Quantity } from '../../utils/units';

/** What follows from temperature, humidity and pressure. */
export function AirCard({ air }: { air: Air | null }): ReactNode {
  const { t, format } = useLocale();
  const density = air && airDensity(air);
  const shown = (quantity: Quantity, value: number | null, decimals?: number): string =>
    value === null ? NO_VALUE : format.measure(quantity, value, decimals);

  return (
    <Card role="group" aria-label={t('weather.derived')}>
      <View accessible>
        <Caption>{t('factors.airDensity')}</Caption>
        <Row align="baseline">
          <Text variant="display">
            {density === null ? NO_VALUE : format.amount('airDensity', density)}
          </Text>
          <Text tone="muted">{format.unit('airDensity').symbol}</Text>
        </Row>
      </View>
      <Row spread wrap>
        <Stat
          label={t('weather.relativeDensity')}
          value={shown('percent', density && relativeDensityPct(density), 1)}
        />
        <Stat
          label={t('weather.densityAltitude')}
          value={shown('length', density && densityAltitudeM(density))}
        />
        <Stat label={t('weather.dewPoint')} value={shown('temperature', air && dewPointC(air))} />
      </Row>
    </Card>
  );
}
