import { createSelector } from '@reduxjs/toolkit';
import { orderBy, sum } from 'es-toolkit';
import type { Engine, Renewal, WearingPart } from '../logbook/engine';
import type { LogState } from '../logbook/logbook';
import type { Run } from '../logbook/run';
import { originalIdOf, selectRunsOfEngine } from '../logbook/runSelectors';

export interface RunningTime {
  hours: number;
  /** Runs since the renewal that are missing from `hours`. */
  untimedRunCount: number;
  /** Without one, every run of the engine counts. */
  renewal: Renewal | undefined;
}

/** As noted, or else the laps times the best lap. */
export function minutesOf({
  minutes,
  lapCount,
  bestLapS,
}: Pick<Run, 'minutes' | 'lapCount' | 'bestLapS'>): number | null {
  return minutes ?? (lapCount === null || bestLapS === null ? null : (lapCount * bestLapS) / 60);
}

export const selectRunningTime = createSelector(
  [
    selectRunsOfEngine,
    (state: LogState) => state.logbook.renewals,
    (_state: LogState, engineId: string) => engineId,
    (_state: LogState, _engineId: string, part: WearingPart) => part,
  ],
  (runs, renewals, engineId, part): RunningTime => {
    const own = Object.values(renewals).filter(
      (each) => each.engineId === engineId && each.part === part,
    );
    const [renewal] = orderBy(own, ['renewedAt', 'createdAt'], ['desc']);

    // Two versions of one run count once, with the longer time.
    const minutesByRun = new Map<string, number>();
    for (const run of runs) {
      if (renewal && run.ranAt <= renewal.renewedAt) break;
      const id = originalIdOf(run);
      minutesByRun.set(id, Math.max(minutesByRun.get(id) ?? 0, minutesOf(run) ?? 0));
    }
    const minutes = [...minutesByRun.values()];
    return {
      hours: (renewal?.hoursOnPart ?? 0) + sum(minutes) / 60,
      untimedRunCount: minutes.filter((each) => each === 0).length,
      renewal,
    };
  },
);

export function isDue({ limitHours }: Engine, part: WearingPart, hours: number): boolean {
  return hours >= (limitHours[part] ?? Infinity);
}
