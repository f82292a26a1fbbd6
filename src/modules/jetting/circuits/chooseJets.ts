import { maxBy, minBy } from 'es-toolkit';
import { isWithin } from '../../../utils/numbers';
import type { Carb } from '../carb';
import { mixtureOf } from '../deltas';
import { type Parts, SCREW_RANGE } from '../parts';
import { idleFlow } from '../richness';
import type { Target } from '../target';
import {
  demandOn,
  type IdleSetting,
  idleSettings,
  type Reach,
  smallestSafeMainJet,
  usableTurns,
} from './jetCircuits';

/** Keeps the carb's idle jet and screw if they are safe and usable. */
export function withSafeIdle(carb: Carb, reach: Reach, target: Target, { idleJets }: Parts): Carb {
  const reference = target.reference.carb;
  const usable = usableTurns(reference);
  const { leastFlow } = demandOn('idle', reach, carb, target);
  if (idleFlow(carb) >= leastFlow && isWithin(carb.airScrewTurns, usable)) return carb;

  const isSafe = ({ flow }: IdleSetting): boolean => flow >= leastFlow;
  const { errorPct } = demandOn('idle', 'alone', carb, target);
  const closestFirst = idleSettings(carb, idleJets, usable)
    .filter(isSafe)
    .map((setting) => ({ setting, pct: errorPct(setting.flow) }))
    .sort((a, b) => a.pct - b.pct || b.setting.flow - a.setting.flow);
  const onTarget = minBy(
    closestFirst.filter(({ pct }) => mixtureOf(pct) === 'neutral'),
    ({ setting }) => Math.abs(setting.airScrewTurns - reference.airScrewTurns),
  );

  const largest = Math.max(...idleJets);
  const closedFurther = maxBy(
    idleSettings(carb, [largest], SCREW_RANGE).filter(isSafe),
    (setting) => setting.airScrewTurns,
  );
  const richest = { idleJet: largest, airScrewTurns: SCREW_RANGE.min };

  const { idleJet, airScrewTurns } =
    (onTarget ?? closestFirst[0])?.setting ?? closedFurther ?? richest;
  return { ...carb, idleJet, airScrewTurns };
}

/** The smallest safe jet that is no smaller than the carb's, or else the largest in the box. */
export function withSafeMain(carb: Carb, reach: Reach, target: Target, { mainJets }: Parts): Carb {
  const sizes = mainJets.filter((size) => size >= carb.mainJet).sort((a, b) => a - b);
  const demand = demandOn('main', reach, carb, target);
  return {
    ...carb,
    mainJet: smallestSafeMainJet(sizes, demand, carb, target) ?? Math.max(...sizes),
  };
}
