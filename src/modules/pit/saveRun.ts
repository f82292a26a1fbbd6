import type { Thunk } from '../../utils/thunk';
import { dayOf, MINUTE_MS } from '../../utils/time';
import { isSameCarb } from '../jetting/differences';
import { editEngine } from '../logbook/engineEdits';
import type { Run, RunDraft } from '../logbook/run';
import { newRun } from '../logbook/runEdits';
import { selectRunsOfEngine } from '../logbook/runSelectors';
import { logRun, selectFitment } from './fitted';
import { correctRun, putPastRuns } from './runCorrections';
import { type Corrections, type RunFacts, type RunStart, selectRunFacts } from './runFacts';
import { chooseVenue, type PitState, recordAirNow } from './venue';

/** All of a run that only the user can tell. */
export interface RunNotes extends Omit<RunDraft, keyof RunFacts | 'session'> {
  label: string;
}

/** Why a run cannot be saved yet. A screen's `now` may be up to a minute old. */
export function obstacleTo(
  { carb }: RunFacts,
  { ranAt }: Corrections,
  now: Date,
): 'parts' | 'future' | null {
  if (ranAt !== undefined && Date.parse(ranAt) > now.getTime() + MINUTE_MS) return 'future';
  return carb ? null : 'parts';
}

/** A run that is logged out of order says nothing of how things stand now. */
function selectHasLaterRun(
  state: PitState,
  { engineId, ranAt }: Pick<Run, 'engineId' | 'ranAt'>,
): boolean {
  return (selectRunsOfEngine(state, engineId)[0]?.ranAt ?? '') > ranAt;
}

/** Whether saving will put other parts in the place of those last fitted. */
export function selectReplacesFitted(
  state: PitState,
  { kind }: RunStart,
  { engineId, carb, ranAt }: RunFacts,
): boolean {
  const { fitted } = selectFitment(state, engineId);
  if (kind !== 'log' || !fitted || !carb || selectHasLaterRun(state, { engineId, ranAt }))
    return false;
  return ranAt >= fitted.at && !isSameCarb(carb, fitted.carb);
}

/** Today's run tells where the user is. One that has just ended also tells the surface, air and fuel. */
function carryOn(run: Run, loggedAt: string, { air, fuel }: Corrections): Thunk<PitState> {
  return (dispatch) => {
    const { engineId, trackId, surface, ranAt } = run;
    if (dayOf(ranAt) !== dayOf(loggedAt)) return;
    const hasJustEnded = ranAt === loggedAt;
    dispatch(chooseVenue(hasJustEnded && surface ? { trackId, surface } : { trackId }));
    if (!hasJustEnded) return;
    if (air && run.air && !run.isAirAssumed && air.source !== 'forecast')
      dispatch(recordAirNow(run.air));
    if (fuel) dispatch(editEngine(engineId, { fuel }));
  };
}

/** Saves what the editor holds, unless there is an obstacle. */
export function saveRun(
  start: RunStart,
  corrections: Corrections,
  { label, ...notes }: RunNotes,
): Thunk<PitState, Run | undefined> {
  return (dispatch, getState, services) => {
    const facts = selectRunFacts(getState(), start, corrections);
    const { carb, kind, number, ...rest } = facts;
    if (!carb || obstacleTo(facts, corrections, services.now())) return undefined;

    const draft = { ...notes, ...rest, carb, session: { kind, number, label } };
    if (start.kind === 'saved') return dispatch(correctRun(start.run.id, draft));
    if (start.kind === 'note' || selectHasLaterRun(getState(), draft)) {
      const past = newRun(draft, services);
      dispatch(putPastRuns([past]));
      return past;
    }
    const run = dispatch(logRun(draft));
    dispatch(carryOn(run, start.at, corrections));
    return run;
  };
}
