import { compact } from 'es-toolkit';
import type { ThunkServices } from '../../utils/thunk';
import type { Change } from './change';
import type { Engine } from './engine';
import { newEngine } from './engineEdits';
import { type Logbook, type LogThunk, recordIn, referenceIdOf } from './logbook';
import { logChanged } from './logbookSlice';
import { created, revised } from './record';
import { runSchema } from './run';
import { runsFollowing } from './runsFollowing';
import { successorAmong } from './settle';
import { type EngineChoice, type Setup, type SetupDraft, setupSchema } from './setup';
import { recordsAfterSaving, trackFor } from './trackEdits';

function engineFor(choice: EngineChoice, logbook: Logbook, services: ThunkServices): Engine {
  if (!('id' in choice)) return newEngine(choice, logbook, services);
  const engine = recordIn(logbook.engines, choice.id);
  if (!engine) throw new Error(`Unknown engine ${choice.id}`);
  return engine;
}

/**
 * Saves the draft over the setup with this id, or as a new one, together with its engine and track.
 * With `takesRuns`, a setup that moves to another engine takes its runs along.
 */
export function saveSetup(
  draft: SetupDraft,
  id?: string,
  { takesRuns = false } = {},
): LogThunk<Setup> {
  return (dispatch, getState, services) => {
    const { logbook } = getState();
    const existing = recordIn(logbook.setups, id);
    const setupId = existing?.id ?? services.newId();
    const engine = engineFor(draft.engine, logbook, services);
    const track = draft.track && trackFor(draft.track, logbook, services);
    const atTrack = track ? recordsAfterSaving(track, logbook, services) : {};

    const fields = { ...draft, engineId: engine.id, trackId: track?.id ?? null };
    const asNew = { ...fields, clashOf: null, visible: true, lineColor: 0 };
    const setup = existing
      ? revised(setupSchema, existing, fields, services)
      : created(setupSchema, asNew, services, setupId);
    const followers = existing ? runsFollowing(existing, setup, takesRuns, logbook) : [];
    const runs = followers.map(({ run, fields: changed }) =>
      revised(
        runSchema,
        atTrack.runs?.find((each) => each.id === run.id) ?? run,
        changed,
        services,
      ),
    );
    // Runs are what confirmed the parts, so neither engine's are certain once they have moved.
    const movedBetween =
      takesRuns && existing?.engineId !== engine.id ? [existing?.engineId, engine.id] : [];
    const fitments = compact(movedBetween.map((each) => recordIn(logbook.fitments, each)));

    dispatch(
      logChanged({
        put: {
          ...atTrack,
          engines: [engine],
          setups: [...(atTrack.setups ?? []), setup],
          runs: [...(atTrack.runs ?? []), ...runs],
          fitments: fitments.map((fitment) => ({ ...fitment, isInDoubt: true })),
        },
      }),
    );
    return getState().logbook.setups[setupId] ?? setup;
  };
}

function asReference(setup: Setup | undefined, { engines }: Logbook): Change {
  const engine = recordIn(engines, setup?.engineId);
  if (!setup || !engine) return {};
  return { put: { engines: [{ ...engine, referenceId: setup.id }] }, currentEngineId: engine.id };
}

/** Makes the setup its engine's reference, and that engine the current one. */
export function chooseReference(id: string): LogThunk {
  return (dispatch, getState) => {
    const { logbook } = getState();
    dispatch(logChanged(asReference(recordIn(logbook.setups, id), logbook)));
  };
}

/** The setup that takes over if this one is deleted: as the log's reference, or else as its engine's. */
export function successorOf(logbook: Logbook, id: string): Setup | undefined {
  const engine = recordIn(logbook.engines, recordIn(logbook.setups, id)?.engineId);
  if (engine?.referenceId !== id) return undefined;
  const others = Object.values(logbook.setups).filter((setup) => setup.id !== id);
  const isCurrent = engine.id === logbook.currentEngineId;
  return successorAmong(others.filter(({ engineId }) => isCurrent || engineId === engine.id));
}

/** Its runs stay in the log. */
export function deleteSetup(id: string): LogThunk {
  return (dispatch, getState) => {
    const { logbook } = getState();
    const successor = referenceIdOf(logbook) === id ? successorOf(logbook, id) : undefined;
    dispatch(logChanged({ ...asReference(successor, logbook), remove: { setups: [id] } }));
  };
}

export function toggleVisibility(id: string): LogThunk {
  return (dispatch, getState) => {
    const setup = recordIn(getState().logbook.setups, id);
    if (setup) dispatch(logChanged({ put: { setups: [{ ...setup, visible: !setup.visible }] } }));
  };
}

/** Leaves the reference and these setups on the graph, and no others. */
export function showOnly(ids: readonly string[]): LogThunk {
  return (dispatch, getState) => {
    const { logbook } = getState();
    const shownIds = [referenceIdOf(logbook), ...ids];
    const setups = Object.values(logbook.setups)
      .filter(({ id, visible }) => visible !== shownIds.includes(id))
      .map((setup) => ({ ...setup, visible: !setup.visible }));
    dispatch(logChanged({ put: { setups } }));
  };
}
