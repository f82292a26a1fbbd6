import { minBy, uniqBy } from 'es-toolkit';
import type { Palette } from '../../context/theme';
import type { Mark } from './chartData';
import type { Plot } from './plot';
import { circleAt, pathThrough, type Point, type Shape } from './shapes';

/** With more marks than this they are drawn small, and those that would cover each other as one. */
const CROWDED_ABOVE = 150;
const ROOMY = { radius: 5, cell: 1 };
const CROWDED = { radius: 3, cell: 6 };

function triangle(direction: 1 | -1): typeof circleAt {
  return ([x, y], radius) =>
    `${pathThrough([
      [x, y + direction * radius * 1.25],
      [x - radius * 1.25, y - direction * radius],
      [x + radius * 1.25, y - direction * radius],
    ])}z`;
}

/** In the key's order. The first is drawn on top, so that no other mark hides a lean one. */
export const MARK_KINDS = [
  { verdict: 'lean', tone: 'lean', icon: 'triangle-down', outline: triangle(1) },
  { verdict: 'good', tone: 'text', icon: 'circle', outline: circleAt },
  { verdict: 'rich', tone: 'rich', icon: 'triangle', outline: triangle(-1) },
  { verdict: null, tone: 'muted', icon: 'circle-outline', outline: circleAt },
] as const;

export function placeOf({ x, y }: Mark, plot: Plot): Point {
  return [plot.x(x), plot.y(y)];
}

/** One path for each kind of mark, however many marks there are. */
export function markShapes(marks: readonly Mark[], plot: Plot, palette: Palette): Shape[] {
  const { radius, cell } = marks.length > CROWDED_ABOVE ? CROWDED : ROOMY;
  const cellOf = ([x, y]: Point): number =>
    Math.round(y / cell) * Math.ceil(plot.right) + Math.round(x / cell);

  return MARK_KINDS.map(({ verdict, tone, outline }) => {
    const places = marks
      .filter((mark) => mark.verdict === verdict)
      .map((mark) => placeOf(mark, plot));
    const strokeWidth = verdict ? undefined : 1.5;
    return {
      path: uniqBy(places, cellOf)
        .map((place) => outline(place, radius - (strokeWidth ?? 0) / 2))
        .join(''),
      color: palette[tone],
      strokeWidth,
    };
  }).reverse();
}

/** The mark nearest to a place on the screen, if one is within `reach`. */
export function markNear(
  marks: readonly Mark[],
  plot: Plot,
  [x, y]: Point,
  reach: number,
): Mark | undefined {
  const distanceTo = (mark: Mark): number => Math.hypot(plot.x(mark.x) - x, plot.y(mark.y) - y);
  const nearest = minBy(marks, distanceTo);
  return nearest && distanceTo(nearest) <= reach ? nearest : undefined;
}
