import { createSelector } from '@reduxjs/toolkit';
import { groupBy, sortBy } from 'es-toolkit';
import { matcherFor } from '../../utils/text';
import { type Logbook, recordsOf, type Table } from './logbook';
import type { Note } from './note';
import { engineName, type Setup, type SetupDraft, type WeatherRecord } from './setup';
import type { TrackRecord } from './track';

interface State {
  logbook: Logbook;
}

const NO_NOTES: readonly Note[] = [];

/** An id may come from a browser's address bar, so only the table's own keys count. */
function recordIn<T>(table: Table<T>, id: string | null | undefined): T | undefined {
  return id != null && Object.hasOwn(table, id) ? table[id] : undefined;
}

export function selectSetup({ logbook }: State, id: string | null | undefined): Setup | undefined {
  return recordIn(logbook.setups, id);
}

export function selectReference(state: State): Setup | undefined {
  return selectSetup(state, state.logbook.referenceId);
}

export function selectWeatherOf({ logbook }: State, setup: Setup): WeatherRecord | null {
  return recordsOf(logbook, setup).weather;
}

export function selectTrackOf({ logbook }: State, setup: Setup): TrackRecord | null {
  return recordsOf(logbook, setup).track;
}

/** The setup as an editor starts from it. A new object on every call. */
export function selectDraftOf({ logbook }: State, setup: Setup): SetupDraft {
  const { name, engineBrand, engineModel, fuel, carb, airDensity } = setup;
  const { weather, track } = recordsOf(logbook, setup);
  return { name, engineBrand, engineModel, fuel, carb, weather: weather ?? { airDensity }, track };
}

/** The reference first, then the newest. */
export const selectSetups = createSelector(
  [(state: State) => state.logbook.setups, (state: State) => state.logbook.referenceId],
  (setups, referenceId) =>
    sortBy(Object.values(setups), [
      ({ id, createdAt }) => (id === referenceId ? '\uffff' : createdAt),
    ]).reverse(),
);

export const selectVisibleSetups = createSelector([selectSetups], (setups) =>
  setups.filter((setup) => setup.visible),
);

export function selectNote({ logbook }: State, id: string | undefined): Note | undefined {
  return recordIn(logbook.notes, id);
}

const selectNotesBySetup = createSelector([(state: State) => state.logbook.notes], (notes) => {
  const bySetup = groupBy(Object.values(notes), (note) => note.setupId);
  Object.values(bySetup).forEach((group) =>
    group.sort((a, b) => (a.createdAt > b.createdAt ? -1 : 1)),
  );
  return bySetup;
});

/** A setup's notes, the newest first. */
export function selectNotesOf(state: State, setupId: string): readonly Note[] {
  return selectNotesBySetup(state)[setupId] ?? NO_NOTES;
}

/** The latest record of each track that has been used, by name. */
export const selectKnownTracks = createSelector(
  [(state: State) => state.logbook.tracks],
  (tracks) => {
    const oldestFirst = sortBy(Object.values(tracks), ['updatedAt']);
    const latest = new Map(oldestFirst.map((track) => [track.name.toLowerCase(), track]));
    return sortBy([...latest.values()], [(track) => track.name.toLowerCase()]);
  },
);

export const selectOwnNeedles = createSelector(
  [(state: State) => state.logbook.needles],
  (needles) => sortBy(Object.values(needles), ['name']),
);

/** Those in the box, and those that live on in a setup. */
export const selectOwnNeedlesEverywhere = createSelector(
  [selectOwnNeedles, selectSetups],
  (inBox, setups) => [...inBox, ...setups.flatMap(({ carb }) => carb.ownNeedle ?? [])],
);

export function selectSetupNames(state: State): string[] {
  return selectSetups(state).map((setup) => setup.name);
}

/** The setups whose name, engine or track holds every word of the query. */
export const selectSetupsMatching = createSelector(
  [selectSetups, (state: State) => state.logbook.tracks, (_state: State, query: string) => query],
  (setups, tracks, query) => {
    if (query.trim() === '') return setups;
    const matches = matcherFor(query);
    return setups.filter((setup) =>
      matches(`${setup.name} ${engineName(setup)} ${tracks[setup.id]?.name ?? ''}`),
    );
  },
);
