import { partition } from 'es-toolkit';
import { interpolate, type Range } from '../../utils/numbers';
import type { Size } from '../hooks/useSize';
import type { Axis, ChartData, ChartLine } from './chartData';
import { createPlot, extentOf, MARGIN, type Plot, widen } from './plot';

/** The share of its span that an axis gains, so that nothing is drawn on its very edge. */
const AIR = 0.16;
const UPPER_LANE_SHARE = 0.56;
const LANE_GAP = 16;
const HEADROOM = 8;

export interface ChartLayout {
  upper: Plot;
  /** The lane over the x axis: `upper` itself, unless there are two. */
  lower: Plot;
}

function endsOf(range: Range | undefined): number[] {
  return range ? [range.min, range.max] : [];
}

/** Lines run from edge to edge, while marks, dots and the rule keep clear of the edges. */
function rangeAcross({ x: axis, lines = [], band = [], rule, marks = [] }: ChartData): Range {
  const xsOf = ({ points }: ChartLine): number[] => points.map(([x]) => x);
  const [dotted, plain] = partition(lines, ({ hasDots = false }) => hasDots);
  const inside = marks.map(({ x }) => x).concat(dotted.flatMap(xsOf), rule?.x ?? []);
  const flush = [...plain.flatMap(xsOf), ...band.map(({ x }) => x), ...endsOf(axis.range)];

  const whole = extentOf(inside.concat(flush));
  const air = ((whole.max - whole.min) * AIR) / 4;
  const { min, max } = extentOf(inside);
  const ends = inside.length > 0 ? [min - air, max + air] : [];
  return widen(extentOf([...flush, ...ends]), 0, axis.minSpan);
}

function rangeUp(axis: Axis, lines: readonly ChartLine[], others: readonly number[] = []): Range {
  const ys = lines.flatMap(({ points }) => points.map(([, y]) => y));
  return widen(extentOf(others.concat(ys, endsOf(axis.range))), AIR, axis.minSpan);
}

export function layOutChart(data: ChartData, { width, height }: Size): ChartLayout {
  const { x, y, lowerY, lines = [], band = [], rule, marks = [] } = data;
  const frame = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: rule || y.unit ? MARGIN.row : HEADROOM,
    bottom: height - MARGIN.row * (x.showsMixture ? 2 : 1),
  };
  const [lowerLines, upperLines] = partition(lines, ({ isLower }) => Boolean(lowerY && isLower));
  const across = rangeAcross(data);
  const heights = marks.map((mark) => mark.y).concat(band.flatMap(({ low, high }) => [low, high]));
  const up = rangeUp(y, upperLines, heights);

  if (!lowerY) {
    const plot = createPlot(frame, across, up);
    return { upper: plot, lower: plot };
  }
  const border = interpolate(frame.top, frame.bottom - LANE_GAP, UPPER_LANE_SHARE);
  return {
    upper: createPlot({ ...frame, bottom: border }, across, up),
    lower: createPlot({ ...frame, top: border + LANE_GAP }, across, rangeUp(lowerY, lowerLines)),
  };
}
