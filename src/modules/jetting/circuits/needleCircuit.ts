import { partition } from 'es-toolkit';
import { firstIndexWhere } from '../../../utils/firstIndexWhere';
import { withoutNoise } from '../../../utils/numbers';
import { bandWeights } from '../bands';
import { type Carb, fitsAtomiser, needleOf, withNeedle } from '../carb';
import { CHECKED_THROTTLES_PCT, NEUTRAL_EDGE_PCT } from '../deltas';
import type { Needle } from '../needle';
import { boreMm, needlesOf, type Parts, seriesOf } from '../parts';
import { clipFlow, ringFlow } from '../richness';
import type { Target } from '../target';

/** A needle, atomiser and groove, judged where no jet has a say: from 25 to 70 % of throttle. */
export interface NeedleSetting {
  needle: Needle;
  atomiser: string;
  clipPos: number;
  /** Its flow over the least that is not lean, where that is smallest. Under 1 is lean. */
  margin: number;
  /** The furthest that it is off the target, either way. */
  errorPct: number;
  /** The furthest that it is above the target, and below it. */
  richPct: number;
  shortPct: number;
}

/** The settings that a box allows. They keep the reference's shim and series of atomiser. */
export interface NeedleCircuit {
  /** The carb's own groove, the richer ones, then each larger atomiser from its leanest groove. */
  richerSettings(carb: Carb): Generator<NeedleSetting>;
  /** Each needle on its last groove in the largest atomiser, least lean first. */
  richestSettings(): NeedleSetting[];
  /** Every setting in the box that is not lean, closest first, worked out as far as it is read. */
  safeSettings(): Generator<NeedleSetting>;
}

/** Before the clip: the smallest margin, and the lowest and highest share of the target. */
type Extremes = Record<'margin' | 'lowest' | 'highest', number>;

const OWN_THROTTLES_PCT = CHECKED_THROTTLES_PCT.filter((x) => bandWeights(x).needle === 1);
const GROOVES = [1, 2, 3, 4, 5];

/** Safe settings are listed in rounds, each up to this error. */
const ROUNDS_PCT = [NEUTRAL_EDGE_PCT, 4, 7, 12, 25, Infinity];

const ringFlows = new WeakMap<Needle, Record<string, number[]>>();

function ringFlowsOf(needle: Needle, atomiser: string): number[] {
  const known = ringFlows.get(needle) ?? {};
  ringFlows.set(needle, known);
  return (known[atomiser] ??= OWN_THROTTLES_PCT.map((x) => ringFlow(needle, atomiser, x)));
}

export function isSafe({ margin }: NeedleSetting): boolean {
  return margin >= 1;
}

export function withNeedleSetting(carb: Carb, { needle, atomiser, clipPos }: NeedleSetting): Carb {
  const moved = { ...carb, atomiser, clipPos };
  return needle === needleOf(carb) ? moved : withNeedle(moved, needle);
}

export function createNeedleCircuit(target: Target, parts: Parts): NeedleCircuit {
  const { atomiser: fitted, clipShim } = target.reference.carb;
  const openings = target.openings.filter(({ weights }) => weights.needle === 1);
  const atomisers = parts.atomisers.filter((each) => seriesOf(each) === seriesOf(fitted)).sort();
  const clips = GROOVES.map((clipPos) => ({ clipPos, flow: clipFlow({ clipPos, clipShim }) }));

  function atomisersFor(needle: Needle): string[] {
    return atomisers.slice(firstIndexWhere(atomisers, (each) => fitsAtomiser(needle, each)));
  }

  /** The clip scales the whole band alike, so the extremes are found once for all grooves. */
  function extremesOf(needle: Needle, atomiser: string): Extremes {
    const flows = ringFlowsOf(needle, atomiser);
    let margin = Infinity;
    let lowest = Infinity;
    let highest = 0;
    for (let i = 0, opening = openings[0]; opening; opening = openings[++i]) {
      const flow = flows[i] ?? 0;
      const share = flow / opening.wantedFlow;
      if (flow / opening.leastFlow < margin) margin = flow / opening.leastFlow;
      if (share < lowest) lowest = share;
      if (share > highest) highest = share;
    }
    return { margin, lowest, highest };
  }

  function settingsOf(needle: Needle, atomiser: string): NeedleSetting[] {
    const { margin, lowest, highest } = extremesOf(needle, atomiser);
    return clips.slice(0, needle.grooves).map(({ clipPos, flow }) => {
      const richPct = (flow * highest - 1) * 100;
      const shortPct = (1 - flow * lowest) * 100;
      const errorPct = withoutNoise(Math.max(richPct, shortPct));
      return { needle, atomiser, clipPos, margin: flow * margin, errorPct, richPct, shortPct };
    });
  }

  function* richerSettings(carb: Carb): Generator<NeedleSetting> {
    const needle = needleOf(carb);
    yield* settingsOf(needle, carb.atomiser).slice(carb.clipPos - 1);
    for (const atomiser of atomisersFor(needle)) {
      if (boreMm(atomiser) > boreMm(carb.atomiser)) yield* settingsOf(needle, atomiser);
    }
  }

  function richestSettings(): NeedleSetting[] {
    return needlesOf(parts)
      .flatMap((needle) => {
        const largest = atomisersFor(needle).at(-1);
        return largest ? settingsOf(needle, largest).slice(-1) : [];
      })
      .sort((a, b) => b.margin - a.margin);
  }

  function* safeSettings(): Generator<NeedleSetting> {
    const queues = needlesOf(parts).map((needle) => {
      const all = atomisersFor(needle);
      const lastGroove = clipFlow({ clipPos: needle.grooves, clipShim });
      const firstSafe = firstIndexWhere(
        all,
        (each) => lastGroove * extremesOf(needle, each).margin >= 1,
      );
      return { needle, untried: all.slice(firstSafe), reachedPct: 0 };
    });
    let waiting: NeedleSetting[] = [];
    for (const limitPct of ROUNDS_PCT) {
      for (const queue of queues) {
        // Once an atomiser is too rich on its leanest groove, so is every larger one.
        while (queue.reachedPct <= limitPct) {
          const atomiser = queue.untried.shift();
          if (!atomiser) break;
          const settings = settingsOf(queue.needle, atomiser);
          queue.reachedPct = settings[0]?.richPct ?? 0;
          waiting.push(...settings.filter(isSafe));
        }
      }
      const [due, later] = partition(waiting, ({ errorPct }) => errorPct <= limitPct);
      waiting = later;
      yield* due.sort((a, b) => a.errorPct - b.errorPct || b.margin - a.margin);
    }
  }

  return { richerSettings, richestSettings, safeSettings };
}
