import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { sortBy } from '../../utils/collections';
import { type Logbook, recordsOf } from './logbook';
import type { Note } from './note';
import type { Setup, SetupDraft, WeatherRecord } from './setup';
import type { TrackRecord } from './track';

interface State {
  logbook: Logbook;
}

const NO_NOTES: readonly Note[] = [];

/** Keeps the last list while its items are the same, so that what shows it need not render. */
const KEEP_EQUAL_LIST = {
  memoize: lruMemoize,
  memoizeOptions: {
    resultEqualityCheck: (a: readonly unknown[], b: readonly unknown[]): boolean =>
      a.length === b.length && a.every((item, index) => item === b[index]),
  },
};

export function selectSetup({ logbook }: State, id: string | null | undefined): Setup | undefined {
  return id != null && Object.hasOwn(logbook.setups, id) ? logbook.setups[id] : undefined;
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
    sortBy(Object.values(setups), ({ id, createdAt }) =>
      id === referenceId ? '\uffff' : createdAt,
    ).reverse(),
);

export const selectVisibleSetups = createSelector(
  [selectSetups],
  (setups) => setups.filter((setup) => setup.visible),
  KEEP_EQUAL_LIST,
);

/** Every note, the newest first. */
export const selectNotes = createSelector([(state: State) => state.logbook.notes], (notes) =>
  sortBy(Object.values(notes), (note) => note.createdAt).reverse(),
);

const selectNotesBySetup = createSelector([selectNotes], (notes) => {
  const bySetup = new Map<string, Note[]>();
  for (const note of notes) {
    const group = bySetup.get(note.setupId);
    if (group) group.push(note);
    else bySetup.set(note.setupId, [note]);
  }
  return bySetup;
});

/** A setup's notes, the newest first. */
export function selectNotesOf(state: State, setupId: string): readonly Note[] {
  return selectNotesBySetup(state).get(setupId) ?? NO_NOTES;
}

/** The latest record of each track that has been used, by name. */
export const selectKnownTracks = createSelector(
  [(state: State) => state.logbook.tracks],
  (tracks) => {
    const oldestFirst = sortBy(Object.values(tracks), (track) => track.updatedAt);
    const latest = new Map(oldestFirst.map((track) => [track.name.toLowerCase(), track]));
    return sortBy([...latest.values()], (track) => track.name.toLowerCase());
  },
);

export const selectOwnNeedles = createSelector(
  [(state: State) => state.logbook.needles],
  (needles) => sortBy(Object.values(needles), (needle) => needle.name),
);
