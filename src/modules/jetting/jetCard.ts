import { type Range, sequence, withoutNoise } from '../../utils/numbers';
import { STANDARD_DENSITY } from '../weather/air';
import { adapt } from './adapt';
import { type Basis, targetFor } from './answer';
import { BAND_PROBES_PCT } from './bands';
import type { Jetting } from './carb';
import { type Span, spansOfGroups } from './dayPlan';
import { deltaPct, NEUTRAL_PCT } from './deltas';
import { learn } from './learning/learn';
import { equivalentDensity } from './target';

/** One point of relative air density, in kg/m³. */
const RAD_POINT = STANDARD_DENSITY / 100;
const ROW_POINTS = 2;

/**
 * Rows that cover these densities, thinnest first, each between two whole points of RAD. One ends
 * just above the reference's air, so that the card gives the reference's own parts there.
 */
export function jetCard(basis: Basis, densities: Range): Span[] {
  const anchor = Math.ceil(withoutNoise(basis.reference.airDensity / RAD_POINT));
  const rowAt = (density: number): number =>
    withoutNoise((density / RAD_POINT - anchor) / ROW_POINTS);
  const densityAt = (row: number): number => (anchor + row * ROW_POINTS) * RAD_POINT;

  const last = Math.ceil(rowAt(densities.max));
  const first = Math.min(Math.floor(rowAt(densities.min)) + 1, last);
  const rows = sequence({ min: first, max: last }).map((row) => [
    densityAt(row - 1),
    densityAt(row),
  ]);
  return spansOfGroups(basis, rows, learn(basis.reference, basis.runs));
}

function jetRicherBy(size: number, pct: number): number {
  return size * Math.sqrt(1 + pct / 100);
}

/** The exact main jet in one air, between the sizes that are 2 % leaner and richer. */
export interface MainJetPoint extends Range {
  airDensity: number;
  exact: number;
}

export function mainJetByAir(
  basis: Omit<Basis, 'parts'>,
  densities: readonly number[],
): MainJetPoint[] {
  const learning = learn(basis.reference, basis.runs);
  return densities.map((airDensity) => {
    const target = targetFor({ ...basis, airDensity }, learning);
    const exact = adapt(basis.reference, equivalentDensity('main', target), []).idealMainJet;
    return {
      airDensity,
      exact,
      min: jetRicherBy(exact, -NEUTRAL_PCT),
      max: jetRicherBy(exact, NEUTRAL_PCT),
    };
  });
}

/** The main jet that gives a run's mixture in the run's air, with the reference's other parts. */
export function equivalentMainJet(
  run: Jetting,
  { reference, fuel = reference.fuel }: Pick<Basis, 'reference' | 'fuel'>,
): number {
  const inRunAir = { carb: reference.carb, fuel, airDensity: run.airDensity };
  return jetRicherBy(reference.carb.mainJet, deltaPct(run, inRunAir, BAND_PROBES_PCT.main));
}
