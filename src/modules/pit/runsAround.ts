import { firstIndexWhere } from '../../utils/firstIndexWhere';
import { MINUTE_MS } from '../../utils/time';
import type { Run } from '../logbook/run';
import { originalIdOf } from '../logbook/runSelectors';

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
