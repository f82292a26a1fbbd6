import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption, Card, Row, Stat, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { DENSITY } from '../../modules/i18n/chosenUnits';
import { NO_VALUE } from '../../modules/wording/describeJetting';
import { densityAltitudeM, dewPointC, relativeDensityPct } from '../../modules/weather/air';
import type { Air } from '../../modules/weather/airValue';
import type { Quantity } from '../../utils/units';

/** What follows from the weather, in all the units for air. */
export function AirCard({ air }: { air: Air | null }): ReactNode {
  const { t, format } = useLocale();
  const density = air && air.density;
  const shown = (quantity: Quantity, value: number | null, decimals?: number): string =>
    value === null ? NO_VALUE : format.measure(quantity, value, decimals);

  return (
    <Card role="group" aria-label={t('weather.derived')}>
      <View accessible>
        <Caption>{t('factors.airDensity')}</Caption>
        <Row align="baseline">
          <Text variant="display">
            {density === null ? NO_VALUE : format.fixed(density, DENSITY.decimals)}
          </Text>
          <Text tone="muted">{DENSITY.symbol}</Text>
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
        <Stat
          label={t('weather.dewPoint')}
          value={shown('temperature', air?.conditions ? dewPointC(air.conditions) : null)}
        />
      </Row>
    </Card>
  );
}
