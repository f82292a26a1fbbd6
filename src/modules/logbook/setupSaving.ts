import { omit } from 'es-toolkit';
import { keysOf } from '../../utils/keysOf';
import type { Jetting } from '../jetting/carb';
import { changedFactors, isSameCarb } from '../jetting/differences';
import { type Engine, type EngineModel, modelKey, modelName } from './engine';
import { deleteEngine, editEngine, newEngine } from './engineEdits';
import type { Logbook, LogState, LogThunk } from './logbook';
import { selectRunsOfEngine, selectRunsOfSetup } from './runSelectors';
import { selectEngine, selectReferenceOf } from './selectors';
import { successorAmong } from './settle';
import { jettingOf, type Setup, type SetupDraft } from './setup';
import { saveSetup } from './setupEdits';

/** It is an engine's reference, or the edit started from a run with other parts, air or fuel. */
export type OverwriteRisk = 'reference' | 'otherParts' | 'otherAir' | 'otherFuel';

/** Why the user must be asked before `edited` is saved over the setup. */
export function overwriteRisks(
  state: LogState,
  setup: Setup,
  edited: Jetting,
  startedFrom: Jetting = jettingOf(setup),
): OverwriteRisk[] {
  if (changedFactors(jettingOf(setup), edited).length === 0) return [];
  const unasked = changedFactors(jettingOf(setup), startedFrom);
  const risks: Record<OverwriteRisk, boolean> = {
    reference: selectReferenceOf(state, setup.engineId)?.id === setup.id,
    otherParts: !isSameCarb(setup.carb, startedFrom.carb),
    otherAir: unasked.includes('airDensity'),
    otherFuel: unasked.includes('fuelDensity') || unasked.includes('oilMixPct'),
  };
  return keysOf(risks).filter((risk) => risks[risk]);
}

/** What else is touched when a setup goes to another engine. */
export interface Move {
  runCount: number;
  /** The setup that becomes the reference of the engine that it leaves. */
  successor: Setup | undefined;
}

function siblingsOf({ id, engineId }: Setup, { setups }: Logbook): Setup[] {
  return Object.values(setups).filter((each) => each.engineId === engineId && each.id !== id);
}

export function moveOf(state: LogState, setup: Setup, { engine }: SetupDraft): Move | null {
  const engineId = 'id' in engine ? engine.id : null;
  if (engineId === setup.engineId) return null;
  const isReference = selectReferenceOf(state, setup.engineId)?.id === setup.id;
  return {
    runCount: selectRunsOfSetup(state, setup.id).filter((run) => run.engineId !== engineId).length,
    successor: isReference ? successorAmong(siblingsOf(setup, state.logbook)) : undefined,
  };
}

/** As "TM KZ10C" or "TM KZ10C (2)". */
export function isNamedAfterModel(named: EngineModel & { name: string }): boolean {
  return named.name.replace(/ \(\d+\)$/, '') === modelName(named);
}

/** Whether the user has entered nothing on it since the wizard made it. */
function isAsCreated(engine: Engine, { renewals }: Logbook): boolean {
  return (
    isNamedAfterModel(engine) &&
    Object.values(engine.limitHours).every((hours) => hours === null) &&
    Object.values(renewals).every(({ engineId }) => engineId !== engine.id)
  );
}

/** A name of the user's stays, and any other follows the model. */
function correctModel(engine: Engine, to: EngineModel & { name?: string }): LogThunk {
  return (dispatch, getState, services) => {
    if (to.brand === engine.brand && to.model === engine.model) return;
    const { logbook } = getState();
    const others = { ...logbook, engines: omit(logbook.engines, [engine.id]) };
    const ownName = to.name || (isNamedAfterModel(engine) ? undefined : engine.name);
    const { brand, model, name } = newEngine({ ...to, name: ownName }, others, services);
    dispatch(editEngine(engine.id, { brand, model, name }));
  };
}

/**
 * Saves the draft over the setup. An engine that this would leave empty takes the corrected model
 * instead, or is deleted unless the user has entered something on it.
 */
export function overwriteSetup(setup: Setup, draft: SetupDraft, takesRuns: boolean): LogThunk {
  return (dispatch, getState) => {
    const state = getState();
    const engine = selectEngine(state, setup.engineId);
    const hasNothingElse =
      siblingsOf(setup, state.logbook).length === 0 &&
      selectRunsOfEngine(state, setup.engineId).every(
        (run) => takesRuns && run.setupId === setup.id,
      );

    let choice = draft.engine;
    if (engine && 'brand' in choice) {
      const isCorrection =
        'id' in choice
          ? choice.id === engine.id
          : hasNothingElse && modelKey(choice) !== modelKey(engine);
      if (isCorrection) {
        dispatch(correctModel(engine, choice));
        choice = { id: engine.id };
      }
    }

    const { engineId } = dispatch(saveSetup({ ...draft, engine: choice }, setup.id, { takesRuns }));
    if (engine && engineId !== engine.id && hasNothingElse && isAsCreated(engine, state.logbook))
      dispatch(deleteEngine(engine.id, engineId));
  };
}
