import { Circle, DashPathEffect, Line, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AxisLabel } from '../../components/graph/AxisLabel';
import { Drawing } from '../../components/graph/Drawing';
import { pathThrough, type Point } from '../../components/graph/pathThrough';
import { Gridlines } from '../../components/graph/Gridlines';
import { createPlot, type Plot } from '../../components/graph/plot';
import { Swatch } from '../../components/graph/Swatch';
import { useSize } from '../../components/hooks/useSize';
import { Caption, Heading, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';
import type { Setup } from '../../modules/logbook/setup';
import type { Hour } from '../../modules/weather/forecastHours';

const DAY_HOURS = { min: 0, max: 23 };
const HOUR_TICKS = [0, 6, 12, 18];
const MIN_SPAN = 0.05;

interface Props {
  hours: readonly Hour[];
  base: Setup;
}

function Chart({ plot, hours, base }: Props & { plot: Plot }): ReactNode {
  const { format } = useLocale();
  const palette = usePalette();
  const { x, y, left, right, bottom, yTicks } = plot;
  const points = hours.map(({ start, weather }): Point => [
    x(parseInt(start.time, 10)),
    y(weather.airDensity),
  ]);
  const baseY = y(base.airDensity);

  return (
    <>
      <Drawing>
        <Gridlines plot={plot} color={palette.line} />
        <Line
          p1={{ x: left, y: baseY }}
          p2={{ x: right, y: baseY }}
          color={palette.text}
          strokeWidth={2}
        >
          <DashPathEffect intervals={[6, 5]} />
        </Line>
        <Path
          path={pathThrough(points)}
          color={palette.edited}
          style="stroke"
          strokeWidth={2.5}
          strokeJoin="round"
        />
        {points.map(([cx, cy], index) => (
          <Circle key={index} cx={cx} cy={cy} r={3} color={palette.edited} />
        ))}
      </Drawing>
      {yTicks.map((tick) => (
        <AxisLabel key={tick} text={format.fixed(tick, 2)} x={left - 6} y={y(tick)} align="right" />
      ))}
      {HOUR_TICKS.map((tick) => (
        <AxisLabel
          key={tick}
          text={`${String(tick).padStart(2, '0')}:00`}
          x={x(tick)}
          y={bottom + 13}
        />
      ))}
    </>
  );
}

/** Air density through one day, beside the air that the base was jetted for. */
export function DensityChart({ hours, base }: Props): ReactNode {
  const { t, format } = useLocale();
  const palette = usePalette();
  const [size, onLayout] = useSize();
  const densities = hours.map(({ weather }) => weather.airDensity);
  const summary = t('dayPlan.densityRange', {
    min: format.amount('airDensity', Math.min(...densities)),
    max: format.measure('airDensity', Math.max(...densities)),
  });

  return (
    <>
      <Row spread wrap gap="xs">
        <Heading>{t('factors.airDensity')}</Heading>
        <Row shrink>
          <Swatch color={palette.text} stroke="dashed" />
          <Caption>{base.name}</Caption>
        </Row>
      </Row>
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.chart}>
        {size && (
          <Chart
            plot={createPlot(size, DAY_HOURS, [...densities, base.airDensity], MIN_SPAN)}
            hours={hours}
            base={base}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ chart: { height: 170, marginTop: -16 } });
