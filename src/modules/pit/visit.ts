import { isEqual } from 'es-toolkit';
import { minutesApart } from '../../utils/time';
import type { Fitment, Fitting } from '../logbook/fitment';
import { certainFitting } from './fitted';

interface Scene {
  engineId: string;
  isFocused: boolean;
  airDensity: number | undefined;
}

/** One stay on a screen that advises parts, with what it may take as fitted. */
export interface Visit extends Scene {
  fitted: Fitting | null;
}

/** An estimate: too short to change a jet in, and long enough to correct a typed figure. */
const QUICKEST_JET_CHANGE_MINUTES = 2;

/**
 * The doubt that a screen's own advice raises counts once the user leaves it. It also counts when
 * new air arrives after that advice has stood long enough to be fitted.
 */
export function nextVisit(
  last: Visit | null,
  scene: Scene,
  fitment: Omit<Fitment, 'id'>,
  now: Date,
): Visit {
  const { advised } = fitment;
  const hasStayed = last?.engineId === scene.engineId && last.isFocused && scene.isFocused;
  const mayHaveChanged =
    last?.airDensity !== scene.airDensity &&
    advised !== null &&
    minutesApart(advised.at, now) >= QUICKEST_JET_CHANGE_MINUTES;
  const isOwnDoubt = hasStayed && last.fitted === fitment.fitted && !mayHaveChanged;

  const isInDoubt = fitment.isInDoubt && !isOwnDoubt;
  const visit = { ...scene, fitted: certainFitting({ ...fitment, isInDoubt }, now) };
  return last?.fitted === visit.fitted && isEqual(last, visit) ? last : visit;
}
