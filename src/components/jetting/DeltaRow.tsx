import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS } from '../../context/theme';
import { NO_VALUE } from '../../modules/wording/describeJetting';
import { type Delta, DELTA_THROTTLES_PCT, mixtureOf } from '../../modules/jetting/deltas';
import { roundTo } from '../../utils/numbers';
import { Caption, Row, Text } from '../ui';
import { toneOf } from './toneOf';

const DeltaCell = memo(function DeltaCell({
  throttlePct,
  pct,
}: {
  throttlePct: number;
  pct?: number;
}): ReactNode {
  const styles = useStyles();
  const { t, format } = useLocale();
  const mixture = mixtureOf(pct ?? 0);
  const delta = pct === undefined ? NO_VALUE : format.signed(pct);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`deltas.${mixture}`, { throttle: throttlePct, delta })}
      style={[styles.cell, styles[mixture]]}
    >
      <Caption>{throttlePct} %</Caption>
      <Text variant="strong" tone={toneOf(pct ?? 0)}>
        {delta}
      </Text>
    </View>
  );
});

/** With no deltas it shows dashes, so that nothing moves when they arrive. */
export function DeltaRow({ deltas }: { deltas: readonly Delta[] | null }): ReactNode {
  return (
    <Row gap="xs" wrap>
      {DELTA_THROTTLES_PCT.map((throttlePct, index) => {
        const delta = deltas?.[index];
        return (
          <DeltaCell
            key={throttlePct}
            throttlePct={throttlePct}
            pct={delta && roundTo(delta.pct, 1)}
          />
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  cell: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
  },
  neutral: { backgroundColor: palette.inset },
  rich: { backgroundColor: palette.richFill },
  lean: { backgroundColor: palette.leanFill },
}));
