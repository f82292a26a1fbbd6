import { changePct, isWithin } from '../../utils/numbers';
import type { Build, Miss } from './build';
import type { Jetting } from './carb';
import { chooseBuild } from './circuits/chooseBuild';
import { type JetBand, usableTurns } from './circuits/jetCircuits';
import { isInBox, type Part, type Parts } from './parts';
import { withSoldSizes } from './purchase';
import type { Target } from './target';

const IMPLAUSIBLE_CHANGE_PCT = 15;

/** An estimate: about two sold sizes of main jet. */
const FAR_TOO_RICH_PCT = 6;

export type Remark =
  /** The air is this much denser than the reference's. Negative is thinner. */
  | { kind: 'implausibleAir'; pct: number }
  /** The screw is closed further than is usable, for want of a larger idle jet. */
  | { kind: 'screwBeyondUsable'; turns: number }
  /** The box has no jet that is small enough and still safe. `jet` is the one to get, if sold. */
  | { kind: 'farTooRich'; band: JetBand; pct: number; jet: Part | null };

/** So large a change is more often a typing or pressure mistake than a real trip. */
export function isImplausible(reference: Jetting, airDensity: number): boolean {
  return Math.abs(changePct(airDensity, reference.airDensity)) > IMPLAUSIBLE_CHANGE_PCT;
}

function farTooRich({ band, pct }: Miss, target: Target, box: Parts): Remark[] {
  if (band === 'needle' || pct <= FAR_TOO_RICH_PCT) return [];
  const part = band === 'main' ? 'mainJet' : 'idleJet';
  const size = chooseBuild(target, withSoldSizes(box, [part])).carb[part];
  return [{ kind: 'farTooRich', band, pct, jet: isInBox(box, part, size) ? null : { part, size } }];
}

/** What must be said with an answer, besides that it is lean. */
export function remarksOn({ carb, rich }: Build, target: Target, box: Parts): Remark[] {
  const { reference, airDensity } = target;
  const remarks: Remark[] = [];
  if (isImplausible(reference, airDensity))
    remarks.push({ kind: 'implausibleAir', pct: changePct(airDensity, reference.airDensity) });
  if (!isWithin(carb.airScrewTurns, usableTurns(reference.carb)))
    remarks.push({ kind: 'screwBeyondUsable', turns: carb.airScrewTurns });
  return remarks.concat(rich.flatMap((miss) => farTooRich(miss, target, box)));
}
