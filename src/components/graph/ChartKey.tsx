import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { Caption, Icon, Row } from '../ui';
import type { ChartData } from './chartData';
import { MARK_KINDS } from './marks';
import { Swatch } from './Swatch';

export function ChartKey({
  lines = [],
  marks = [],
}: Pick<ChartData, 'lines' | 'marks'>): ReactNode {
  const { t } = useLocale();
  const named = lines.filter(({ label }) => label !== undefined);
  // The three verdicts are explained together, whichever of them the chart holds.
  const kinds = MARK_KINDS.filter(({ verdict }) =>
    marks.some((mark) => (mark.verdict === null) === (verdict === null)),
  );
  if (named.length + kinds.length === 0) return null;

  return (
    <Row wrap gap="none" style={styles.key}>
      {kinds.map(({ verdict, icon, tone }) => (
        <Row key={icon} gap="xs">
          <Icon name={icon} tone={tone} size={13} />
          <Caption>{t(`graph.marks.${verdict ?? 'none'}`)}</Caption>
        </Row>
      ))}
      {named.map(({ label, color, stroke = 'plain' }, index) => (
        <Row key={index} shrink>
          <Swatch color={color} stroke={stroke} />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ key: { columnGap: SPACE.lg } });
