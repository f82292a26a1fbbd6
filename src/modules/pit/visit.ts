import type { Fitment, Fitting } from '../logbook/fitment';
import { certainFitting, isTimeToFitBetween } from './fitted';

/** One stay on a screen that shows parts for an engine. */
export interface Visit {
  engineId: string;
  isFocused: boolean;
  /** What the screen may take as certainly fitted. */
  fitted: Fitting | null;
  /** When the screen itself put that in doubt, by showing other parts. */
  ownDoubtSince: string | null;
}

/**
 * A screen overlooks the doubt that its own advice raises, so that its arrows stay put. That ends
 * when the user leaves, or when the advice changes after there was time to fit it.
 */
export function nextVisit(
  last: Visit | null,
  { engineId, isFocused }: Pick<Visit, 'engineId' | 'isFocused'>,
  fitment: Omit<Fitment, 'id'>,
  now: Date,
): Visit {
  const { fitted, advised, isInDoubt } = fitment;
  const hasStayed = last?.engineId === engineId && last.isFocused && isFocused;
  const since = last?.ownDoubtSince ?? advised?.at;
  const mayBeFitted = !since || !advised || isTimeToFitBetween(since, advised.at);
  const isOwnDoubt = isInDoubt && hasStayed && last.fitted === fitted && !mayBeFitted;
  return {
    engineId,
    isFocused,
    fitted: certainFitting({ ...fitment, isInDoubt: isInDoubt && !isOwnDoubt }, now),
    ownDoubtSince: isOwnDoubt ? since : null,
  };
}
