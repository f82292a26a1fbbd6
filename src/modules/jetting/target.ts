import { sumBy } from 'es-toolkit';
import { type Band, BANDS, bandWeights, byBand } from './bands';
import type { Carb, Fuel, Jetting } from './carb';
import { CHECKED_THROTTLES_PCT, NEUTRAL_EDGE_PCT } from './deltas';
import { airAndFuelFactor, richness } from './richness';
import { secondOpinion } from './secondOpinion';

/** The least that an opening may be, in % against the reference. */
export interface Floor {
  throttlePct: number;
  pct: number;
}

/** The reference's mixture, moved by a shift, to be had in this air and on this fuel. */
interface Aim {
  reference: Jetting;
  airDensity: number;
  fuel: Fuel;
  shiftPct: Record<Band, number>;
  floors: readonly Floor[];
}

/** What the carburettor should flow at one throttle opening. */
export interface Opening {
  throttlePct: number;
  weights: Record<Band, number>;
  wantedFlow: number;
  /** Anything less is lean. */
  leastFlow: number;
}

export interface Target extends Aim {
  openings: Opening[];
  wantedSecondOpinion: number;
}

const NO_SHIFT = byBand(() => 0);

/** Lets a mixture that is exactly on a floor pass, whatever floating point makes of it. */
const FLOOR_SLACK_PCT = 1e-9;

/** The shift at one opening: neighbouring bands blend as their flows do. */
function shiftAt(shiftPct: Record<Band, number>, weights: Record<Band, number>): number {
  return sumBy(BANDS, (band) => weights[band] * shiftPct[band]);
}

export function createTarget({
  reference,
  airDensity,
  fuel = reference.fuel,
  shiftPct = NO_SHIFT,
  floors = [],
}: Pick<Aim, 'reference' | 'airDensity'> & Partial<Aim>): Target {
  const factor = airAndFuelFactor({ fuel, airDensity });
  const openings = CHECKED_THROTTLES_PCT.map((throttlePct) => {
    const weights = bandWeights(throttlePct);
    const referenceFlow = richness(reference, throttlePct) / factor;
    const wantedFlow = referenceFlow * (1 + shiftAt(shiftPct, weights) / 100);
    const floorFlows = floors
      .filter((floor) => floor.throttlePct === throttlePct)
      .map(({ pct }) => referenceFlow * (1 + (pct - FLOOR_SLACK_PCT) / 100));
    const leastFlow = Math.max(wantedFlow * (1 - NEUTRAL_EDGE_PCT / 100), ...floorFlows);
    return { throttlePct, weights, wantedFlow, leastFlow };
  });
  const wantedSecondOpinion = secondOpinion(reference) * Math.sqrt(1 + shiftPct.main / 100);
  return { reference, airDensity, fuel, shiftPct, floors, openings, wantedSecondOpinion };
}

/** A carburettor in the target's air, on its fuel. */
export function inTargetAir(carb: Carb, { fuel, airDensity }: Target): Jetting {
  return { carb, fuel, airDensity };
}

/** The air in which the reference's own fuel, with no shift, would ask the same of this band. */
export function equivalentDensity(
  band: Band,
  { reference, airDensity, fuel, shiftPct }: Omit<Aim, 'floors'>,
): number {
  const fuelRatio = airAndFuelFactor(reference) / airAndFuelFactor({ ...reference, fuel });
  return airDensity * fuelRatio * (1 + shiftPct[band] / 100);
}
