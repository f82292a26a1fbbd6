import { isSameCarb } from '../jetting/differences';
import type { Fitment, Fitting } from '../logbook/fitment';
import { certainFitting } from './fitted';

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
 * when the user leaves, or when the fitted parts are back on screen too late to lift the doubt.
 */
export function nextVisit(
  last: Visit | null,
  { engineId, isFocused }: Pick<Visit, 'engineId' | 'isFocused'>,
  fitment: Omit<Fitment, 'id'>,
  now: Date,
): Visit {
  const { fitted, advised, isInDoubt } = fitment;
  const hasStayed = last?.engineId === engineId && last.isFocused && isFocused;
  const showsOtherParts =
    fitted !== null && advised !== null && !isSameCarb(advised.carb, fitted.carb);
  const isOwnDoubt = isInDoubt && hasStayed && last.fitted === fitted && showsOtherParts;
  return {
    engineId,
    isFocused,
    fitted: certainFitting({ ...fitment, isInDoubt: isInDoubt && !isOwnDoubt }, now),
    ownDoubtSince: isOwnDoubt ? (last.ownDoubtSince ?? advised.at) : null,
  };
}
