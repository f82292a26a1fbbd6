import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE, type Tone } from '../../context/theme';
import { Caption, Row, Text } from '../ui';
import type { GraphLine } from './plot';
import { Swatch } from './Swatch';

/** Up to this many lines, names are cut so that all fit. With more, the row scrolls. */
const MAX_SQUEEZED = 4;

export interface LineReading extends Omit<GraphLine, 'jetting'> {
  text: string;
  tone: Tone;
}

const Cell = memo(function Cell({
  label,
  color,
  stroke,
  text,
  tone,
  isSqueezed,
}: Omit<LineReading, 'key'> & { isSqueezed: boolean }): ReactNode {
  return (
    <View style={[styles.cell, isSqueezed ? styles.squeezed : styles.roomy]}>
      <Row gap="xs">
        <Swatch color={color} stroke={stroke} />
        <Caption numberOfLines={1}>{label}</Caption>
      </Row>
      <Text variant="heading" tone={tone}>
        {text}
      </Text>
    </View>
  );
});

interface Props {
  throttlePct: number;
  readings: readonly LineReading[];
}

/** Every line's value at one throttle opening. It is also the graph's key. */
export function Readout({ throttlePct, readings }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('graph.readout')}
      tabIndex={0}
      style={styles.strip}
      contentContainerStyle={styles.cells}
    >
      <View style={styles.throttle}>
        <Caption>{t('graph.throttle')}</Caption>
        <Text variant="heading">{throttlePct} %</Text>
      </View>
      {readings.map(({ key, ...reading }) => (
        <Cell key={key} isSqueezed={readings.length <= MAX_SQUEEZED} {...reading} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  cells: { flexGrow: 1, gap: SPACE.sm },
  throttle: { flexGrow: 0.5 },
  cell: { flexGrow: 1 },
  roomy: { maxWidth: 176 },
  squeezed: { width: 64 },
});
