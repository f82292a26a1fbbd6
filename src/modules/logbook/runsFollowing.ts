import { isEqual } from 'es-toolkit';
import { isSameCarb } from '../jetting/differences';
import type { Logbook } from './logbook';
import type { Run, RunDraft } from './run';
import type { Setup } from './setup';
import { ranLean } from './verdicts';

/**
 * The runs that change with an edit of their setup. They move with it if asked to. And a lean run that
 * took the setup's air follows it to thinner air: it would otherwise look leaner than it was, and its
 * parts be advised again.
 */
export function runsFollowing(
  before: Setup,
  after: Setup,
  takesRuns: boolean,
  { runs }: Logbook,
): { run: Run; fields: Partial<RunDraft> }[] {
  const isThinner = isSameCarb(before.carb, after.carb) && after.air.density < before.air.density;
  if (!takesRuns && !isThinner) return [];

  return Object.values(runs)
    .filter(({ setupId }) => setupId === before.id)
    .map((run) => ({
      run,
      fields: {
        ...(takesRuns && { engineId: after.engineId }),
        ...(isThinner && ranLean(run) && isEqual(run.air, before.air) && { air: after.air }),
      },
    }));
}
