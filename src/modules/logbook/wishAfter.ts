import { type Wish, WISH_STEP_PCT } from '../jetting/advisor/wish';
import type { Band } from '../jetting/bands';
import type { Note, Verdict } from './note';

/** Estimates of a sensible first step: one groove's worth richer, and half of that leaner. */
const FIX_PCT: Record<Verdict, number> = { lean: 2 * WISH_STEP_PCT, good: 0, rich: -WISH_STEP_PCT };

/** What to ask the advisor after this run. A lean plug or piston outweighs how the top end felt. */
export function wishAfter({ feel, plug, piston }: Note): Wish {
  const verdicts = { ...feel, main: plug === 'lean' || piston === 'lean' ? 'lean' : feel.main };
  const fix = (band: Band): number => FIX_PCT[verdicts[band] ?? 'good'];
  return { idle: fix('idle'), needle: fix('needle'), main: fix('main') };
}
