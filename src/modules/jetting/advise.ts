import { withoutNoise } from '../../utils/numbers';
import { createIdleCircuit, createMainCircuit, type JetFit } from './advisor/jetCircuits';
import { createNeedleCircuit, type NeedleFit } from './advisor/needleCircuit';
import {
  type AdviceRequest,
  createTarget,
  type Fit,
  type Target,
  TOLERANCE,
} from './advisor/target';
import { wishedBands } from './advisor/wish';
import { type Carb, withNeedle } from './carb';
import { withFitted } from './choices';

export interface Build {
  carb: Carb;
  /** Within ±2 % of the target everywhere, with every wish at least half granted. */
  isMatch: boolean;
  worstErrorPct: number;
  work: number;
}

interface Candidate extends Fit {
  idle: JetFit;
  middle: NeedleFit;
  main: JetFit;
  isMatch: boolean;
  /** How far its three circuits lie outside the tolerance, added up. */
  excess: number;
}

const MAX_BUILDS = 3;

/** The search widens through these limits on the needle band's error until it has its answer. */
const ERROR_LIMITS = [TOLERANCE, 0.03, 0.045, 0.07, 0.1, 0.15, 0.25, Infinity];

function byRank(a: Candidate, b: Candidate): number {
  if (a.isMatch !== b.isMatch) return a.isMatch ? -1 : 1;
  const richerFirst = b.share - a.share;
  return a.isMatch
    ? a.work - b.work || a.error - b.error || richerFirst
    : a.error - b.error || a.excess - b.excess || a.work - b.work || richerFirst;
}

function excessOf({ error }: Fit): number {
  return error > TOLERANCE ? error - TOLERANCE : 0;
}

/** The best build around one needle, atomiser and clip. */
function bestAround(
  middle: NeedleFit,
  idles: JetFit[],
  mains: JetFit[],
  target: Target,
): Candidate | undefined {
  const wishCount = wishedBands(target.wish).length;
  let best: Candidate | undefined;
  for (const main of mains) {
    const grantedAbove =
      Number(target.grants('needle', middle.share)) + Number(target.grants('main', main.share));
    for (const idle of idles) {
      const granted = grantedAbove + Number(target.grants('idle', idle.share));
      // A build that grants no wish is no answer, however small its error.
      if (wishCount > 0 && granted === 0) continue;
      const work = idle.work + middle.work + main.work;
      if (best?.isMatch && work > best.work) continue;

      const excess = excessOf(idle) + excessOf(middle) + excessOf(main);
      const candidate = {
        idle,
        middle,
        main,
        work,
        excess,
        error: withoutNoise(Math.max(idle.error, middle.error, main.error)),
        share: idle.share + middle.share + main.share,
        isMatch: excess === 0 && granted === wishCount,
      };
      if (!best || byRank(candidate, best) < 0) best = candidate;
    }
  }
  return best;
}

/**
 * Needle, atomiser and clip decide the middle of the curve alone. Given those, the idle and main
 * circuits are independent, so each is looked up in a sorted list instead of being tried in full.
 */
function search(request: AdviceRequest): Candidate[] {
  const target = createTarget(request);
  const middlesWithin = createNeedleCircuit(request, target);
  const idlesFor = createIdleCircuit(request, target);
  const mainsFor = createMainCircuit(request, target);

  const found: Candidate[] = [];
  let searched = -1;
  for (const limit of ERROR_LIMITS) {
    for (const middle of middlesWithin({ min: searched, max: limit })) {
      const idles = idlesFor(middle);
      const best = idles.length > 0 && bestAround(middle, idles, mainsFor(middle), target);
      if (best) found.push(best);
    }
    // Nothing further out can beat a build whose error is within what has been searched.
    if (found.some(({ error }) => error <= limit)) break;
    searched = limit;
  }
  return found.sort(byRank);
}

/** After a match, more work must buy a closer match. After a miss, a wider one must save work. */
function addsTo(last: Candidate, next: Candidate): boolean {
  return last.isMatch ? next.isMatch && next.error < last.error : next.work < last.work;
}

function worthOffering(ranked: Candidate[]): Candidate[] {
  const offered: Candidate[] = [];
  for (const candidate of ranked) {
    const last = offered.at(-1);
    if (!last || addsTo(last, candidate)) offered.push(candidate);
    if (offered.length === MAX_BUILDS) break;
  }
  return offered;
}

/**
 * Up to three builds from the user's parts that give the reference's curve, moved by the wish,
 * least work first. None is more than 2 % leaner than that target anywhere.
 */
export function advise(request: AdviceRequest): Build[] {
  const parts = withFitted(request.parts, request.reference.carb);
  return worthOffering(search({ ...request, parts })).map(
    ({ idle, middle, main, isMatch, error, work }) => {
      const { needle, atomiser, clipPos } = middle;
      const carb = { ...request.reference.carb, ...idle.change, ...main.change, atomiser, clipPos };
      return { carb: withNeedle(carb, needle), isMatch, worstErrorPct: error * 100, work };
    },
  );
}
