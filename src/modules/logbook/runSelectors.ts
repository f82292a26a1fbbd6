import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';
import { type LogState, recordIn } from './logbook';
import type { Run } from './run';

const NO_RUNS: readonly Run[] = [];

export function selectRun({ logbook }: LogState, id: string | null | undefined): Run | undefined {
  return recordIn(logbook.runs, id);
}

function latestFirst(a: Run, b: Run): number {
  if (a.ranAt !== b.ranAt) return a.ranAt > b.ranAt ? -1 : 1;
  return a.createdAt > b.createdAt ? -1 : 1;
}

/** Every run, the latest first. */
export const selectRuns = createSelector([(state: LogState) => state.logbook.runs], (runs) =>
  Object.values(runs).sort(latestFirst),
);

function runsBy(key: 'engineId' | 'setupId'): (state: LogState, id: string) => readonly Run[] {
  const selectGroups = createSelector([selectRuns], (runs) =>
    groupBy(runs, (run) => run[key] ?? ''),
  );
  return (state, id) => recordIn(selectGroups(state), id) ?? NO_RUNS;
}

/** The latest first. */
export const selectRunsOfEngine = runsBy('engineId');

/** The latest first. */
export const selectRunsOfSetup = runsBy('setupId');

/** The same for the versions of one run or setup that a restore kept side by side. */
export function originalIdOf({ id, clashOf }: Pick<Run, 'id' | 'clashOf'>): string {
  return clashOf ?? id;
}
