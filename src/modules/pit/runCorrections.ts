import { compact, uniq } from 'es-toolkit';
import { isSameCarb } from '../jetting/differences';
import type { Fitment } from '../logbook/fitment';
import { type LogState, type LogThunk, recordIn } from '../logbook/logbook';
import { logChanged } from '../logbook/logbookSlice';
import { revised } from '../logbook/record';
import { type Run, type RunDraft, runSchema } from '../logbook/run';
import { selectRun, selectRunsOfEngine } from '../logbook/runSelectors';

/** Whether a run since the fitting had its parts. `null` for a run that says nothing of them. */
function agrees(run: Run | undefined, { id, fitted }: Fitment): boolean | null {
  if (!fitted || run?.engineId !== id || run.ranAt < fitted.at) return null;
  return isSameCarb(run.carb, fitted.carb);
}

function raisesDoubt(fitment: Fitment, before: Run | undefined, after: Run | undefined): boolean {
  const [agreed, agreesNow] = [agrees(before, fitment), agrees(after, fitment)];
  if (agreed !== agreesNow) return agreed === true || agreesNow === false;
  // Only a run after the last advice shows that the advice was not taken.
  const advisedAt = fitment.advised?.at ?? '';
  return Boolean(agreed && before && after && before.ranAt >= advisedAt && after.ranAt < advisedAt);
}

/** The fitments that are no longer certain once a run is corrected, deleted or added afterwards. */
function selectDoubtedFitments(
  state: LogState,
  before: Run | undefined,
  after: Run | undefined,
): Fitment[] {
  const engineIds = uniq([before?.engineId, after?.engineId]);
  return compact(engineIds.map((id) => recordIn(state.logbook.fitments, id)))
    .filter((fitment) => raisesDoubt(fitment, before, after))
    .map((fitment) => {
      const wasLatest = before !== undefined && selectRunsOfEngine(state, fitment.id)[0] === before;
      const correctsFitted =
        wasLatest && agrees(before, fitment) && agrees(after, fitment) === false;
      const fitted =
        correctsFitted && after ? { carb: after.carb, at: after.ranAt } : fitment.fitted;
      return { ...fitment, fitted, isInDoubt: true };
    });
}

/** Stores runs that are told after the fact. They can put what is fitted in doubt, and never confirm it. */
export function putPastRuns(runs: readonly Run[]): LogThunk {
  return (dispatch, getState) => {
    const state = getState();
    const fitments = runs.flatMap((run) =>
      selectDoubtedFitments(state, selectRun(state, run.id), run),
    );
    dispatch(logChanged({ put: { runs, fitments } }));
  };
}

export function correctRun(id: string, fields: Partial<RunDraft>): LogThunk<Run | undefined> {
  return (dispatch, getState, services) => {
    const before = selectRun(getState(), id);
    if (!before) return undefined;
    const run = revised(runSchema, before, fields, services);
    dispatch(putPastRuns([run]));
    return run;
  };
}

export function removeRun(id: string): LogThunk {
  return (dispatch, getState) => {
    const fitments = selectDoubtedFitments(getState(), selectRun(getState(), id), undefined);
    dispatch(logChanged({ put: { fitments }, remove: { runs: [id] } }));
  };
}
