import { createSelector } from '@reduxjs/toolkit';
import { orderBy, sortBy } from 'es-toolkit';
import { withoutCaseOrAccents } from '../../utils/text';
import { type Fuel, STANDARD_FUEL } from '../jetting/carb';
import { type Engine, type EngineModel, modelKey } from './engine';
import { type LogState, recordIn, referenceIdOf, type Table } from './logbook';
import type { Setup, SetupDraft } from './setup';
import type { Track } from './track';

type Id = string | null | undefined;

function byName<T extends { name: string }>(table: Table<T>): T[] {
  return sortBy(Object.values(table), [({ name }) => withoutCaseOrAccents(name)]);
}

export function selectEngine({ logbook }: LogState, id: Id): Engine | undefined {
  return recordIn(logbook.engines, id);
}

export function selectCurrentEngine(state: LogState): Engine | undefined {
  return selectEngine(state, state.logbook.currentEngineId);
}

export const selectEngines = createSelector([(state: LogState) => state.logbook.engines], byName);

export function selectEnginesOfModel(state: LogState, model: EngineModel): Engine[] {
  return selectEngines(state).filter((engine) => modelKey(engine) === modelKey(model));
}

export function selectTrack({ logbook }: LogState, id: Id): Track | undefined {
  return recordIn(logbook.tracks, id);
}

export const selectTracks = createSelector([(state: LogState) => state.logbook.tracks], byName);

export const selectOwnNeedles = createSelector(
  [(state: LogState) => state.logbook.needles],
  byName,
);

export function selectSetup({ logbook }: LogState, id: Id): Setup | undefined {
  return recordIn(logbook.setups, id);
}

export function selectReferenceId({ logbook }: LogState): string | null {
  return referenceIdOf(logbook);
}

/** The log's reference, which is the current engine's. */
export function selectReference(state: LogState): Setup | undefined {
  return selectSetup(state, selectReferenceId(state));
}

export function selectReferenceOf(state: LogState, engineId: Id): Setup | undefined {
  return selectSetup(state, selectEngine(state, engineId)?.referenceId);
}

/** The fuel that the engine's answers and new runs use. */
export function selectFuelOf(state: LogState, engineId: Id): Fuel {
  return (
    selectEngine(state, engineId)?.fuel ?? selectReferenceOf(state, engineId)?.fuel ?? STANDARD_FUEL
  );
}

/** The reference first, then the newest. */
export const selectSetups = createSelector(
  [(state: LogState) => state.logbook.setups, selectReferenceId],
  (setups, referenceId) =>
    orderBy(Object.values(setups), [({ id }) => id === referenceId, 'createdAt'], ['desc']),
);

export const selectVisibleSetups = createSelector([selectSetups], (setups) =>
  setups.filter((setup) => setup.visible),
);

export function selectSetupNames({ logbook }: LogState): string[] {
  return Object.values(logbook.setups).map((setup) => setup.name);
}

/** The setup as an editor starts from it. A new object on every call. */
export function selectDraftOf(state: LogState, setup: Setup): SetupDraft {
  const { name, fuel, carb, air, lapTimeS, maxSpeedKmh } = setup;
  const track = selectTrack(state, setup.trackId) ?? null;
  return { name, engine: { id: setup.engineId }, fuel, carb, air, track, lapTimeS, maxSpeedKmh };
}
