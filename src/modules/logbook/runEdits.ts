import type { ThunkServices } from '../../utils/thunk';
import { type LogThunk, recordIn } from './logbook';
import { logChanged } from './logbookSlice';
import { created, revised } from './record';
import { type Run, type RunDraft, runSchema } from './run';

export function newRun(draft: RunDraft, services: ThunkServices): Run {
  return created(runSchema, { ...draft, clashOf: null }, services);
}

/** For anything but its parts, engine or time, which bear on what is fitted: see `correctRun`. */
export function editRun(id: string, fields: Partial<RunDraft>): LogThunk {
  return (dispatch, getState, services) => {
    const run = recordIn(getState().logbook.runs, id);
    if (run) dispatch(logChanged({ put: { runs: [revised(runSchema, run, fields, services)] } }));
  };
}
