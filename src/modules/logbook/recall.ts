import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortBy } from 'es-toolkit';
import { changePct } from '../../utils/numbers';
import type { RootState } from '../store/store';
import type { Note } from './note';
import { type Engine, engineName } from './setup';

const GOOD_RATING = 4;
const RECALLED_RUNS = 3;
const NO_RUNS: readonly Note[] = [];

/** So that "TM KZ-R1" and a typed "tm kz r1" are one engine. */
function engineKey(engine: Engine): string {
  return engineName(engine).toLowerCase().replace(/[\s-]/g, '');
}

/** A fast run that showed any sign of being lean is no example to follow. */
function isGood({ rating, feel, plug, piston }: Note): boolean {
  return (
    (rating ?? 0) >= GOOD_RATING &&
    ![feel.idle, feel.needle, feel.main, plug, piston].includes('lean')
  );
}

const selectGoodRunsByEngine = createSelector(
  [(state: RootState) => state.logbook.notes],
  (notes) => {
    const bestFirst = sortBy(Object.values(notes).filter(isGood), [
      (note) => `${note.rating} ${note.createdAt}`,
    ]).reverse();
    return groupBy(bestFirst, (note) => engineKey(note.run));
  },
);

/** The engine's good runs: the best-rated first, and of those the latest. */
export function selectGoodRunsOf(state: RootState, engine: Engine): readonly Note[] {
  return selectGoodRunsByEngine(state)[engineKey(engine)] ?? NO_RUNS;
}

export function selectBaselineOf(state: RootState, engine: Engine): Note | undefined {
  return selectGoodRunsOf(state, engine).find((note) => note.surface !== 'wet');
}

/** The good runs in the nearest air. Within 1 % of density, the better-rated one leads. */
export function whatWorked(goodRuns: readonly Note[], airDensity: number): Note[] {
  const wholePctAway = ({ run }: Note): number =>
    Math.floor(Math.abs(changePct(run.airDensity, airDensity)));
  return sortBy(goodRuns, [wholePctAway]).slice(0, RECALLED_RUNS);
}
