import { minutesApart } from '../../utils/time';
import type { RootState } from './store';

/** Safari may clear a site's storage after this long without a visit. */
const WEEK_MINUTES = 7 * 24 * 60;

/** There is a log, and the browser has refused to promise that it stays. */
export function selectIsLogAtRisk({ storage, logbook }: RootState): boolean {
  return storage.isKept === false && logbook.currentEngineId !== null;
}

/** At most once a week, and not within a week of a backup. */
export function selectIsRiskWorthSaying(state: RootState, now: () => Date): boolean {
  const isRecent = (at: string | null): boolean =>
    at !== null && minutesApart(at, now()) < WEEK_MINUTES;
  return selectIsLogAtRisk(state) && !isRecent(state.riskNotedAt) && !isRecent(state.lastBackupAt);
}
