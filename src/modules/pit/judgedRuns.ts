import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual, orderBy, uniq } from 'es-toolkit';
import { BAND_PROBES_PCT, BANDS, byBand } from '../jetting/bands';
import { evidenceFor, type JudgedRun, RUNS_REMEMBERED } from '../jetting/learning/evidence';
import type { Lessons } from '../jetting/learning/learn';
import { richness } from '../jetting/richness';
import { hasKnownAir, type Run, VERDICTS } from '../logbook/run';
import { originalIdOf, selectRunsOfEngine } from '../logbook/runSelectors';
import { selectReferenceOf } from '../logbook/selectors';
import { jettingOf } from '../logbook/setup';
import { hasDetonated, verdictsOf } from '../logbook/verdicts';
import { selectNearestAir } from './borrowedAir';
import type { PitState } from './venue';

/** A run as learning needs it, before its air is looked up. */
export interface RunVerdicts extends Omit<JudgedRun, 'airDensity'> {
  run: Run;
}

export type CountedRun = RunVerdicts & JudgedRun;

/** In the wet an engine runs rich anyway, so only a lean verdict says anything. */
function judged(run: Run): RunVerdicts {
  const verdicts = verdictsOf(run);
  const isWet = run.surface === 'wet';
  return {
    run,
    carb: run.carb,
    fuel: run.fuel,
    verdicts: isWet ? byBand((band) => (verdicts[band] === 'lean' ? 'lean' : null)) : verdicts,
    detonated: hasDetonated(run),
    leanPiston: run.piston === 'lean',
  };
}

function isLean({ verdicts }: RunVerdicts): boolean {
  return BANDS.some((band) => verdicts[band] === 'lean');
}

/** The higher this is for a lean run, the higher the floor that it sets. */
function topEndRichness({ run }: RunVerdicts): number {
  return hasKnownAir(run) ? richness(jettingOf(run), BAND_PROBES_PCT.main) : 0;
}

/** Two versions of one run count once: with the leaner verdicts, on the parts that make those safest. */
function leanerOf(a: RunVerdicts, b: RunVerdicts): RunVerdicts {
  const isLeanAtTop = ({ verdicts }: RunVerdicts): boolean => verdicts.main === 'lean';
  const [safest = a] = orderBy([a, b], [isLeanAtTop, isLean, topEndRichness], ['desc']);
  return {
    ...safest,
    verdicts: byBand(
      (band) =>
        VERDICTS.find((each) => [a, b].some(({ verdicts }) => verdicts[band] === each)) ?? null,
    ),
    detonated: a.detonated || b.detonated,
    leanPiston: a.leanPiston || b.leanPiston,
  };
}

const selectVerdicts = createSelector([selectRunsOfEngine], (runs) => {
  const byRun = new Map<string, RunVerdicts>();
  for (const run of runs.filter(({ isLeftOut }) => !isLeftOut)) {
    const other = byRun.get(originalIdOf(run));
    byRun.set(originalIdOf(run), other ? leanerOf(other, judged(run)) : judged(run));
  }
  return [...byRun.values()]
    .filter(({ verdicts }) => BANDS.some((band) => verdicts[band] !== null))
    .reverse();
});

/** The lean runs that would set a floor if their air were known. */
const selectFloorsWithoutAir = createSelector(
  [selectVerdicts, selectReferenceOf],
  (judgedRuns, reference) => {
    if (!reference || !judgedRuns.some((each) => isLean(each) && !hasKnownAir(each.run))) return [];
    // Which runs set a floor does not depend on their air, so any will do here.
    const runs = judgedRuns.map((each) => ({
      ...each,
      airDensity: reference.air.density,
      floorOnly: !hasKnownAir(each.run),
    }));
    const evidence = BANDS.flatMap((band) => evidenceFor(band, jettingOf(reference), runs));
    const indices = new Set(evidence.filter((each) => !each.isWeighed).map(({ index }) => index));
    return runs.filter((_, index) => indices.has(index)).map(({ run }) => run);
  },
);

/** Keeps the same object while the densities stay the same, so that nothing is learnt again. */
const sameWhileEqual = lruMemoize((densities: Record<string, number | undefined>) => densities, {
  equalityCheck: isEqual,
  maxSize: 4,
});

function selectBorrowedDensities(
  state: PitState,
  engineId: string,
): Record<string, number | undefined> {
  const runs = selectFloorsWithoutAir(state, engineId);
  return sameWhileEqual(
    Object.fromEntries(runs.map((run) => [run.id, selectNearestAir(state, run)?.density])),
  );
}

/** The runs that an engine learns from, oldest first. A lean one with no air borrows that day's. */
export const selectCountedRuns = createSelector(
  [selectVerdicts, selectBorrowedDensities],
  (judgedRuns, borrowed) =>
    judgedRuns.flatMap((each): CountedRun[] => {
      if (hasKnownAir(each.run)) return [{ ...each, airDensity: each.run.air.density }];
      const airDensity = borrowed[each.run.id];
      return airDensity === undefined ? [] : [{ ...each, airDensity, floorOnly: true }];
    }),
);

/** Lean runs that cannot protect the engine until the user gives their air. */
export const selectRunsNeedingAir = createSelector(
  [selectFloorsWithoutAir, selectBorrowedDensities],
  (runs, borrowed) => runs.filter(({ id }) => borrowed[id] === undefined).reverse(),
);

export const selectLeftOutRuns = createSelector([selectRunsOfEngine], (runs) =>
  runs.filter(({ isLeftOut }) => isLeftOut).slice(0, RUNS_REMEMBERED),
);

/** The runs that weigh most, then the others that count or are left out, the latest first. */
export function selectRunsBehind(state: PitState, engineId: string, lessons: Lessons): Run[] {
  const counted = selectCountedRuns(state, engineId);
  const topFirst = [...BANDS].reverse().map((band) => lessons[band]);
  const runsAt = (indices: (number | null)[]): Run[] =>
    indices.flatMap((index) => (index === null ? [] : (counted[index]?.run ?? [])));

  const weightiest = runsAt(topFirst.flatMap(({ keyRun, floorRun }) => [keyRun, floorRun]));
  const others = [
    ...runsAt(topFirst.flatMap(({ runs }) => runs)),
    ...selectLeftOutRuns(state, engineId),
  ];
  return uniq([...weightiest, ...orderBy(others, ['ranAt'], ['desc'])]);
}
