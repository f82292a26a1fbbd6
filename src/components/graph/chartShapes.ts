import type { Palette } from '../../context/theme';
import type { BandPoint, ChartData, ChartLine } from './chartData';
import type { ChartLayout } from './chartLayout';
import { markShapes } from './marks';
import type { Plot } from './plot';
import { circleAt, lineThrough, pathThrough, type Point, ruleAt, type Shape } from './shapes';

const DOT_RADIUS = 3;

function bandOutline(band: readonly BandPoint[], { x, y }: Plot): string {
  const edge = (side: 'low' | 'high'): Point[] => band.map((point) => [x(point.x), y(point[side])]);
  return pathThrough([...edge('high'), ...edge('low').reverse()]);
}

function lineShapes({ points, color, stroke = 'plain', hasDots }: ChartLine, plot: Plot): Shape[] {
  const places = points.map(([x, y]): Point => [plot.x(x), plot.y(y)]);
  const line = lineThrough(places, { color, stroke });
  if (!hasDots) return [line];
  return [line, { path: places.map((place) => circleAt(place, DOT_RADIUS)).join(''), color }];
}

export function chartShapes(
  { lines = [], band = [], rule, marks = [] }: ChartData,
  { upper, lower }: ChartLayout,
  palette: Palette,
): Shape[] {
  return [
    { path: bandOutline(band, upper), color: palette.primaryFill },
    ...(rule ? [ruleAt(upper.x(rule.x), upper.top - 4, lower.bottom, palette.muted)] : []),
    ...lines.flatMap((line) => lineShapes(line, line.isLower ? lower : upper)),
    ...markShapes(marks, upper, palette),
  ].filter(({ path }) => path !== '');
}
