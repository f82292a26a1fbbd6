import { minBy } from 'es-toolkit';
import { firstIndexWhere } from '../../utils/firstIndexWhere';
import { dayOf, MINUTE_MS, minutesApart } from '../../utils/time';
import type { LogState } from '../logbook/logbook';
import type { Run } from '../logbook/run';
import { originalIdOf, selectRuns } from '../logbook/runSelectors';

export function minutesAfter(moment: string, minutes: number): string {
  return new Date(Date.parse(moment) + minutes * MINUTE_MS).toISOString();
}

// These take runs with the latest first, and find their place without walking them.

/** Both ends included. */
export function runsBetween(runs: readonly Run[], from: string, to: string): Run[] {
  return runs.slice(
    firstIndexWhere(runs, ({ ranAt }) => ranAt <= to),
    firstIndexWhere(runs, ({ ranAt }) => ranAt < from),
  );
}

/** The last run up to that moment, other than the one being edited. */
export function runBefore(runs: readonly Run[], moment: string, edited?: Run): Run | undefined {
  const isEdited = (run: Run | undefined): boolean =>
    run !== undefined && edited !== undefined && originalIdOf(run) === originalIdOf(edited);
  let index = firstIndexWhere(runs, ({ ranAt }) => ranAt <= moment);
  while (isEdited(runs[index])) index++;
  return runs[index];
}

const DAY_MINUTES = 25 * 60;

export function selectRunsOnDayOf(state: LogState, moment: string): Run[] {
  const [from, to] = [minutesAfter(moment, -DAY_MINUTES), minutesAfter(moment, DAY_MINUTES)];
  return runsBetween(selectRuns(state), from, to).filter(
    ({ ranAt }) => dayOf(ranAt) === dayOf(moment),
  );
}

/** That day's nearest run at a track. It tells where the user was, and on what surface. */
export function selectRunNear(state: LogState, moment: string): Run | undefined {
  const atTracks = selectRunsOnDayOf(state, moment).filter(({ trackId }) => trackId !== null);
  return minBy(atTracks, ({ ranAt }) => minutesApart(ranAt, moment));
}
