import { type Jetting, needleOf } from './carb';
import { inSeries, jetMm2, liftedRingMm2 } from './metering';
import { groovesRaised } from './richness';

/** The distance between grooves, as measured by EJAIS/jettingcalc. */
const PITCH_MM = { fiveGrooves: 1, others: 1.2 };

/**
 * The mixture at full throttle by plain venturi physics, where the gap round the needle and the
 * main jet meter in a row. Unlike the index, it sees that a lower needle leans the top end too.
 */
export function secondOpinion({ carb, fuel, airDensity }: Jetting): number {
  const needle = needleOf(carb);
  const pitchMm = needle.grooves === 5 ? PITCH_MM.fiveGrooves : PITCH_MM.others;
  const gapMm2 = liftedRingMm2(needle, carb.atomiser, groovesRaised(carb) * pitchMm);
  return (
    inSeries(gapMm2, jetMm2(carb.mainJet)) *
    Math.sqrt(fuel.fuelDensity / airDensity) *
    (1 - fuel.oilMixPct / 100)
  );
}
