import { createSelector } from '@reduxjs/toolkit';
import { type Answer, answerTo, type Basis, targetFor } from '../jetting/answer';
import { learn } from '../jetting/learning/learn';
import { selectFuelOf, selectReferenceOf } from '../logbook/selectors';
import { jettingOf } from '../logbook/setup';
import { type PartsState, selectParts } from '../preferences/partsListSlice';
import { type CountedRun, selectCountedRuns } from './judgedRuns';
import type { PitState } from './venue';

export type AdviceState = PitState & PartsState;

export interface EngineBasis extends Required<Basis> {
  runs: readonly CountedRun[];
}

/** All that an engine's answers rest on. An engine with no setup has none, and gives no advice. */
export const selectAdviceBasis = createSelector(
  [selectCountedRuns, selectReferenceOf, selectParts, selectFuelOf],
  (runs, reference, parts, fuel): EngineBasis | undefined =>
    reference && { reference: jettingOf(reference), parts, fuel, runs },
);

/** Learnt once, whatever the air, until a run or the reference changes. */
export const selectLearning = createSelector(
  [selectCountedRuns, selectReferenceOf],
  (runs, reference) => reference && learn(jettingOf(reference), runs),
);

export const selectTarget = createSelector(
  [
    selectAdviceBasis,
    selectLearning,
    (_state: AdviceState, _engineId: string, airDensity: number) => airDensity,
  ],
  (basis, learning, airDensity) => basis && targetFor({ ...basis, airDensity }, learning),
);

export const selectAnswer = createSelector(
  [selectTarget, selectParts],
  (target, parts): Answer | undefined => target && answerTo(target, parts),
);
