import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { groupBy, isEqual, minBy, orderBy, uniq } from 'es-toolkit';
import { dayOf, minutesApart } from '../../utils/time';
import { BANDS, byBand } from '../jetting/bands';
import { evidenceFor, type JudgedRun, RUNS_REMEMBERED } from '../jetting/learning/evidence';
import type { Lessons } from '../jetting/learning/learn';
import { hasKnownAir, type Run, VERDICTS } from '../logbook/run';
import { originalIdOf, selectRuns, selectRunsOfEngine } from '../logbook/runSelectors';
import { selectReferenceOf } from '../logbook/selectors';
import { jettingOf, type Setup } from '../logbook/setup';
import { hasDetonated, verdictsOf } from '../logbook/verdicts';
import type { PitState } from './venue';

/** What a run has to say, apart from its air. */
export interface Testimony extends Omit<JudgedRun, 'airDensity'> {
  run: Run;
}

export type CountedRun = Testimony & JudgedRun;

/** In the wet an engine runs rich anyway, so only a lean verdict says anything. */
function testimonyOf(run: Run): Testimony {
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

function isLean({ verdicts }: Testimony): boolean {
  return BANDS.some((band) => verdicts[band] === 'lean');
}

/** Two versions of one run count once, with the leaner verdict in each band. */
function leanerOf(a: Testimony, b: Testimony): Testimony {
  const isLeaner =
    (isLean(b) && !isLean(a)) || (b.verdicts.main === 'lean' && a.verdicts.main !== 'lean');
  return {
    ...(isLeaner ? b : a),
    verdicts: byBand(
      (band) =>
        VERDICTS.find((each) => [a, b].some(({ verdicts }) => verdicts[band] === each)) ?? null,
    ),
    detonated: a.detonated || b.detonated,
    leanPiston: a.leanPiston || b.leanPiston,
  };
}

const selectTestimonies = createSelector([selectRunsOfEngine], (runs) => {
  const byRun = new Map<string, Testimony>();
  for (const run of runs.filter(({ isLeftOut }) => !isLeftOut)) {
    const other = byRun.get(originalIdOf(run));
    byRun.set(originalIdOf(run), other ? leanerOf(other, testimonyOf(run)) : testimonyOf(run));
  }
  return [...byRun.values()]
    .filter(({ verdicts }) => BANDS.some((band) => verdicts[band] !== null))
    .reverse();
});

interface Reading {
  at: string;
  trackId: string | null;
  density: number;
}

function readingOf({ air, trackId }: Pick<Setup, 'air' | 'trackId'>, at = air.readAt): Reading[] {
  return at === null ? [] : [{ at, trackId, density: air.density }];
}

const selectReadingsByDay = createSelector(
  [selectRuns, (state: PitState) => state.logbook.setups],
  (runs, setups) =>
    groupBy(
      [
        ...runs.filter(hasKnownAir).flatMap((run) => readingOf(run, run.ranAt)),
        ...Object.values(setups).flatMap((setup) => readingOf(setup)),
      ],
      ({ at }) => dayOf(at),
    ),
);

function nearestReading({ ranAt, trackId }: Run, state: PitState): Reading | undefined {
  const day = dayOf(ranAt);
  const { airNow: air } = state;
  const latest = air ? readingOf({ air, trackId: air.trackId }) : [];
  const readings = [...(selectReadingsByDay(state)[day] ?? []), ...latest].filter(
    (each) => dayOf(each.at) === day && (!trackId || !each.trackId || each.trackId === trackId),
  );
  return minBy(readings, ({ at }) => minutesApart(at, ranAt));
}

/** The lean runs that would set a floor if their air were known. */
const selectFloorsWithoutAir = createSelector(
  [selectTestimonies, selectReferenceOf],
  (testimonies, reference) => {
    if (!reference || !testimonies.some((each) => isLean(each) && !hasKnownAir(each.run)))
      return [];
    // Which runs set a floor does not depend on their air, so any will do here.
    const runs = testimonies.map((each) => ({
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
    Object.fromEntries(runs.map((run) => [run.id, nearestReading(run, state)?.density])),
  );
}

/** The runs that an engine learns from, oldest first. A lean one with no air borrows that day's. */
export const selectCountedRuns = createSelector(
  [selectTestimonies, selectBorrowedDensities],
  (testimonies, borrowed) =>
    testimonies.flatMap((each): CountedRun[] => {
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
