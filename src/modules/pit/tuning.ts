import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';
import { type AdvisedBuild, advise, purchaseToMatch } from '../jetting/advise';
import { wishBase } from '../jetting/advisor/ownEdits';
import { NO_WISH, type Wish, wishedBands } from '../jetting/advisor/wish';
import { type Band, BANDS } from '../jetting/bands';
import { canBeAssembled, type Carb, type Jetting } from '../jetting/carb';
import { withFitted } from '../jetting/choices';
import { isSameCarb } from '../jetting/differences';
import { isUnderFloor } from '../jetting/learning/learn';
import type { Parts } from '../jetting/parts';
import { partsNotInBox } from '../jetting/purchase';
import type { Engine } from '../logbook/engine';
import type { LogState } from '../logbook/logbook';
import { hasKnownAir, type Run } from '../logbook/run';
import { selectRun } from '../logbook/runSelectors';
import {
  selectDraftOf,
  selectEngine,
  selectReferenceOf,
  selectSetup,
  selectTrack,
} from '../logbook/selectors';
import { jettingOf, type Setup, type SetupDraft } from '../logbook/setup';
import { selectParts } from '../preferences/partsListSlice';
import { STANDARD_DENSITY } from '../weather/air';
import { type AdviceState, selectLearning } from './advice';
import { wishAfter } from './afterRun';
import { selectNearestAir } from './borrowedAir';

/** What Tune works on: a setup, or a run to fix. */
export interface Tuning {
  engine: Engine;
  /** What saving overwrites. A run's setup may have been deleted, or moved to another engine. */
  setup: Setup | undefined;
  run: Run | undefined;
  /** A run's own parts, fuel and air, whatever its setup holds now. */
  start: Jetting;
  /** Without it, steps from the start still hold, but nothing can be compared or saved. */
  hasAir: boolean;
  /** The engine's, where it has one and the air is known. */
  reference: Setup | undefined;
  /** Whether these parts are as lean as a run that the engine found lean. */
  isUnderFloor: (carb: Carb) => boolean;
  parts: Parts;
  firstWish: Wish;
}

type Id = string | undefined;

function selectRunToFix(state: LogState, _setupId: Id, runId: Id): Run | undefined {
  return selectRun(state, runId);
}

function selectTunedSetup(state: LogState, setupId: Id, runId: Id): Setup | undefined {
  if (runId === undefined) return selectSetup(state, setupId);
  const run = selectRun(state, runId);
  const setup = selectSetup(state, run?.setupId);
  return setup?.engineId === run?.engineId ? setup : undefined;
}

function selectLikeliestDensity(state: AdviceState, setupId: Id, runId: Id): number | undefined {
  const run = selectRun(state, runId);
  if (!run) return selectSetup(state, setupId)?.air.density;
  return (hasKnownAir(run) ? run.air : selectNearestAir(state, run))?.density;
}

function ofEngine<T>(
  select: (state: AdviceState, engineId: string) => T,
): (state: AdviceState, setupId: Id, runId: Id) => T {
  return (state, setupId, runId) =>
    select(
      state,
      (selectRun(state, runId) ?? selectTunedSetup(state, setupId, runId))?.engineId ?? '',
    );
}

export const selectTuning = createSelector(
  [
    selectTunedSetup,
    selectRunToFix,
    ofEngine(selectEngine),
    ofEngine(selectReferenceOf),
    ofEngine(selectLearning),
    selectParts,
    selectLikeliestDensity,
  ],
  (setup, run, engine, reference, learning, box, likeliestDensity): Tuning | undefined => {
    const source = run ?? setup;
    if (!source || !engine) return undefined;
    const { carb, fuel, air } = source;
    const hasAir = !run || hasKnownAir(run);
    return {
      engine,
      setup,
      run,
      start: { carb, fuel, airDensity: air?.density ?? STANDARD_DENSITY },
      hasAir,
      reference: hasAir ? reference : undefined,
      isUnderFloor: (tried) =>
        reference !== undefined &&
        isUnderFloor(
          { carb: tried, fuel, airDensity: likeliestDensity ?? reference.air.density },
          jettingOf(reference),
          learning?.floors ?? [],
        ),
      parts: setup ? withFitted(box, setup.carb) : box,
      firstWish: run ? wishAfter(run) : NO_WISH,
    };
  },
);

/**
 * The setup that these parts make. A fix is right only for its run's air and fuel, so it takes
 * those along, and makes no setup while that air is unknown.
 */
export function tunedDraft(
  state: LogState,
  { setup, run, engine }: Tuning,
  carb: Carb,
): SetupDraft | null {
  if (!run) return setup ? { ...selectDraftOf(state, setup), carb } : null;
  if (!hasKnownAir(run)) return null;
  const pace = setup?.trackId === run.trackId ? setup : undefined;
  return {
    name: (setup ?? engine).name,
    engine: { id: engine.id },
    carb,
    fuel: run.fuel,
    air: run.air,
    track: selectTrack(state, run.trackId) ?? null,
    lapTimeS: pace?.lapTimeS ?? null,
    maxSpeedKmh: pace?.maxSpeedKmh ?? null,
  };
}

export interface Suggestion extends AdvisedBuild {
  /** It matches only with a part that the box lacks. */
  needsPurchase: boolean;
  /** Where the next size at hand is a good deal leaner than was asked for. */
  overshot: Band[];
  isUnderFloor: boolean;
}

export interface Suggestions {
  /** What their steps count from. */
  base: Jetting;
  builds: Suggestion[];
}

const OVERSHOOT_PCT = 1;

/** What the advisor shows for a wish, counted from the user's `own` edits. */
export function suggestionsFor(tuning: Tuning, own: Carb, wish: Wish): Suggestions | null {
  if (wishedBands(wish).length === 0 || !canBeAssembled(own)) return null;
  const { start, parts } = tuning;
  const base = wishBase(start, own, wish);
  const request = { reference: base, airDensity: base.airDensity, parts, wishPct: wish };
  const fromBox = advise(request);
  const bought = fromBox[0]?.isMatch ? undefined : purchaseToMatch(request)?.build;

  const builds = fromBox.concat(bought ?? []).map((build) => ({
    ...build,
    unowned: partsNotInBox(build.carb, parts),
    needsPurchase: build === bought,
    overshot: BANDS.filter(
      (band) => wish[band] < 0 && build.stepPct[band] < wish[band] - OVERSHOOT_PCT,
    ),
    isUnderFloor: tuning.isUnderFloor(build.carb),
  }));
  return { base, builds: sortBy(builds, ['isUnderFloor']) };
}

/** The first suggestion while none is on the graph. The user may fit it without trying it. */
export function untriedSuggestion(suggestions: Suggestions | null, shown: Carb): Carb | undefined {
  const builds = suggestions?.builds ?? [];
  return builds.some(({ carb }) => isSameCarb(carb, shown)) ? undefined : builds[0]?.carb;
}
