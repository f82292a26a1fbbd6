import { createSelector } from '@reduxjs/toolkit';
import { groupBy, minBy } from 'es-toolkit';
import { dayOf, minutesApart } from '../../utils/time';
import type { LogState } from '../logbook/logbook';
import { hasKnownAir, type Run } from '../logbook/run';
import { selectTrack } from '../logbook/selectors';
import { ranLean } from '../logbook/verdicts';
import { airAtTrack } from '../weather/airAtTrack';
import type { Air } from '../weather/airValue';
import { selectRunsOnDayOf } from './runsAround';

type State = LogState & { airNow: Air | null };

const selectSetupsByDay = createSelector([(state: LogState) => state.logbook.setups], (setups) =>
  groupBy(Object.values(setups), ({ air }) => (air.readAt === null ? '' : dayOf(air.readAt))),
);

/** The reading of the run's day, at its track, that is nearest to it in time. */
export function selectNearestAir(
  state: State,
  { ranAt, trackId, air: assumed }: Run,
): Air | undefined {
  const day = dayOf(ranAt);
  const track = selectTrack(state, trackId);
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
    const atTrack = track ? airAtTrack({ ...air, trackId: where }, track) : air;
    if (at === null || dayOf(at) !== day || !isThere || !atTrack) return [];
    return { air: atTrack, minutes: minutesApart(at, ranAt) };
  });
  return minBy(readings, ({ minutes }) => minutes)?.air;
}

/** The lean runs with no air whose floor rests on the air now, each with that air at its track. */
export function selectRunsBorrowingAirNow(state: State): { run: Run; air: Air }[] {
  const readAt = state.airNow?.readAt;
  if (!readAt) return [];
  return selectRunsOnDayOf(state, readAt).flatMap((run) => {
    const air = !hasKnownAir(run) && ranLean(run) && selectNearestAir(state, run);
    return air && air.readAt === readAt ? { run, air } : [];
  });
}
