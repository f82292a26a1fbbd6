import { Circle, DashPathEffect, Line, Path, Rect } from '@shopify/react-native-skia';
import { sortBy } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';
import { usePalette } from '../../context/theme';
import { BAND_SPANS } from '../../modules/jetting/bands';
import { CURVE_STEP_PCT, type GraphView } from '../../modules/jetting/curve';
import { NEUTRAL_PCT } from '../../modules/jetting/deltas';
import { Drawing } from './Drawing';
import { Gridlines } from './Gridlines';
import { pathThrough } from './pathThrough';
import { type GraphLine, type Plot, STROKE_WIDTHS } from './plot';

export interface Curve extends GraphLine {
  values: number[];
}

interface Props {
  plot: Plot;
  curves: readonly Curve[];
  view: GraphView;
  throttlePct: number;
}

export function valueAt({ values }: Curve, throttlePct: number): number {
  return values[Math.round(throttlePct / CURVE_STEP_PCT)] ?? NaN;
}

export function GraphCanvas({ plot, curves, view, throttlePct }: Props): ReactNode {
  const palette = usePalette();
  const { x, y, left, right, bottom } = plot;

  // The bold line goes underneath, or it would hide a line that follows it.
  const lines = useMemo(
    () =>
      sortBy(curves, [({ stroke }) => -STROKE_WIDTHS[stroke]]).map(
        ({ key, values, color, stroke }) => (
          <Path
            key={key}
            path={pathThrough(values.map((value, index) => [x(index * CURVE_STEP_PCT), y(value)]))}
            color={color}
            style="stroke"
            strokeWidth={STROKE_WIDTHS[stroke]}
            strokeJoin="round"
          >
            {stroke === 'dashed' && <DashPathEffect intervals={[6, 5]} />}
          </Path>
        ),
      ),
    [curves, x, y],
  );

  return (
    <Drawing>
      {[BAND_SPANS.idle, BAND_SPANS.main].map(({ min, max }) => (
        <Rect
          key={min}
          x={x(min)}
          y={0}
          width={x(max) - x(min)}
          height={bottom}
          color={palette.inset}
        />
      ))}
      {view === 'delta' && (
        <Rect
          x={left}
          y={y(NEUTRAL_PCT)}
          width={right - left}
          height={y(-NEUTRAL_PCT) - y(NEUTRAL_PCT)}
          color={palette.neutralZone}
        />
      )}
      <Gridlines plot={plot} color={palette.line} />
      <Line
        p1={{ x: x(throttlePct), y: 22 }}
        p2={{ x: x(throttlePct), y: bottom }}
        color={palette.muted}
        strokeWidth={1}
      >
        <DashPathEffect intervals={[3, 3]} />
      </Line>
      {lines}
      {curves.map((curve) => (
        <Circle
          key={curve.key}
          cx={x(throttlePct)}
          cy={y(valueAt(curve, throttlePct))}
          r={4.5}
          color={curve.color}
        />
      ))}
    </Drawing>
  );
}
