import { clamp, withoutNoise } from '../../../utils/numbers';
import { adapt } from '../adapt';
import type { Band } from '../bands';
import { assess, type Build, secondOpinionMiss } from '../build';
import { type Carb, needleOf } from '../carb';
import { NEUTRAL_EDGE_PCT } from '../deltas';
import type { Parts } from '../parts';
import { FLOW_PER_GROOVE, flowAt, mainJetFlow, mainRingFlow } from '../richness';
import { equivalentDensity, type Target } from '../target';
import { withSafeIdle, withSafeMain } from './chooseJets';
import {
  createNeedleCircuit,
  isSafe,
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

/**
 * Another needle may not mend the mid range at the cost of the top end: on the largest jet, that
 * must be safe, or no leaner than with the `richest` carb that keeps the reference's needle.
 */
function topEndCheck(richest: Carb, target: Target): (setting: NeedleSetting) => boolean {
  const limits = target.openings
    .filter(({ weights }) => weights.main === 1)
    .map(({ throttlePct: x, leastFlow }) => ({ x, flow: Math.min(leastFlow, flowAt(richest, x)) }))
    .reverse();
  const jetFlow = mainJetFlow(richest.mainJet);
  const missPct = (carb: Carb): number => secondOpinionMiss(carb, target)?.pct ?? 0;
  const allowedPct = missPct(richest);
  return (setting) =>
    limits.every(
      ({ x, flow }) => jetFlow * mainRingFlow(setting.needle, setting.atomiser, x) >= flow,
    ) && missPct(withNeedleSetting(richest, setting)) <= allowedPct;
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

  let onOwnNeedle: NeedleSetting | undefined;
  for (onOwnNeedle of circuit.richerSettings(start)) {
    const build = isSafe(onOwnNeedle) && buildAround(onOwnNeedle);
    if (build && leanPct(build, 'needle') === 0) return build;
  }
  const richest = onOwnNeedle ? buildAround(onOwnNeedle) : assess(start, target);

  const sparesTopEnd = topEndCheck(
    { ...richest.carb, mainJet: Math.max(...parts.mainJets) },
    target,
  );
  function firstSwap(
    settings: Iterable<NeedleSetting>,
    accepts: (midLeanPct: number) => boolean,
  ): Build | undefined {
    for (const setting of settings) {
      const build = sparesTopEnd(setting) && buildAround(setting);
      if (build && accepts(leanPct(build, 'needle'))) return build;
    }
    return undefined;
  }

  const safe = firstSwap(circuit.safeSettings(), (pct) => pct === 0);
  if (safe) return safe;

  // No jet helps where the needle works alone, so one that falls further short there is not tried.
  const ownPct = leanPct(richest, 'needle');
  const rivals = circuit
    .richestSettings()
    .filter(({ shortPct }) => shortPct < Math.max(ownPct, NEUTRAL_EDGE_PCT));
  return firstSwap(rivals, (pct) => pct < ownPct) ?? richest;
}
