import { maxBy } from 'es-toolkit';
import { changePct, withoutNoise } from '../../../utils/numbers';
import { type Band, BAND_PROBES_PCT, BANDS, byBand } from '../bands';
import type { Jetting } from '../carb';
import { deltaPct } from '../deltas';
import type { Floor } from '../target';
import { type Estimate, estimateFrom, likelihood } from './estimate';
import { type Evidence, evidenceFor, type JudgedRun } from './evidence';

// All of these are estimates.
const LEAST_SHIFT_PCT = 1;
const LEANER_STEP_PCT = 2;
const FLOOR_ABOVE_RUN_PCT = 1;
const SHIFT_ABOVE_FLOOR_PCT = 1;

/** What an engine's runs say about one band in one air. Runs are named by their place in the list. */
export interface Lesson {
  /** How much richer than the reference the target is. Negative is leaner. */
  shiftPct: number;
  /** The runs that count, oldest first. */
  runs: number[];
  /** The run to name as the reason, or `null` with no shift. */
  keyRun: number | null;
  /** The lean run that no build may come down to. */
  floorRun: number | null;
}

export type Lessons = Record<Band, Lesson>;

export interface Learning {
  floors: Floor[];
  lessonsIn: (airDensity: number) => Lessons;
}

interface RunFloor extends Floor {
  run: number;
}

function floorOf(band: Band, evidence: Evidence[]): RunFloor | undefined {
  const richest = maxBy(
    evidence.filter(({ setsFloor }) => setsFloor),
    ({ mixturePct }) => mixturePct,
  );
  return (
    richest && {
      throttlePct: BAND_PROBES_PCT[band],
      pct: richest.mixturePct + FLOOR_ABOVE_RUN_PCT,
      run: richest.index,
    }
  );
}

/** Doubt holds back a leaner shift, and never a richer one. */
function cautiousShiftPct({ meanPct, spreadPct }: Estimate): number {
  if (meanPct >= LEAST_SHIFT_PCT) return meanPct;
  const leanerPct = meanPct + spreadPct / 2;
  return leanerPct <= -LEAST_SHIFT_PCT ? leanerPct : 0;
}

/** The run that the shift explains best, compared with no shift. Of equals, the latest. */
function weightiestRun(weighed: Evidence[], shiftPct: number): number | undefined {
  return maxBy(
    weighed,
    ({ verdict, mixturePct }) =>
      likelihood(verdict, mixturePct - shiftPct) / likelihood(verdict, mixturePct),
  )?.index;
}

function learnBand(evidence: Evidence[], floor?: RunFloor): (airPct: number) => Lesson {
  const runs = evidence.map(({ index }) => index).reverse();
  const weighed = evidence.filter(({ isWeighed }) => isWeighed);
  const estimateIn = weighed.length > 0 ? estimateFrom(weighed) : null;

  const survivedPct = weighed.filter((run) => run.verdict !== 'lean').map((run) => run.mixturePct);
  const oneStepPct = Math.min(0, ...survivedPct) - LEANER_STEP_PCT;
  const aboveFloorPct = floor ? floor.pct + SHIFT_ABOVE_FLOOR_PCT : -Infinity;

  return (airPct) => {
    const estimatePct = estimateIn ? cautiousShiftPct(estimateIn(airPct)) : 0;
    const shiftPct = Math.max(estimatePct, oneStepPct, aboveFloorPct);
    const keyRun = shiftPct === aboveFloorPct ? floor?.run : weightiestRun(weighed, shiftPct);
    return {
      shiftPct,
      runs,
      keyRun: shiftPct === 0 ? null : (keyRun ?? null),
      floorRun: floor?.run ?? null,
    };
  };
}

/** `runs` are the engine's, oldest first. With none, every shift is 0 and there is no floor. */
export function learn(reference: Jetting, runs: readonly JudgedRun[] = []): Learning {
  const bands = byBand((band) => {
    const evidence = evidenceFor(band, reference, runs);
    const floor = floorOf(band, evidence);
    return { floor, lessonIn: learnBand(evidence, floor) };
  });
  return {
    floors: BANDS.flatMap((band) => bands[band].floor ?? []),
    lessonsIn: (airDensity) =>
      byBand((band) => bands[band].lessonIn(changePct(airDensity, reference.airDensity))),
  };
}

/** Whether a past run, in its own air, was leaner than the engine is now allowed to be. */
export function isUnderFloor(run: Jetting, reference: Jetting, floors: readonly Floor[]): boolean {
  return floors.some(
    ({ throttlePct, pct }) => withoutNoise(deltaPct(run, reference, throttlePct) - pct) < 0,
  );
}
