import { createSelector } from '@reduxjs/toolkit';
import { uniqWith } from 'es-toolkit';
import { keysOf } from '../../utils/keysOf';
import { dayOf, minutesApart } from '../../utils/time';
import type { Carb } from '../jetting/carb';
import { isSameCarb } from '../jetting/differences';
import { leanerFuel } from '../jetting/richness';
import { editEngine, switchEngine } from '../logbook/engineEdits';
import type { Fitment, Fitting } from '../logbook/fitment';
import { type LogState, type LogThunk, recordIn } from '../logbook/logbook';
import { logChanged } from '../logbook/logbookSlice';
import type { Run, RunDraft } from '../logbook/run';
import { newRun } from '../logbook/runEdits';
import { selectFuelOf, selectReferenceOf } from '../logbook/selectors';
import type { Setup } from '../logbook/setup';

const NOTHING_KNOWN: Omit<Fitment, 'id'> = {
  fitted: null,
  isInDoubt: false,
  unlogged: [],
  advised: null,
};

export function selectFitment({ logbook }: LogState, engineId: string): Omit<Fitment, 'id'> {
  return recordIn(logbook.fitments, engineId) ?? NOTHING_KNOWN;
}

/** What is in the carburettor, only if the user confirmed it today and nothing has put it in doubt. */
export function certainFitting(
  { fitted, isInDoubt }: Omit<Fitment, 'id'>,
  now: Date,
): Fitting | null {
  return fitted && !isInDoubt && dayOf(fitted.at) === dayOf(now) ? fitted : null;
}

export function selectCertainFitting(state: LogState, engineId: string, now: Date): Fitting | null {
  return certainFitting(selectFitment(state, engineId), now);
}

/** Today's fittings since the last logged run, oldest first. */
export function selectUnloggedFittings(state: LogState, engineId: string, now: Date): Fitting[] {
  return selectFitment(state, engineId).unlogged.filter(({ at }) => dayOf(at) === dayOf(now));
}

function changeFitment(id: string, fields: Partial<Fitment>): LogThunk {
  return (dispatch, getState) => {
    if (!recordIn(getState().logbook.engines, id)) return;
    const fitment = { ...selectFitment(getState(), id), ...fields, id };
    dispatch(logChanged({ put: { fitments: [fitment] } }));
  };
}

/** The user says that these parts are in the carburettor now. */
export function confirmFitted(engineId: string, carb: Carb): LogThunk {
  return (dispatch, getState, { now }) => {
    const moment = now();
    const fitted = { carb, at: moment.toISOString() };
    const others = selectUnloggedFittings(getState(), engineId, moment).filter(
      (earlier) => !isSameCarb(earlier.carb, carb),
    );
    dispatch(changeFitment(engineId, { fitted, isInDoubt: false, unlogged: [...others, fitted] }));
  };
}

/** The same for a setup's parts. They may have gone in with its fuel, so the leaner fuel is jetted for. */
export function fitSetup({ engineId, carb, fuel }: Setup): LogThunk {
  return (dispatch, getState) => {
    const inTank = selectFuelOf(getState(), engineId);
    if (leanerFuel(inTank, fuel) !== inTank) dispatch(editEngine(engineId, { fuel }));
    dispatch(confirmFitted(engineId, carb));
    dispatch(switchEngine(engineId));
  };
}

/** The user says what was in it already. As the day's first word, Log run will not ask about it. */
export function correctFitted(engineId: string, carb: Carb): LogThunk {
  return (dispatch, getState, { now }) => {
    const isFirstToday = selectUnloggedFittings(getState(), engineId, now()).length === 0;
    dispatch(confirmFitted(engineId, carb));
    if (isFirstToday) dispatch(changeFitment(engineId, { unlogged: [] }));
  };
}

/** An estimate: too short to change a jet in, and long enough to correct a typed figure. */
const QUICKEST_JET_CHANGE_MINUTES = 2;

export function isTimeToFitBetween(from: string, to: string): boolean {
  return minutesApart(from, to) >= QUICKEST_JET_CHANGE_MINUTES;
}

/**
 * These parts are on screen for the engine, unconfirmed. The user may fit them, so whatever else was
 * fitted is no longer certain. A screen can lift its own doubt by soon showing the fitted parts again.
 */
export function noteAdvised(
  engineId: string,
  carb: Carb,
  ownDoubtSince: string | null = null,
): LogThunk {
  return (dispatch, getState, { now }) => {
    const { fitted, isInDoubt } = selectFitment(getState(), engineId);
    const at = now().toISOString();
    const mayLift = ownDoubtSince !== null && !isTimeToFitBetween(ownDoubtSince, at);
    dispatch(
      changeFitment(engineId, {
        advised: { carb, at },
        isInDoubt: (isInDoubt && !mayLift) || (fitted !== null && !isSameCarb(fitted.carb, carb)),
      }),
    );
  };
}

function fitmentAfter({ engineId: id, carb, ranAt }: Run, state: LogState): Fitment {
  const fitment = selectFitment(state, id);
  const { fitted, advised, isInDoubt } = fitment;
  const unlogged = fitment.unlogged.filter(({ at }) => at > ranAt);
  if (fitted && ranAt < fitted.at) return { ...fitment, id, unlogged };

  const isUnchanged = fitted && isSameCarb(fitted.carb, carb) && dayOf(fitted.at) === dayOf(ranAt);
  // Advice that was seen after the run may have been fitted since.
  const hasLaterAdvice = advised !== null && advised.at > ranAt;
  return {
    id,
    fitted: isUnchanged && !isInDoubt ? fitted : { carb, at: ranAt },
    isInDoubt: hasLaterAdvice && (isInDoubt || !isUnchanged),
    unlogged,
    advised,
  };
}

/** Saves a run whose parts the user has confirmed. Unless others went in since, they are fitted. */
export function logRun(draft: RunDraft): LogThunk<Run> {
  return (dispatch, getState, services) => {
    const run = newRun(draft, services);
    dispatch(logChanged({ put: { runs: [run], fitments: [fitmentAfter(run, getState())] } }));
    return run;
  };
}

export interface LikelyParts {
  from: 'fitted' | 'advised' | 'reference';
  carb: Carb;
}

/** What may be in the carburettor. Advice names every part that differs from any of these. */
export const selectLikelyParts = createSelector(
  [selectFitment, selectReferenceOf],
  ({ fitted, advised }, reference): LikelyParts[] => {
    const sources = { fitted, advised, reference };
    const likely = keysOf(sources).flatMap((from) => {
      const carb = sources[from]?.carb;
      return carb ? { from, carb } : [];
    });
    return uniqWith(likely, (a, b) => isSameCarb(a.carb, b.carb));
  },
);

export const selectLikelyCarbs = createSelector([selectLikelyParts], (likely) =>
  likely.map(({ carb }) => carb),
);
