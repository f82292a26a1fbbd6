import { changePct } from '../../../utils/numbers';
import { type Band, BAND_PROBES_PCT } from '../bands';
import type { Jetting } from '../carb';
import { seriesOf } from '../parts';
import { richness } from '../richness';

export type Verdict = 'lean' | 'good' | 'rich';

/** A run as learning sees it. */
export interface JudgedRun extends Jetting {
  verdicts: Record<Band, Verdict | null>;
  /** Either of these makes the main band lean, whatever its verdict, and sets a lasting floor. */
  detonated: boolean;
  leanPiston?: boolean;
  /** Its air was borrowed from another reading, so it can set a floor and nothing else. */
  floorOnly?: boolean;
}

/** What one run says about one band. */
export interface Evidence {
  /** Its place in the list of runs. */
  index: number;
  verdict: Verdict;
  /** Against the reference: how much richer it ran, and how much denser its air was. */
  mixturePct: number;
  airPct: number;
  isWeighed: boolean;
  setsFloor: boolean;
}

export const RUNS_REMEMBERED = 30;

/** A lean verdict with no damage behind it stops being a floor after this many later verdicts. */
const LEAN_VERDICT_LASTS = 2;

/** The band's latest verdicts, newest first. A run with borrowed air pushes no other out. */
export function evidenceFor(
  band: Band,
  reference: Jetting,
  runs: readonly JudgedRun[],
): Evidence[] {
  const series = seriesOf(reference.carb.atomiser);
  const referenceRichness = richness(reference, BAND_PROBES_PCT[band]);
  const evidence: Evidence[] = [];
  let later = 0;
  for (let index = runs.length - 1; later < RUNS_REMEMBERED; index--) {
    const run = runs[index];
    if (!run) break;
    const isDamage = band === 'main' && (run.detonated || run.leanPiston === true);
    const verdict = isDamage ? 'lean' : run.verdicts[band];
    if (!verdict || seriesOf(run.carb.atomiser) !== series) continue;

    const setsFloor = isDamage || (verdict === 'lean' && later < LEAN_VERDICT_LASTS);
    const isWeighed = !run.floorOnly;
    if (isWeighed) later++;
    else if (!setsFloor) continue;

    const mixturePct = changePct(richness(run, BAND_PROBES_PCT[band]), referenceRichness);
    const airPct = changePct(run.airDensity, reference.airDensity);
    evidence.push({ index, verdict, mixturePct, airPct, isWeighed, setsFloor });
  }
  return evidence;
}
