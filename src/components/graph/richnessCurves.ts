import { sortBy } from 'es-toolkit';
import { CURVE_STEP_PCT, type GraphView } from '../../modules/jetting/curve';
import type { Range } from '../../utils/numbers';
import type { Size } from '../hooks/useSize';
import { createPlot, extentOf, type GraphLine, MARGIN, type Plot } from './plot';
import { circleAt, lineThrough, type Point, ruleAt, type Shape, STROKES } from './shapes';

export const THROTTLE = { min: 0, max: 100 };
export const COMMON_INDEX = 1;

/** The y axis grows by these steps, so that most taps move a line and leave the axis alone. */
const DELTA_STEP_PCT = 8;
const INDEX_STEP = 0.15;

/** The index keeps this much more room than its lines need, or every dip would fill the graph. */
const INDEX_ROOM = 1.5;

/** Under this height the graph gives up its two rows of labels. */
const SLIM_UNDER = 100;
const SLIM_MARGIN = 6;

/** The rule stops short of the words at the foot of the graph. */
const FOOT = 10;

export interface Curve extends GraphLine {
  values: number[];
}

export function valueAt({ values }: Curve, throttlePct: number): number {
  return values[Math.round(throttlePct / CURVE_STEP_PCT)] ?? NaN;
}

function upTo(value: number, step: number): number {
  return Math.max(Math.ceil(value / step), 1) * step;
}

/** Always holds the reference's 0 %, or has the index's 1.0 in its middle. */
export function rangeOf(curves: readonly Curve[], view: GraphView): Range {
  const level = view === 'index' ? COMMON_INDEX : 0;
  const { min, max } = extentOf([level].concat(...curves.map(({ values }) => values)));
  if (view === 'delta') return { min: -upTo(-min, DELTA_STEP_PCT), max: upTo(max, DELTA_STEP_PCT) };
  const reach = upTo(Math.max(level - min, max - level) * INDEX_ROOM, INDEX_STEP);
  return { min: Math.max(level - reach, 0), max: level + reach };
}

export function plotOf({ width, height }: Size, range: Range): Plot {
  const margin = height < SLIM_UNDER ? SLIM_MARGIN : MARGIN.row;
  const frame = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: margin,
    bottom: height - margin,
  };
  return createPlot(frame, THROTTLE, range);
}

function placesOf(values: readonly number[], { x, y }: Plot): Point[] {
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
    ruleAt(readX, plot.top, plot.bottom - FOOT, ruleColor),
    ...stacked.map((curve) => lineThrough(placesOf(curve.values, plot), curve)),
    ...stacked.map((curve) => ({
      path: circleAt([readX, plot.y(valueAt(curve, throttlePct))], 4.5),
      color: curve.color,
    })),
  ];
}
