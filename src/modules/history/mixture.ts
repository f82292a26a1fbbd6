import { roundTo } from '../../utils/numbers';
import { BAND_PROBES_PCT } from '../jetting/bands';
import { deltaPct } from '../jetting/deltas';
import type { LogState } from '../logbook/logbook';
import { hasKnownAir, type Run, type Surface, type Verdict } from '../logbook/run';
import { selectReferenceOf } from '../logbook/selectors';
import { jettingOf } from '../logbook/setup';
import { verdictsOf } from '../logbook/verdicts';
import { selectRunsOnDayOf } from '../pit/runsAround';
import { surfaceOf } from './runFilter';

export const CHARTED_FIGURES = ['peakExhaustC', 'bestLapS'] as const;
export type ChartedFigure = (typeof CHARTED_FIGURES)[number];

/** More marks than this hide each other. */
const MAX_CHARTED_RUNS = 150;

// Both are estimates.
const LEANER_PCT = 2;
const COOLER_C = 10;

export interface MixturePoint {
  run: Run;
  /** At full throttle, against the reference of the run's own engine. */
  mixturePct: number;
  value: number;
  verdict: Verdict | null;
}

/** The latest of these runs on one surface. Laps compare only at one track: the latest one's. */
export function mixturePoints(
  state: LogState,
  runs: readonly Run[],
  figure: ChartedFigure,
  surface: Surface,
): MixturePoint[] {
  const points: MixturePoint[] = [];
  for (const run of runs) {
    const value = run[figure];
    const isElsewhere = figure === 'bestLapS' && run.trackId !== (points[0]?.run ?? run).trackId;
    if (value === null || isElsewhere || surfaceOf(run) !== surface || !hasKnownAir(run)) continue;
    const reference = selectReferenceOf(state, run.engineId);
    if (!reference) continue;

    const mixturePct = deltaPct(jettingOf(run), jettingOf(reference), BAND_PROBES_PCT.main);
    points.push({ run, mixturePct, value, verdict: verdictsOf(run).main });
    if (points.length === MAX_CHARTED_RUNS) break;
  }
  return points;
}

/** Leaner should run hotter. Cooler instead is a sign of detonation, which lowers exhaust temperature. */
export function selectNeedsPistonCheck(state: LogState, run: Run): boolean {
  const before = selectRunsOnDayOf(state, run.ranAt).find(
    (each) =>
      each.engineId === run.engineId && each.ranAt < run.ranAt && each.peakExhaustC !== null,
  );
  if (!before?.peakExhaustC || run.peakExhaustC === null) return false;
  if (roundTo(before.peakExhaustC - run.peakExhaustC, 1) < COOLER_C) return false;

  // Where either air is unknown, the parts alone are compared.
  const [was, is] =
    hasKnownAir(before) && hasKnownAir(run) ? [before.air.density, run.air.density] : [1, 1];
  const pct = deltaPct(
    { ...run, airDensity: is },
    { ...before, airDensity: was },
    BAND_PROBES_PCT.main,
  );
  return roundTo(pct, 1) <= -LEANER_PCT;
}
