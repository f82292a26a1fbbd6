export type Point = readonly [x: number, y: number];

/** As SVG, without the points in the middle of a level stretch. */
export function pathThrough(points: readonly Point[]): string {
  const corners = points.filter(([, y], i) => points[i - 1]?.[1] !== y || points[i + 1]?.[1] !== y);
  return `M${corners.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
