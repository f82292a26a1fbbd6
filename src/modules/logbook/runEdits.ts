import type { ThunkServices } from '../../utils/thunk';
import { type LogThunk, recordIn } from './logbook';
import { logChanged } from './logbookSlice';
import { created, revised } from './record';
import { type Run, type RunDraft, runSchema } from './run';

export function newRun(draft: RunDraft, services: ThunkServices): Run {
  return created(runSchema, { ...draft, clashOf: null }, services);
}

/** Says nothing of what is fitted now. `logRun` does. */
export function addRun(draft: RunDraft): LogThunk<Run> {
  return (dispatch, _getState, services) => {
    const run = newRun(draft, services);
    dispatch(logChanged({ put: { runs: [run] } }));
    return run;
  };
}

export function editRun(id: string, fields: Partial<RunDraft>): LogThunk {
  return (dispatch, getState, services) => {
    const run = recordIn(getState().logbook.runs, id);
    if (run) dispatch(logChanged({ put: { runs: [revised(runSchema, run, fields, services)] } }));
  };
}

export function deleteRun(id: string): LogThunk {
  return (dispatch) => void dispatch(logChanged({ remove: { runs: [id] } }));
}
