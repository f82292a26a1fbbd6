import { changePct, sequence } from '../../utils/numbers';
import type { Jetting } from './carb';
import { richness } from './richness';

export const GRAPH_VIEWS = ['index', 'delta'] as const;
export type GraphView = (typeof GRAPH_VIEWS)[number];

/** Close enough to look smooth, and on every corner where two bands meet. */
export const CURVE_STEP_PCT = 2.5;

const THROTTLES_PCT = sequence({ min: 0, max: 100 }, CURVE_STEP_PCT);

/** Jettings never change in place, so each one's curve is worked out once. */
const curves = new WeakMap<Jetting, number[]>();

function indexCurve(jetting: Jetting): number[] {
  const curve =
    curves.get(jetting) ?? THROTTLES_PCT.map((throttlePct) => richness(jetting, throttlePct));
  curves.set(jetting, curve);
  return curve;
}

/** A value for every `CURVE_STEP_PCT` of throttle: the index, or % against another jetting. */
export function curveOf(jetting: Jetting, against?: Jetting): number[] {
  const curve = indexCurve(jetting);
  if (!against) return curve;
  const base = indexCurve(against);
  return curve.map((value, index) => changePct(value, base[index] ?? value));
}
