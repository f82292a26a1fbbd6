import { memoize } from 'es-toolkit';
import { STANDARD_DENSITY } from '../weather/air';
import { type Band, BANDS, bandWeights } from './bands';
import { type Carb, type Fuel, type Jetting, needleOf, STANDARD_CARB, STANDARD_FUEL } from './carb';
import { inSeries, jetMm2, ringMm2 } from './metering';
import type { Needle } from './needle';
import { AIR_SCREW_STEP } from './parts';

export const FLOW_PER_GROOVE = 1.04;
export const FLOW_PER_QUARTER_TURN = 0.98;
/** An estimate: only its direction is known. So is the diffuser's linear term. */
const FLOW_PER_SLIDE_SIZE = 0.97;

const STANDARD_DIFFUSER = 48;
const STANDARD_SLIDE = 50;
const STANDARD_NEEDLE = needleOf(STANDARD_CARB);
const STANDARD_JET_MM2 = jetMm2(STANDARD_CARB.mainJet);

const standardRingMm2 = memoize((throttlePct: number): number =>
  ringMm2(STANDARD_NEEDLE, STANDARD_CARB.atomiser, throttlePct),
);

// Each flow below is relative to the standard carburettor's.

export function idleFlow({
  idleJet,
  airScrewTurns,
  idleDiffuser,
  slideCutaway,
}: Pick<Carb, 'idleJet' | 'airScrewTurns' | 'idleDiffuser' | 'slideCutaway'>): number {
  const quarterTurns = (airScrewTurns - STANDARD_CARB.airScrewTurns) / AIR_SCREW_STEP;
  const diffuser = idleDiffuser?.startsWith('B')
    ? Number(idleDiffuser.slice(1))
    : STANDARD_DIFFUSER;
  const slide = slideCutaway ? Number(slideCutaway) : STANDARD_SLIDE;
  return (
    (idleJet / STANDARD_CARB.idleJet) ** 2 *
    FLOW_PER_QUARTER_TURN ** quarterTurns *
    (diffuser / STANDARD_DIFFUSER) *
    FLOW_PER_SLIDE_SIZE ** ((slide - STANDARD_SLIDE) / 5)
  );
}

type Clip = Pick<Carb, 'clipPos' | 'clipShim'>;

export function groovesRaised({ clipPos, clipShim }: Clip): number {
  return clipPos + (clipShim ? 0.5 : 0) - STANDARD_CARB.clipPos;
}

export function clipFlow(clip: Clip): number {
  return FLOW_PER_GROOVE ** groovesRaised(clip);
}

export function mainJetFlow(mainJet: number): number {
  return (mainJet / STANDARD_CARB.mainJet) ** 2;
}

/** The needle band's gap. The clip stays out of it, which keeps 4 % a groove with any needle. */
export function ringFlow(needle: Needle, atomiser: string, throttlePct: number): number {
  return ringMm2(needle, atomiser, throttlePct) / standardRingMm2(throttlePct);
}

export function needleFlow(carb: Carb, throttlePct: number): number {
  return clipFlow(carb) * ringFlow(needleOf(carb), carb.atomiser, throttlePct);
}

/**
 * How far the gap holds back the main jet. It meets the standard jet, which keeps flow exactly
 * proportional to jet², and counts as DP: DP against DQ at full throttle is not modelled.
 */
export function mainRingFlow(needle: Needle, atomiser: string, throttlePct: number): number {
  return (
    inSeries(ringMm2(needle, atomiser, throttlePct, 'DP'), STANDARD_JET_MM2) /
    inSeries(standardRingMm2(throttlePct), STANDARD_JET_MM2)
  );
}

const BAND_FLOWS: Record<Band, (carb: Carb, throttlePct: number) => number> = {
  idle: idleFlow,
  needle: needleFlow,
  main: (carb, x) => mainJetFlow(carb.mainJet) * mainRingFlow(needleOf(carb), carb.atomiser, x),
};

/** What air and fuel do to the mixture, the same at every throttle opening. */
export function airAndFuelFactor({ airDensity, fuel }: Omit<Jetting, 'carb'>): number {
  return (
    (STANDARD_DENSITY / airDensity) *
    (fuel.fuelDensity / STANDARD_FUEL.fuelDensity) *
    (1 - fuel.oilMixPct / 100)
  );
}

/** The three circuits together. */
export function flowAt(carb: Carb, throttlePct: number): number {
  const weights = bandWeights(throttlePct);
  let flow = 0;
  for (const band of BANDS) {
    if (weights[band] > 0) flow += weights[band] * BAND_FLOWS[band](carb, throttlePct);
  }
  return flow;
}

/** Compares setups with each other. It is no air/fuel ratio, and 1.0 does not mean "correct". */
export function richness(jetting: Jetting, throttlePct: number): number {
  return flowAt(jetting.carb, throttlePct) * airAndFuelFactor(jetting);
}

/** The fuel that needs the larger jets, and so the safe one to jet for in doubt. */
export function leanerFuel(a: Fuel, b: Fuel): Fuel {
  const strength = (fuel: Fuel): number => airAndFuelFactor({ fuel, airDensity: STANDARD_DENSITY });
  return strength(b) < strength(a) ? b : a;
}
