import { createSelector } from '@reduxjs/toolkit';
import { countBy } from 'es-toolkit';
import type { LogState, Table } from './logbook';

export type TrackUse = Record<'setups' | 'runs', Partial<Record<string, number>>>;

function countByTrack(table: Table<{ trackId: string | null }>): TrackUse['runs'] {
  return countBy(Object.values(table), ({ trackId }) => trackId ?? '');
}

/** How many setups and runs each track has, by its id. */
export const selectTrackUse = createSelector(
  [(state: LogState) => state.logbook.setups, (state: LogState) => state.logbook.runs],
  (setups, runs): TrackUse => ({ setups: countByTrack(setups), runs: countByTrack(runs) }),
);
