import { createSelector } from '@reduxjs/toolkit';
import { groupBy, minBy } from 'es-toolkit';
import { dayOf, minutesApart } from '../../utils/time';
import type { LogState } from '../logbook/logbook';
import { hasKnownAir, type Run } from '../logbook/run';
import { selectRuns } from '../logbook/runSelectors';
import { ranLean } from '../logbook/verdicts';
import type { Air } from '../weather/airValue';
import { minutesAfter, runsBetween } from './runsAround';

type State = LogState & { airNow: Air | null };

const DAY_MINUTES = 25 * 60;

function selectRunsOnDayOf(state: LogState, moment: string): Run[] {
  const [from, to] = [minutesAfter(moment, -DAY_MINUTES), minutesAfter(moment, DAY_MINUTES)];
  return runsBetween(selectRuns(state), from, to).filter(
    ({ ranAt }) => dayOf(ranAt) === dayOf(moment),
  );
}

const selectSetupsByDay = createSelector([(state: LogState) => state.logbook.setups], (setups) =>
  groupBy(Object.values(setups), ({ air }) => (air.readAt === null ? '' : dayOf(air.readAt))),
);

/** The reading of the run's day, at its track, that is nearest to it in time. */
export function selectNearestAir(
  state: State,
  { ranAt, trackId, air: assumed }: Run,
): Air | undefined {
  const day = dayOf(ranAt);
  const readings = [
    ...selectRunsOnDayOf(state, ranAt)
      .filter(hasKnownAir)
      .map((run) => ({ ...run, at: run.ranAt })),
    ...(selectSetupsByDay(state)[day] ?? []).map((setup) => ({ ...setup, at: setup.air.readAt })),
    ...[assumed, state.airNow].flatMap((air) =>
      air ? { air, trackId: air.trackId, at: air.readAt } : [],
    ),
  ].flatMap(({ air, at, trackId: where }) => {
    const isThere = !trackId || !where || where === trackId;
    return at !== null && dayOf(at) === day && isThere
      ? { air, minutes: minutesApart(at, ranAt) }
      : [];
  });
  return minBy(readings, ({ minutes }) => minutes)?.air;
}

/** The lean runs with no air whose floor rests on the air now, and would move when that is replaced. */
export function selectRunsBorrowingAirNow(state: State): Run[] {
  const { airNow } = state;
  if (!airNow?.readAt) return [];
  return selectRunsOnDayOf(state, airNow.readAt).filter(
    (run) => !hasKnownAir(run) && ranLean(run) && selectNearestAir(state, run) === airNow,
  );
}
