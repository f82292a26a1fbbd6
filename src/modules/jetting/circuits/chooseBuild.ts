import { clamp, withoutNoise } from '../../../utils/numbers';
import { adapt } from '../adapt';
import type { Band } from '../bands';
import { assess, type Build } from '../build';
import { type Carb, needleOf } from '../carb';
import { boreMm, needlesOf, type Parts } from '../parts';
import { FLOW_PER_GROOVE } from '../richness';
import { equivalentDensity, type Target } from '../target';
import { withSafeIdle, withSafeMain } from './chooseJets';
import {
  createNeedleCircuit,
  isSafe,
  type NeedleCircuit,
  type NeedleSetting,
  withNeedleSetting,
} from './needleCircuit';

/** A tie goes to the richer groove. */
function nearestGroove(target: Target): number {
  const { carb, airDensity } = target.reference;
  const ratio = equivalentDensity('needle', target) / airDensity;
  const steps = Math.round(withoutNoise(Math.log(ratio) / Math.log(FLOW_PER_GROOVE)));
  return clamp(carb.clipPos + steps, { min: 1, max: needleOf(carb).grooves });
}

/** The standard correction, with the fuel and each band's shift counted as air. */
function correctionFor(target: Target, { mainJets }: Parts): Carb {
  const corrected = (band: Band): Carb =>
    adapt(target.reference, equivalentDensity(band, target), mainJets).carb;
  return {
    ...corrected('main'),
    clipPos: target.shiftPct.needle === 0 ? corrected('needle').clipPos : nearestGroove(target),
    airScrewTurns: corrected('idle').airScrewTurns,
  };
}

/** The carb's own groove, the richer ones, and then each larger atomiser from its leanest groove. */
function* richerSettings(carb: Carb, circuit: NeedleCircuit): Generator<NeedleSetting> {
  const needle = needleOf(carb);
  yield* circuit.settingsOf(needle, carb.atomiser).slice(carb.clipPos - 1);
  for (const atomiser of circuit.atomisersFor(needle)) {
    if (boreMm(atomiser) > boreMm(carb.atomiser)) yield* circuit.settingsOf(needle, atomiser);
  }
}

function leanPct({ lean }: Build, band: Band): number {
  return lean.find((miss) => miss.band === band)?.pct ?? 0;
}

/**
 * The standard correction, amended as little as it takes not to be lean. A circuit that the box
 * cannot make safe gets its safest setting. `parts` must hold the reference's own.
 */
export function chooseBuild(target: Target, parts: Parts): Build {
  const start = correctionFor(target, parts);
  const circuit = createNeedleCircuit(target, parts);

  function buildAround(setting: NeedleSetting): Build {
    // No jet is made to stand in for a lean needle.
    const reach = isSafe(setting) ? 'blended' : 'alone';
    const carb = withSafeIdle(withNeedleSetting(start, setting), reach, target, parts);
    return assess(withSafeMain(carb, reach, target, parts), target);
  }

  let richest: NeedleSetting | undefined;
  for (richest of richerSettings(start, circuit)) {
    const build = isSafe(richest) && buildAround(richest);
    if (build && leanPct(build, 'needle') === 0) return build;
  }
  const sameNeedle = richest ? buildAround(richest) : assess(start, target);

  // Another needle may not mend the mid range at the cost of the top end.
  const sparesTopEnd = (build: Build): boolean =>
    leanPct(build, 'main') <= leanPct(sameNeedle, 'main');
  for (const setting of circuit.safeSettings()) {
    const build = buildAround(setting);
    if (leanPct(build, 'needle') === 0 && sparesTopEnd(build)) return build;
  }

  const safestFirst = needlesOf(parts)
    .flatMap((needle) =>
      circuit
        .atomisersFor(needle)
        .slice(-1)
        .flatMap((largest) => circuit.settingsOf(needle, largest).slice(-1)),
    )
    .filter(({ margin }) => margin > (richest?.margin ?? 0))
    .sort((a, b) => b.margin - a.margin);
  for (const setting of safestFirst) {
    const build = buildAround(setting);
    if (leanPct(build, 'needle') < leanPct(sameNeedle, 'needle') && sparesTopEnd(build))
      return build;
  }
  return sameNeedle;
}
