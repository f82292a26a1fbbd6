import { sortBy } from 'es-toolkit';
import { CURVE_STEP_PCT, type GraphView } from '../../modules/jetting/curve';
import type { Range } from '../../utils/numbers';
import { extentOf, type GraphLine, type Plot } from './plot';
import { circleAt, lineThrough, type Point, ruleAt, type Shape, STROKES } from './shapes';

export const THROTTLE = { min: 0, max: 100 };

/** What the y axis always shows, and the steps that it grows by, so that most taps move only a line. */
const SCALES: Record<GraphView, { always: number[]; step: number }> = {
  index: { always: [0.93, 1.03], step: 0.05 },
  delta: { always: [-4, 4], step: 6 },
};

export interface Curve extends GraphLine {
  values: number[];
}

export function valueAt({ values }: Curve, throttlePct: number): number {
  return values[Math.round(throttlePct / CURVE_STEP_PCT)] ?? NaN;
}

export function rangeOf(curves: readonly Curve[], view: GraphView): Range {
  const { always, step } = SCALES[view];
  const { min, max } = extentOf(always.concat(...curves.map(({ values }) => values)));
  return { min: Math.floor(min / step) * step, max: Math.ceil(max / step) * step };
}

export function placesOf(values: readonly number[], { x, y }: Plot): Point[] {
  return values.map((value, index) => [x(index * CURVE_STEP_PCT), y(value)]);
}

/** The lines, and a dot on each where the rule reads them. */
export function curveShapes(
  curves: readonly Curve[],
  plot: Plot,
  throttlePct: number,
  ruleColor: string,
): Shape[] {
  const readX = plot.x(throttlePct);
  // The bold line goes underneath, or it would hide a line that follows it.
  const stacked = sortBy(curves, [({ stroke }) => -STROKES[stroke].strokeWidth]);
  return [
    ruleAt(readX, plot.top, plot.bottom, ruleColor),
    ...stacked.map((curve) => lineThrough(placesOf(curve.values, plot), curve)),
    ...stacked.map((curve) => ({
      path: circleAt([readX, plot.y(valueAt(curve, throttlePct))], 4.5),
      color: curve.color,
    })),
  ];
}
