import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_LOGBOOK, type Logbook, type SetupRecords, validReferenceId } from './logbook';
import type { Note } from './note';
import type { OwnNeedle } from './ownNeedle';

/** All that deleting a setup takes away, and so all that Undo needs. */
export interface DeletedSetup extends SetupRecords {
  notes: readonly Note[];
  wasReference: boolean;
}

function putSetup(logbook: Logbook, { setup, weather, track }: SetupRecords): void {
  logbook.setups[setup.id] = setup;
  if (weather) logbook.weather[setup.id] = weather;
  else delete logbook.weather[setup.id];
  if (track) logbook.tracks[setup.id] = track;
  else delete logbook.tracks[setup.id];
}

function makeReference(logbook: Logbook, id: string | null): void {
  logbook.referenceId = id;
  const setup = id === null ? undefined : logbook.setups[id];
  if (setup && !setup.visible) logbook.setups[setup.id] = { ...setup, visible: true };
}

export const logbookSlice = createSlice({
  name: 'logbook',
  initialState: EMPTY_LOGBOOK,
  reducers: {
    setupSaved(logbook, { payload }: PayloadAction<SetupRecords>) {
      putSetup(logbook, payload);
      if (logbook.referenceId === null) makeReference(logbook, payload.setup.id);
    },
    setupDeleted(logbook, { payload: { setup, notes } }: PayloadAction<DeletedSetup>) {
      delete logbook.setups[setup.id];
      delete logbook.weather[setup.weatherId];
      if (setup.trackId) delete logbook.tracks[setup.trackId];
      for (const note of notes) delete logbook.notes[note.id];
      if (logbook.referenceId === setup.id)
        makeReference(logbook, validReferenceId(current(logbook)));
    },
    setupDeletionUndone(logbook, { payload }: PayloadAction<DeletedSetup>) {
      putSetup(logbook, payload);
      for (const note of payload.notes) logbook.notes[note.id] = note;
      if (payload.wasReference || logbook.referenceId === null)
        makeReference(logbook, payload.setup.id);
    },
    referenceChosen(logbook, { payload: id }: PayloadAction<string>) {
      if (id in logbook.setups) makeReference(logbook, id);
    },
    visibilityToggled(logbook, { payload: id }: PayloadAction<string>) {
      const setup = logbook.setups[id];
      if (setup) setup.visible = !setup.visible;
    },
    noteSaved(logbook, { payload: note }: PayloadAction<Note>) {
      if (note.setupId in logbook.setups) logbook.notes[note.id] = note;
    },
    noteDeleted(logbook, { payload: id }: PayloadAction<string>) {
      delete logbook.notes[id];
    },
    needleAdded(logbook, { payload: needle }: PayloadAction<OwnNeedle>) {
      logbook.needles[needle.id] = needle;
    },
    needleDeleted(logbook, { payload: id }: PayloadAction<string>) {
      delete logbook.needles[id];
    },
  },
});

export const {
  setupSaved,
  setupDeleted,
  setupDeletionUndone,
  referenceChosen,
  visibilityToggled,
  noteSaved,
  noteDeleted,
  needleAdded,
  needleDeleted,
} = logbookSlice.actions;
