import { type ScaleLinear, scaleLinear } from 'd3-scale';
import type { Jetting } from '../../modules/jetting/carb';
import type { Range } from '../../utils/numbers';

export interface LineStyle {
  color: string;
  stroke: 'bold' | 'plain' | 'dashed';
}

export interface GraphLine extends LineStyle {
  key: string;
  label: string;
  jetting: Jetting;
}

export type Scale = ScaleLinear<number, number>;

export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Where values land inside a chart. */
export interface Plot extends Frame {
  x: Scale;
  y: Scale;
}

/** The room that the axes' labels take around a plot. */
export const MARGIN = { left: 46, right: 6, row: 22 };

export function createPlot(frame: Frame, across: Range, up: Range): Plot {
  return {
    ...frame,
    x: scaleLinear([across.min, across.max], [frame.left, frame.right]),
    y: scaleLinear([up.min, up.max], [frame.bottom, frame.top]),
  };
}

export function extentOf(values: readonly number[]): Range {
  let min = values[0] ?? 0;
  let max = min;
  for (const value of values) {
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

/** Grows a range about its middle by a share of itself, and to at least `minSpan`. */
export function widen({ min, max }: Range, share: number, minSpan: number): Range {
  const extra = Math.max((max - min) * share, minSpan - (max - min)) / 2;
  return { min: min - extra, max: max + extra };
}

/** As many round values as fit `spacing` apart, and two where the range holds two. */
export function roomyTicks(scale: Scale, spacing: number, isWhole = false): number[] {
  const choices = [8, 5, 4, 3, 2]
    .map((count) => scale.ticks(count).filter((tick) => !isWhole || Number.isInteger(tick)))
    .filter((ticks) => ticks.length > 1);
  const isRoomy = ([first = 0, second = 0]: number[]): boolean =>
    Math.abs(scale(first) - scale(second)) >= spacing;
  return choices.find(isRoomy) ?? choices.at(-1) ?? [];
}
