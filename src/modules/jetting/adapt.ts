import { minBy } from 'es-toolkit';
import { changePct, clamp, withoutNoise } from '../../utils/numbers';
import { type Carb, type Jetting, needleOf } from './carb';
import { AIR_SCREW_STEP, MAIN_JET_RANGE, SCREW_RANGE } from './parts';
import { FLOW_PER_QUARTER_TURN } from './richness';

/** The needle band must be off by more than this before the clip moves. */
const CLIP_THRESHOLD_PCT = 4;

export interface Correction {
  carb: Carb;
  idealMainJet: number;
  /** The enabled sizes either side of the ideal one, smaller first. */
  neighbouringJets: number[];
  /** The rule asked for more than the needle's grooves or the screw's thread allow. */
  isClipAtStop: boolean;
  isAirScrewAtStop: boolean;
}

function neighboursOf(idealSize: number, enabledJets: readonly number[]): number[] {
  const mainJets = enabledJets.filter((size) => size >= MAIN_JET_RANGE.min);
  return [
    Math.max(...mainJets.filter((size) => size <= idealSize)),
    Math.min(...mainJets.filter((size) => size > idealSize)),
  ].filter(Number.isFinite);
}

/** A tie goes to the larger, richer jet. */
export function nearestMainJet(
  idealSize: number,
  enabledJets: readonly number[],
): number | undefined {
  const largerFirst = neighboursOf(idealSize, enabledJets).reverse();
  return minBy(largerFirst, (size) => withoutNoise(Math.abs(size - idealSize)));
}

/** The classic rule for new air: main jet by the square root of density, then clip and air screw. */
export function adapt(
  reference: Jetting,
  targetDensity: number,
  enabledJets: readonly number[],
): Correction {
  const { carb } = reference;
  const densityRatio = targetDensity / reference.airDensity;

  const idealMainJet = carb.mainJet * Math.sqrt(densityRatio);
  const mainJet = nearestMainJet(idealMainJet, enabledJets) ?? carb.mainJet;

  const needleBandPct = withoutNoise(changePct(reference.airDensity, targetDensity));
  const wantedClip =
    carb.clipPos - (Math.abs(needleBandPct) > CLIP_THRESHOLD_PCT ? Math.sign(needleBandPct) : 0);
  const clipPos = clamp(wantedClip, { min: 1, max: needleOf(carb).grooves });

  // Rounds a tie down, to the screw further in, which is richer.
  const quarterTurns = Math.ceil(
    withoutNoise(Math.log(densityRatio) / Math.log(FLOW_PER_QUARTER_TURN)) - 0.5,
  );
  const wantedTurns = carb.airScrewTurns + quarterTurns * AIR_SCREW_STEP;
  const airScrewTurns = clamp(wantedTurns, SCREW_RANGE);

  return {
    carb: { ...carb, mainJet, clipPos, airScrewTurns },
    idealMainJet,
    neighbouringJets: neighboursOf(idealMainJet, enabledJets),
    isClipAtStop: clipPos !== wantedClip,
    isAirScrewAtStop: airScrewTurns !== wantedTurns,
  };
}
