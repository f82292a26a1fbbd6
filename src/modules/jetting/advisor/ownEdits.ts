import { pick } from 'es-toolkit';
import { type Band, BAND_PROBES_PCT, BANDS } from '../bands';
import { type Carb, type Jetting, needleOf, SETTINGS_OF_BAND, withNeedle } from '../carb';
import { changedSettings } from '../differences';
import { flowAt } from '../richness';
import type { Wish } from './wish';

// Wishes count from the user's own edits and never from a build being tried, so that trying one
// leaner step after another cannot add up.

function withCircuitOf(donor: Carb, band: Band, carb: Carb): Carb {
  const mixed = { ...carb, ...pick(donor, SETTINGS_OF_BAND[band]) };
  return band === 'needle' ? withNeedle(mixed, needleOf(donor)) : mixed;
}

/** The user's `own` carb, after they change the one `shown` to `edited` by hand. */
export function afterOwnEdit(own: Carb, shown: Carb, edited: Carb): Carb {
  const changed = changedSettings(shown, edited);
  return BANDS.filter(
    (band) => !SETTINGS_OF_BAND[band].some((each) => changed.includes(each)),
  ).reduce((carb, untouched) => withCircuitOf(own, untouched, carb), edited);
}

/**
 * What to give the advisor as its reference: the user's own carb. A band that they have leaned
 * already, and wish leaner, counts from `start` instead.
 */
export function wishBase(start: Jetting, own: Carb, wish: Wish): Jetting {
  const carb = BANDS.filter((band) => wish[band] < 0).reduce((edited, band) => {
    const restored = withCircuitOf(start.carb, band, edited);
    const x = BAND_PROBES_PCT[band];
    return flowAt(edited, x) < flowAt(restored, x) ? restored : edited;
  }, own);
  return { ...start, carb };
}
