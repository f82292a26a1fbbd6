import { isEqual } from 'es-toolkit';
import { type Answer, answer } from '../jetting/answer';
import { type CarbDraft, type Fuel, type Jetting, STANDARD_CARB } from '../jetting/carb';
import type { JudgedRun } from '../jetting/learning/evidence';
import type { Parts } from '../jetting/parts';

/** The carburettor in the wizard. */
export interface PartsEntry {
  /** What the user entered. Under a recommendation, it is what Undo brings back. */
  own: CarbDraft;
  /** The table's row or the user's best run. It stands in for `own` until a part is touched. */
  recommendation: (Jetting & { from: 'table' | 'run' }) | null;
}

export const NO_PARTS: PartsEntry = {
  own: { ...STANDARD_CARB, mainJet: null },
  recommendation: null,
};

export function enteredParts(own: CarbDraft): PartsEntry {
  return { own, recommendation: null };
}

export function withRecommendation(
  { own }: PartsEntry,
  row: Jetting,
  from: 'table' | 'run',
): PartsEntry {
  return { own: isEqual(own, NO_PARTS.own) ? row.carb : own, recommendation: { ...row, from } };
}

/** Whether a recommendation would take the place of something that the user entered. */
export function holdsOwnParts({ own, recommendation }: PartsEntry): boolean {
  return !recommendation && !isEqual(own, NO_PARTS.own);
}

/** The recommendation for this air and fuel. Where either is not known yet, its own stands in. */
export function recommendedAnswer(
  reference: Jetting,
  airDensity: number | undefined,
  fuel: Fuel | null,
  parts: Parts,
  runs?: readonly JudgedRun[],
): Answer {
  return answer({
    reference,
    airDensity: airDensity ?? reference.airDensity,
    fuel: fuel ?? reference.fuel,
    parts,
    runs,
  });
}
