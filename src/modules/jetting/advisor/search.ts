import { uniqBy } from 'es-toolkit';
import { assess, type Build } from '../build';
import type { Carb } from '../carb';
import { createNeedleCircuit, withNeedleSetting } from '../circuits/needleCircuit';
import { NEUTRAL_EDGE_PCT } from '../deltas';
import type { Parts } from '../parts';
import type { Target } from '../target';
import { type Change, createChanges } from './changes';
import { type Wish, wishedBands } from './wish';

export interface Rank {
  /** Within ±2 % of the target everywhere, with every wish at least half granted. */
  isMatch: boolean;
  work: number;
}

/** One change for each circuit. `carb` has the needle's, and is shared by all that have it. */
interface Combination extends Rank {
  carb: Carb;
  idle: Change;
  main: Change;
  errorPct: number;
  totalErrorPct: number;
  totalStepPct: number;
}

const MAX_BUILDS = 3;

/** With no match, builds this near to the smallest error count as equally close. */
const AS_CLOSE_PCT = 1;

/**
 * Needle, atomiser and clip decide the middle of the curve alone. Given those, the idle and main
 * circuits are independent, so each is looked up in a sorted list instead of being tried in full.
 */
function combinationsFor(target: Target, parts: Parts, wish: Wish): Combination[] {
  const changesAround = createChanges(target, parts, wish);
  const wishCount = wishedBands(wish).length;
  const found: Combination[] = [];
  let hasMatch = false;
  let smallestErrorPct = Infinity;

  for (const setting of createNeedleCircuit(target, parts).safeSettings()) {
    // No build is closer than its needle setting, and those come closest first.
    if (setting.errorPct > (hasMatch ? NEUTRAL_EDGE_PCT : smallestErrorPct + AS_CLOSE_PCT)) break;
    const carb = withNeedleSetting(target.reference.carb, setting);
    const { needle, ...jets } = changesAround(carb, setting);
    for (const main of jets.main) {
      for (const idle of jets.idle) {
        const granted = Number(idle.isGranted) + Number(needle.isGranted) + Number(main.isGranted);
        // A build that grants no wish is not offered, however small its error.
        if (wishCount > 0 && granted === 0) continue;
        const errorPct = Math.max(idle.errorPct, needle.errorPct, main.errorPct);
        const isMatch = errorPct < NEUTRAL_EDGE_PCT && granted === wishCount;
        hasMatch ||= isMatch;
        smallestErrorPct = Math.min(smallestErrorPct, errorPct);
        found.push({
          carb,
          idle,
          main,
          isMatch,
          errorPct,
          work: idle.work + needle.work + main.work,
          totalErrorPct: idle.errorPct + needle.errorPct + main.errorPct,
          totalStepPct: idle.stepPct + needle.stepPct + main.stepPct,
        });
      }
    }
  }
  return found.filter(({ isMatch, errorPct }) =>
    hasMatch ? isMatch : errorPct <= smallestErrorPct + AS_CLOSE_PCT,
  );
}

function byRank(a: Combination, b: Combination): number {
  return (
    a.work - b.work ||
    a.errorPct - b.errorPct ||
    a.totalErrorPct - b.totalErrorPct ||
    b.totalStepPct - a.totalStepPct
  );
}

/**
 * Up to three builds that are not lean: the matches or, with none, the closest. Least work comes
 * first, and a build that takes more work is offered only if it is closer to the target.
 */
export function search(target: Target, parts: Parts, wish: Wish): (Build & Rank)[] {
  const ranked = uniqBy(combinationsFor(target, parts, wish).sort(byRank), ({ carb }) => carb);
  const offered: Combination[] = [];
  for (const next of ranked) {
    if (next.errorPct < (offered.at(-1)?.errorPct ?? Infinity)) offered.push(next);
  }
  return offered.slice(0, MAX_BUILDS).map(({ carb, idle, main, isMatch, work }) => ({
    ...assess({ ...carb, ...idle.to, ...main.to }, target),
    isMatch,
    work,
  }));
}
