import { adapt } from './adapt';
import { BANDS, byBand } from './bands';
import { assess, type Build } from './build';
import type { Carb, Fuel, Jetting } from './carb';
import { withFitted } from './choices';
import { chooseBuild } from './circuits/chooseBuild';
import { isSameCarb } from './differences';
import type { JudgedRun } from './learning/evidence';
import { learn, type Learning, type Lessons } from './learning/learn';
import type { Parts } from './parts';
import { type Purchase, purchaseToMend } from './purchase';
import { type Remark, remarksOn } from './remarks';
import { createTarget, equivalentDensity, type Target } from './target';

/** All that an engine's answers rest on, whatever the air. */
export interface Basis {
  reference: Jetting;
  parts: Parts;
  /** The reference's, unless given. */
  fuel?: Fuel;
  /** The engine's runs that count, oldest first. */
  runs?: readonly JudgedRun[];
}

export interface Question extends Basis {
  airDensity: number;
}

export interface LearntTarget extends Target {
  lessons: Lessons;
}

/** The runs or the fuel moved the jet, or the standard one is lean by the index or second opinion. */
export type MainJetReason = 'runs' | 'fuel' | 'lean' | 'secondOpinion';

export interface Answer extends Build {
  target: LearntTarget;
  /** Without the engine's runs, the parts would be others. */
  isChangedByRuns: boolean;
  /** The standard correction for the air alone, judged against the same target. */
  standard: Build;
  /** Why the main jet is not the standard correction's, or `null` if it is. */
  mainJetReason: MainJetReason | null;
  /** The size that air, fuel and runs ask for, and the sizes at hand either side of it. */
  exactMainJet: number;
  neighbouringJets: number[];
  toBuy: Purchase | null;
  remarks: Remark[];
}

/** Pass `learning` to learn once for many airs. */
export function targetFor(
  { reference, airDensity, fuel, runs }: Omit<Question, 'parts'>,
  { floors, lessonsIn }: Learning = learn(reference, runs),
): LearntTarget {
  const lessons = lessonsIn(airDensity);
  const shiftPct = byBand((band) => lessons[band].shiftPct);
  return { ...createTarget({ reference, airDensity, fuel, shiftPct, floors }), lessons };
}

function leanReason(carb: Carb, target: Target): MainJetReason {
  const { lean } = assess(carb, target);
  return lean.some(({ under }) => under === 'secondOpinion') ? 'secondOpinion' : 'lean';
}

export function answerTo(target: LearntTarget, parts: Parts): Answer {
  const { reference, airDensity, fuel, lessons } = target;
  const box = withFitted(parts, reference.carb);
  const build = chooseBuild(target, box);
  const { mainJet } = build.carb;

  const hasRuns = BANDS.some((band) => lessons[band].runs.length > 0);
  const unlearnt = hasRuns ? createTarget({ reference, airDensity, fuel }) : target;
  const withoutRuns = hasRuns ? chooseBuild(unlearnt, box) : build;
  const standard = adapt(reference, airDensity, box.mainJets).carb;
  const exact = adapt(reference, equivalentDensity('main', target), box.mainJets);

  function mainJetReason(): MainJetReason | null {
    if (mainJet === standard.mainJet) return null;
    if (mainJet !== withoutRuns.carb.mainJet) return 'runs';
    const forFuel = adapt(reference, equivalentDensity('main', unlearnt), box.mainJets).carb;
    if (forFuel.mainJet !== standard.mainJet) return 'fuel';
    return leanReason({ ...withoutRuns.carb, mainJet: standard.mainJet }, unlearnt);
  }

  return {
    ...build,
    target,
    isChangedByRuns: !isSameCarb(build.carb, withoutRuns.carb),
    standard: assess(standard, target),
    mainJetReason: mainJetReason(),
    exactMainJet: exact.idealMainJet,
    neighbouringJets: exact.neighbouringJets,
    toBuy: purchaseToMend(build, target, box),
    remarks: remarksOn(build, target, box),
  };
}

/**
 * What to fit. It always starts from the reference, so rounding cannot add up, and it is lean only
 * if the box, with the reference's own parts, holds nothing safe for some circuit.
 */
export function answer(question: Question): Answer {
  return answerTo(targetFor(question), question.parts);
}
