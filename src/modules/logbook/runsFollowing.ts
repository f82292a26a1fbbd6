import { isEqual } from 'es-toolkit';
import { dayOf } from '../../utils/time';
import { isSameCarb } from '../jetting/differences';
import type { Logbook } from './logbook';
import type { Run, RunDraft } from './run';
import type { Setup } from './setup';

/**
 * The runs that change with an edit of a setup. They move with it if asked to. And where the edit
 * only corrects fuel or air that Spillo copied into them, they take the correction: a lean run would
 * otherwise look leaner than it was, and the parts that it ran would be advised again.
 */
export function runsFollowing(
  before: Setup,
  after: Setup,
  { takesRuns, now }: { takesRuns: boolean; now: Date },
  { engines, runs }: Logbook,
): { run: Run; fields: Partial<RunDraft> }[] {
  const { readAt } = before.air;
  const engine = engines[before.engineId];
  const isCorrection = isSameCarb(before.carb, after.carb) && after.air.readAt === readAt;
  const isTankFuel = engine?.referenceId === before.id && engine.fuel === null;
  const correctsFuel = isCorrection && isTankFuel && !isEqual(before.fuel, after.fuel);
  const isReadToday = readAt !== null && dayOf(readAt) === dayOf(now);
  const correctsAir = isCorrection && isReadToday && before.air.density !== after.air.density;
  if (!takesRuns && !correctsFuel && !correctsAir) return [];

  return Object.values(runs).flatMap((run) => {
    const fields = {
      ...(takesRuns && run.setupId === before.id && { engineId: after.engineId }),
      ...(correctsFuel &&
        run.engineId === before.engineId &&
        isEqual(run.fuel, before.fuel) && { fuel: after.fuel }),
      ...(correctsAir &&
        run.setupId === before.id &&
        isEqual(run.air, before.air) && { air: after.air }),
    };
    return Object.keys(fields).length > 0 ? { run, fields } : [];
  });
}
