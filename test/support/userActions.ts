import fc from 'fast-check';
import { sampleSeason } from '../../dev/sampleSeason';
import { mergeBackup } from '../../src/modules/backup/mergeBackup';
import { deleteEngine, editEngine, saveRenewal } from '../../src/modules/logbook/engineEdits';
import { addNeedle } from '../../src/modules/logbook/needleEdits';
import { editRun } from '../../src/modules/logbook/runEdits';
import {
  chooseReference,
  deleteSetup,
  toggleVisibility,
} from '../../src/modules/logbook/setupEdits';
import { deleteTrack, saveTrack } from '../../src/modules/logbook/trackEdits';
import { logRun } from '../../src/modules/pit/fitted';
import { removeRun } from '../../src/modules/pit/runCorrections';
import { undoable } from '../../src/modules/pit/undoable';
import { recordAirNow } from '../../src/modules/pit/venue';
import { enableOnly } from '../../src/modules/preferences/partsListSlice';
import { changePreferences } from '../../src/modules/preferences/preferencesSlice';
import { allDataDeleted, dataRestored } from '../../src/modules/store/store';
import { anyDraft } from './arbitraries';
import { addSetup, aRun, OWN_NEEDLE } from './builders';
import { backupOf, editSetup } from './devices';

const aSeason = () => backupOf(sampleSeason({ until: new Date('2026-05-01'), runCount: 3 }));

/** Each is one thing that a user does. `setup`, `run`, `engine` and `track` are the log's, if any. */
const EDITS = {
  create: ({ draft }) =>
    addSetup({ ...draft, air: { ...draft.air, readAt: '2026-06-05T08:00:00.000Z' } }),
  edit: ({ setup, pick }) => setup && editSetup(setup.id, { carb: { mainJet: 170 + (pick % 3) } }),
  move: ({ setup, engine, track }) => setup && editSetup(setup.id, { engine, track }),
  delete: ({ setup }) => setup && undoable(deleteSetup(setup.id)),
  undo: ({ lastResult }) => (typeof lastResult === 'function' ? lastResult : undefined),
  hide: ({ setup }) => setup && toggleVisibility(setup.id),
  makeReference: ({ setup }) => setup && chooseReference(setup.id),
  logRun: ({ setup, text }) => setup && logRun(aRun(setup, { text })),
  editRun: ({ run, pick }) => run && editRun(run.id, { rating: 1 + (pick % 5) }),
  deleteRun: ({ run }) => run && removeRun(run.id),
  editEngine: ({ engine, pick }) =>
    engine && editEngine(engine.id, { limitHours: { piston: 1 + pick, bottomEnd: null } }),
  deleteEngine: ({ engine, logbook }) =>
    engine && deleteEngine(engine.id, Object.keys(logbook.engines)[0]),
  renew: ({ engine, pick }) =>
    engine &&
    saveRenewal({
      engineId: engine.id,
      part: 'piston',
      renewedAt: engine.createdAt,
      hoursOnPart: pick,
    }),
  editTrack: ({ track, pick }) => track && saveTrack({ ...track, altitudeM: 10 * pick }, track.id),
  deleteTrack: ({ track }) => track && deleteTrack(track.id, null),
};

const ACTIONS = {
  ...EDITS,
  addNeedle: ({ pick }) => addNeedle({ ...OWN_NEEDLE, name: `Mine ${pick}` }),
  prefer: () => changePreferences({ units: 'imperial' }),
  tickParts: ({ pick }) => enableOnly('mainJet', [150 + pick]),
  readAir: ({ draft }) => recordAirNow(draft.air),
  restore: ({ state }) => dataRestored(mergeBackup(state, aSeason()).data),
  deleteAll: () => allDataDeleted(),
};

function anyListOf(kinds, size) {
  const anyAction = fc.record({
    kind: fc.constantFrom(...kinds),
    draft: anyDraft,
    text: fc.string({ unit: 'binary' }),
    pick: fc.nat(20),
  });
  return fc
    .array(anyAction, size)
    .map((actions) =>
      actions.flatMap((action) =>
        action.kind === 'undo' ? [{ ...action, kind: 'delete' }, action] : action,
      ),
    );
}

export const anyActions = anyListOf(
  ['create', 'create', 'logRun', 'logRun', ...Object.keys(ACTIONS)],
  { minLength: 4, maxLength: 12 },
);

/** Edits of the log alone, many of them of the same few records. */
export const anyEdits = anyListOf(
  ['edit', 'edit', 'edit', 'editRun', 'editRun', 'editRun', ...Object.keys(EDITS)],
  { maxLength: 6 },
);

/** Performs the actions one by one, pausing after each. */
export function* perform(store, actions) {
  let lastResult;
  for (const action of actions) {
    const state = store.getState();
    const { logbook } = state;
    const pickFrom = (table) => Object.values(table)[action.pick % Object.keys(table).length];
    const next = ACTIONS[action.kind]({
      ...action,
      state,
      logbook,
      lastResult,
      setup: pickFrom(logbook.setups),
      run: pickFrom(logbook.runs),
      engine: pickFrom(logbook.engines),
      track: pickFrom(logbook.tracks) ?? null,
    });
    lastResult = next && store.dispatch(next);
    yield action;
  }
}

/** Exactly one reference, one for each engine with a setup, and no link to a missing engine or track. */
export function expectWhole({ setups, runs, renewals, engines, tracks, currentEngineId }) {
  const inUse = Object.values(setups).map(({ engineId }) => engineId);
  expect(inUse.length === 0 ? [null] : inUse).toContain(currentEngineId);
  expect(inUse.filter((id) => setups[engines[id]?.referenceId]?.engineId !== id)).toEqual([]);
  const linked = [setups, runs, renewals].flatMap((table) => Object.values(table));
  expect(
    linked.filter(({ engineId, trackId }) => !engines[engineId] || (trackId && !tracks[trackId])),
  ).toEqual([]);
}
