import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/theme';
import { useSize } from '../hooks/useSize';
import { Column } from '../ui';
import { XAxis, YAxis } from './Axes';
import { AxisLabel } from './AxisLabel';
import type { ChartData } from './chartData';
import { ChartKey } from './ChartKey';
import { layOutChart } from './chartLayout';
import { chartShapes } from './chartShapes';
import { Drawing } from './Drawing';
import { MarkPicker } from './MarkPicker';

interface Props extends ChartData {
  /** The chart in words, for whoever cannot see it. */
  summary: string;
  height?: number;
  /** With these two, a mark can be opened. */
  describeMark?: (id: string) => string;
  onOpen?: (id: string) => void;
}

/** Lines, a band, a rule and marks on one pair of axes, with their key. */
export function Chart({ summary, height = 200, describeMark, onOpen, ...data }: Props): ReactNode {
  const palette = usePalette();
  const [size, onLayout] = useSize();
  const { x, y, lowerY, lines, rule, marks } = data;
  const layout = size ? layOutChart(data, size) : undefined;

  return (
    <Column gap="xs">
      <View onLayout={onLayout} style={{ height }}>
        {size && layout && (
          <>
            <YAxis plot={layout.upper} axis={y} />
            {lowerY && <YAxis plot={layout.lower} axis={lowerY} />}
            <XAxis plot={layout.lower} axis={x} />
            {rule && <AxisLabel text={rule.label} x={layout.upper.x(rule.x)} y={8} />}
            <Drawing size={size} shapes={chartShapes(data, layout, palette)} />
          </>
        )}
        {marks?.length && describeMark && onOpen ? (
          <MarkPicker
            label={summary}
            marks={marks}
            plot={layout?.upper}
            describeMark={describeMark}
            onOpen={onOpen}
          />
        ) : (
          <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <ChartKey lines={lines} marks={marks} />
    </Column>
  );
}
