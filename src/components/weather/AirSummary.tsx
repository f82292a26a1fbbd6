import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import type { Air } from '../../modules/weather/airValue';
import { describeAir, describeWhatIf } from '../../modules/wording/describeWeather';
import { dotted } from '../../utils/text';
import { Caption, Column, Row, Text } from '../ui';
import type { TargetAir } from './useTargetAir';
import { WeatherOrigin } from './WeatherOrigin';

export function WhatIfLabel({ whatIf }: Pick<TargetAir, 'whatIf'>): ReactNode {
  const locale = useLocale();
  return (
    whatIf && (
      <Text variant="label" tone="primary">
        {describeWhatIf(whatIf, locale)}
      </Text>
    )
  );
}

type Props = PropsWithChildren<{ air: Air; target: TargetAir }>;

/** The air in three lines: where, what, and from which source. Its children stand at the end. */
export function AirSummary({ air, target, children }: Props): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { track, surface, whatIf } = target;
  const { altitudeM } = air.place;
  return (
    <Column gap="none">
      <Row gap="none">
        <Column fill gap="none">
          <WhatIfLabel whatIf={whatIf} />
          <Caption>
            {dotted(
              track?.name ?? t('track.none'),
              altitudeM !== null && format.measure('length', altitudeM),
              t(`track.surfaces.${surface}`),
            )}
          </Caption>
        </Column>
        <Row gap="none" style={styles.buttons}>
          {children}
        </Row>
      </Row>
      <Text variant="heading" style={styles.under}>
        {describeAir(air, locale)}
      </Text>
      <WeatherOrigin hidesHeight air={air} />
    </Column>
  );
}

// The buttons reach over the card's padding and the line below, which leaves that line its width.
const styles = StyleSheet.create({
  buttons: { marginRight: -SPACE.md, marginVertical: -SPACE.md + 1 },
  under: { pointerEvents: 'none' },
});
