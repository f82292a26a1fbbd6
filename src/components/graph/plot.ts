import { type ScaleLinear, scaleLinear } from 'd3-scale';
import type { Jetting } from '../../modules/jetting/carb';
import type { Range } from '../../utils/numbers';
import type { Size } from '../hooks/useSize';

export interface LineStyle {
  color: string;
  stroke: 'bold' | 'plain' | 'dashed';
}

export interface GraphLine extends LineStyle {
  key: string;
  label: string;
  jetting: Jetting;
}

export const STROKE_WIDTHS = { bold: 4.5, plain: 2.25, dashed: 2 };

/** Where values land inside a chart. */
export interface Plot {
  left: number;
  right: number;
  bottom: number;
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  yTicks: number[];
}

const MARGIN = { left: 46, right: 6, top: 28, bottom: 22 };
const MIN_TICK_SPACING = 22;

/** As many round values as there is room for. */
function roomyTicks(y: ScaleLinear<number, number>): number[] {
  const isRoomy = ([first = 0, second]: number[]): boolean =>
    second === undefined || y(first) - y(second) >= MIN_TICK_SPACING;
  const choices = [5, 4, 3, 2].map((count) => y.ticks(count)).filter((ticks) => ticks.length > 1);
  return choices.find(isRoomy) ?? choices.at(-1) ?? [];
}

/** Fits the values with a little air, over at least `minSpan` so that noise never looks large. */
export function createPlot(
  { width, height }: Size,
  across: Range,
  values: readonly number[],
  minSpan: number,
): Plot {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const middle = (min + max) / 2;
  const reach = Math.max((max - min) * 1.08, minSpan) / 2;

  const { left, top } = MARGIN;
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const y = scaleLinear([middle - reach, middle + reach], [bottom - 6, top]);
  return {
    left,
    right,
    bottom,
    x: scaleLinear([across.min, across.max], [left, right]),
    y,
    yTicks: roomyTicks(y),
  };
}
