import type { Size } from '../hooks/useSize';
import type { LineStyle } from './plot';

export type Point = readonly [x: number, y: number];

/** One thing to draw, as plain data. */
export interface Shape {
  /** In SVG's notation. */
  path: string;
  color: string;
  /** With none, the path is filled. */
  strokeWidth?: number;
  dash?: readonly [on: number, off: number];
}

/** A whole drawing. Later shapes cover earlier ones. */
export interface Sketch {
  shapes: readonly Shape[];
  size: Size;
}

export const STROKES = {
  bold: { strokeWidth: 4.5 },
  plain: { strokeWidth: 2.25 },
  dashed: { strokeWidth: 2, dash: [6, 5] },
} as const satisfies Record<LineStyle['stroke'], Partial<Shape>>;

function coordinates([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Leaves out the points in the middle of a level stretch. */
export function pathThrough(points: readonly Point[]): string {
  const corners = points.filter(([, y], i) => points[i - 1]?.[1] !== y || points[i + 1]?.[1] !== y);
  return corners.length > 0 ? `M${corners.map(coordinates).join('L')}` : '';
}

export function circleAt([x, y]: Point, radius: number): string {
  const half = (across: number): string => `a${radius} ${radius} 0 1 0 ${across} 0`;
  return `M${coordinates([x - radius, y])}${half(2 * radius)}${half(-2 * radius)}z`;
}

export function lineThrough(points: readonly Point[], { color, stroke }: LineStyle): Shape {
  return { path: pathThrough(points), color, ...STROKES[stroke] };
}

export function uprightAt(x: number, top: number, bottom: number): string {
  return `M${coordinates([x, top])}V${bottom}`;
}

/** The thin dashed line that marks one place on the x axis. */
export function ruleAt(x: number, top: number, bottom: number, color: string): Shape {
  return { path: uprightAt(Math.round(x) - 0.5, top, bottom), color, strokeWidth: 1, dash: [3, 3] };
}
