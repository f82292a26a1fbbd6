import { type Wish, WISH_STEP_PCT, wishedBands } from '../jetting/advisor/wish';
import { byBand } from '../jetting/bands';
import type { RunDraft, Verdict } from '../logbook/run';
import { verdictsOf } from '../logbook/verdicts';

/** Estimates of a sensible first step: one groove's worth richer, and half of that leaner. */
const FIX_PCT: Record<Verdict, number> = { lean: 2 * WISH_STEP_PCT, good: 0, rich: -WISH_STEP_PCT };

/** What to ask the advisor after this run. */
export function wishAfter(run: RunDraft): Wish {
  const verdicts = verdictsOf(run);
  return byBand((band) => FIX_PCT[verdicts[band] ?? 'good']);
}

export function needsFixing(run: RunDraft): boolean {
  return wishedBands(wishAfter(run)).length > 0;
}
