import { createSelector } from '@reduxjs/toolkit';
import { minBy, orderBy, sortBy } from 'es-toolkit';
import { changePct } from '../../utils/numbers';
import { isUnderFloor } from '../jetting/learning/learn';
import type { EngineModel } from '../logbook/engine';
import { hasKnownAir, type Run, type RunInKnownAir } from '../logbook/run';
import { selectRunsOfEngine } from '../logbook/runSelectors';
import { selectEnginesOfModel, selectReferenceOf } from '../logbook/selectors';
import { jettingOf } from '../logbook/setup';
import { ranLean } from '../logbook/verdicts';
import { selectLearning } from './advice';
import type { PitState } from './venue';

const GOOD_RATING = 4;
const RECALLED_RUNS = 3;

/** A fast run that showed any sign of being lean is no example to follow. */
function isGood(run: Run): run is RunInKnownAir {
  return (run.rating ?? 0) >= GOOD_RATING && !run.isLeftOut && hasKnownAir(run) && !ranLean(run);
}

function bestFirst<T extends Run>(runs: readonly T[]): T[] {
  return orderBy(runs, ['rating', 'ranAt'], ['desc']);
}

const selectGoodRuns = createSelector([selectRunsOfEngine], (runs) =>
  bestFirst(runs.filter(isGood)),
);

/** The first few of these runs that are not as lean as one that the engine has since found lean. */
function firstSafe(
  count: number,
  runs: readonly RunInKnownAir[],
  state: PitState,
  engineId: string,
): RunInKnownAir[] {
  const reference = selectReferenceOf(state, engineId);
  const floors = selectLearning(state, engineId)?.floors ?? [];
  const safe: RunInKnownAir[] = [];
  for (const run of runs) {
    if (safe.length === count) break;
    if (!reference || !isUnderFloor(jettingOf(run), jettingOf(reference), floors)) safe.push(run);
  }
  return safe;
}

/** The best dry run of any of the user's engines of this model. */
export function selectBaselineOf(state: PitState, model: EngineModel): RunInKnownAir | undefined {
  const bestOfEach = selectEnginesOfModel(state, model).flatMap(({ id }) => {
    const dry = selectGoodRuns(state, id).filter(({ surface }) => surface !== 'wet');
    return firstSafe(1, dry, state, id);
  });
  return bestFirst(bestOfEach)[0];
}

/** The engine's good runs in the nearest air. Within 1 % of density, the better-rated one leads. */
export function selectWhatWorked(
  state: PitState,
  engineId: string,
  airDensity: number,
): RunInKnownAir[] {
  return firstSafe(RECALLED_RUNS, selectNearestFirst(state, engineId, airDensity), state, engineId);
}

const selectNearestFirst = createSelector(
  [selectGoodRuns, (_state: PitState, _engineId: string, airDensity: number) => airDensity],
  (runs, airDensity) => {
    const rated = runs.map((run) => ({
      run,
      wholePctAway: Math.floor(Math.abs(changePct(run.air.density, airDensity))),
    }));
    return sortBy(rated, ['wholePctAway']).map(({ run }) => run);
  },
);

/** The engine's last run at a track, and its fastest dry one. */
export const selectLastTimeHere = createSelector(
  [selectRunsOfEngine, (_state: PitState, _engineId: string, trackId: string) => trackId],
  (runs, trackId): { last?: Run; fastest?: Run } => {
    const here = runs.filter((run) => run.trackId === trackId);
    const timed = here.filter(({ bestLapS, surface }) => bestLapS !== null && surface !== 'wet');
    return { last: here[0], fastest: minBy(timed, ({ bestLapS }) => bestLapS ?? Infinity) };
  },
);

export const selectLastWetRun = createSelector([selectRunsOfEngine], (runs) =>
  runs.find(({ surface }) => surface === 'wet'),
);
