import { minBy } from 'es-toolkit';
import { sequence } from '../../utils/numbers';
import { stampAfter } from '../../utils/stampAfter';
import type { Needle } from '../jetting/needle';
import type { AppThunk } from '../store/store';
import { recordsOf } from './logbook';
import {
  type DeletedSetup,
  needleAdded,
  noteSaved,
  setupDeleted,
  setupSaved,
} from './logbookSlice';
import { type Note, type NoteDraft, noteSchema } from './note';
import { ownNeedleSchema } from './ownNeedle';
import { selectNotesOf, selectVisibleSetups } from './selectors';
import {
  LINE_COLOR_COUNT,
  type Setup,
  type SetupDraft,
  setupSchema,
  weatherRecordSchema,
} from './setup';
import { trackRecordSchema } from './track';

// Records pass their schema on the way in, so whatever is saved can be read again.

function leastUsedLineColor(onGraph: readonly Setup[]): number {
  const uses = (color: number): number =>
    onGraph.filter((setup) => setup.lineColor === color).length;
  return minBy(sequence({ min: 0, max: LINE_COLOR_COUNT - 1 }), uses) ?? 0;
}

/** Saves the draft over `existing`, or as a new setup with weather and track of its own. */
export function saveSetup(
  { weather, track, ...draft }: SetupDraft,
  existing?: Setup,
): AppThunk<Setup> {
  return (dispatch, getState, { now, newId }) => {
    const updatedAt = stampAfter(existing?.updatedAt, now());
    const id = existing?.id ?? newId();
    const setup = setupSchema.parse({
      ...draft,
      id,
      airDensity: weather.airDensity,
      weatherId: id,
      trackId: track && id,
      visible: existing?.visible ?? true,
      lineColor: existing?.lineColor ?? leastUsedLineColor(selectVisibleSetups(getState())),
      createdAt: existing?.createdAt ?? updatedAt,
      updatedAt,
    } satisfies Setup);
    dispatch(
      setupSaved({
        setup,
        weather:
          'source' in weather
            ? weatherRecordSchema.parse({ ...weather, id: setup.weatherId, updatedAt })
            : null,
        track: track && trackRecordSchema.parse({ ...track, id: setup.trackId, updatedAt }),
      }),
    );
    return setup;
  };
}

/** Returns what `setupDeletionUndone` takes. */
export function deleteSetup(setup: Setup): AppThunk<DeletedSetup> {
  return (dispatch, getState) => {
    const state = getState();
    const deleted = {
      ...recordsOf(state.logbook, setup),
      notes: selectNotesOf(state, setup.id),
      wasReference: state.logbook.referenceId === setup.id,
    };
    dispatch(setupDeleted(deleted));
    return deleted;
  };
}

export function saveNote(draft: NoteDraft, existing?: Note): AppThunk<Note> {
  return (dispatch, _getState, { now, newId }) => {
    const updatedAt = stampAfter(existing?.updatedAt, now());
    const note = noteSchema.parse({
      ...draft,
      id: existing?.id ?? newId(),
      createdAt: existing?.createdAt ?? updatedAt,
      updatedAt,
    } satisfies Note);
    dispatch(noteSaved(note));
    return note;
  };
}

export function addNeedle(needle: Needle): AppThunk {
  return (dispatch, _getState, { now, newId }) => {
    dispatch(
      needleAdded(
        ownNeedleSchema.parse({ ...needle, id: newId(), updatedAt: now().toISOString() }),
      ),
    );
  };
}
