import fc from 'fast-check';
import { sampleSeason } from '../../dev/sampleSeason';
import { backupFile } from '../../src/modules/backup/backupFile';
import { mergeBackup } from '../../src/modules/backup/mergeBackup';
import { parseBackup } from '../../src/modules/backup/readBackup';
import {
  referenceChosen,
  noteDeleted,
  setupDeletionUndone,
  visibilityToggled,
} from '../../src/modules/logbook/logbookSlice';
import { selectSetups } from '../../src/modules/logbook/selectors';
import { addNeedle, deleteSetup, saveNote, saveSetup } from '../../src/modules/logbook/thunks';
import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { changePreferences } from '../../src/modules/preferences/preferencesSlice';
import { allDataDeleted, dataRestored } from '../../src/modules/store/store';
import { anyDraft } from './arbitraries';
import { aNote, OWN_NEEDLE } from './builders';

const SEASON = parseBackup(
  backupFile(
    sampleSeason({ until: new Date('2026-05-01'), setupCount: 4, notesPerSetup: 1 }),
    new Date(0),
  ).text,
);

/** Each is one thing that a user does, and so one action. `setup` is one of the log's, if any. */
const ACTIONS = {
  create: ({ draft }) => saveSetup(draft),
  edit: ({ draft, setup }) => saveSetup(draft, setup),
  delete: ({ setup }) => setup && deleteSetup(setup),
  undo: ({ lastResult }) => lastResult?.notes && setupDeletionUndone(lastResult),
  hide: ({ setup }) => setup && visibilityToggled(setup.id),
  makeReference: ({ setup }) => setup && referenceChosen(setup.id),
  note: ({ setup, text }) => setup && saveNote(aNote(setup, { text })),
  deleteNote: ({ note }) => note && noteDeleted(note.id),
  addNeedle: ({ state }) =>
    addNeedle({ ...OWN_NEEDLE, name: `Mine ${Object.keys(state.logbook.needles).length}` }),
  prefer: () => changePreferences({ units: 'imperial' }),
  tickParts: ({ pick }) => enableOnly('mainJet', [150 + pick]),
  restore: ({ state }) => dataRestored(mergeBackup(state, SEASON).data),
  deleteAll: () => allDataDeleted(),
};

const anyAction = fc.record({
  kind: fc.constantFrom('create', 'create', 'note', 'note', ...Object.keys(ACTIONS)),
  draft: anyDraft,
  text: fc.string({ unit: 'binary' }),
  pick: fc.nat(20),
});

export const anyActions = fc
  .array(anyAction, { minLength: 4, maxLength: 12 })
  .map((actions) =>
    actions.flatMap((action) =>
      action.kind === 'undo' ? [{ ...action, kind: 'delete' }, action] : action,
    ),
  );

/** Performs the actions one by one, pausing after each. */
export function* perform(store, actions) {
  let lastResult;
  for (const action of actions) {
    const state = store.getState();
    const pickFrom = (items) => items[action.pick % items.length];
    const next = ACTIONS[action.kind]({
      ...action,
      state,
      lastResult,
      setup: pickFrom(selectSetups(state)),
      note: pickFrom(Object.values(state.logbook.notes)),
    });
    lastResult = next && store.dispatch(next);
    yield action;
  }
}

/** Exactly one reference, and no record without its setup or setup without its records. */
export function expectWhole({ setups, weather, tracks, notes, referenceId }) {
  const ids = Object.keys(setups).sort();
  expect(ids.length === 0 ? [null] : ids).toContain(referenceId);
  expect(Object.keys(weather).sort()).toEqual(ids);
  expect(Object.keys(tracks).sort()).toEqual(ids.filter((id) => setups[id].trackId));
  expect(Object.values(notes).filter(({ setupId }) => !ids.includes(setupId))).toEqual([]);
}
