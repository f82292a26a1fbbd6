import type { Thunk, ThunkServices } from '../../../utils/thunk';
import { revised } from '../../logbook/record';
import { BLANK_RUN, type Run, runSchema } from '../../logbook/run';
import { newRun } from '../../logbook/runEdits';
import { selectFuelOf, selectTrack } from '../../logbook/selectors';
import { knownTrack } from '../../logbook/trackEdits';
import { type Import, type Placement, selectPlacements, type TimedPlacement } from './importPlan';
import { figuresOf, figuresToTake } from './loggedSession';
import { selectAirFor } from '../runAir';
import { putPastRuns } from '../runCorrections';
import { partsSaid, selectSetupIdFor } from '../runParts';
import { selectRunNear, selectRunsOnDayOf } from '../runsAround';
import { type PitState, selectTrackNow } from '../venue';

/** A new run waits for the user to confirm its parts. */
export function isReady({ kind, entry }: Placement): boolean {
  return kind === 'joins' || (kind === 'new' && partsSaid(entry) !== undefined);
}

export function isWaiting(placement: Placement): boolean {
  return !isReady(placement) && placement.kind !== 'known' && placement.kind !== 'repeated';
}

/** Unless the user says: the track that the file names, else where they were that day. */
export function selectTrackIdOf(
  state: PitState,
  { entry, endedAt }: TimedPlacement,
): string | null {
  if (entry.trackId !== undefined) return selectTrack(state, entry.trackId)?.id ?? null;
  const track =
    knownTrack({ name: entry.session.trackName ?? '' }, state.logbook) ??
    selectTrack(state, selectRunNear(state, endedAt)?.trackId) ??
    selectTrackNow(state, new Date(endedAt));
  return track?.id ?? null;
}

function runFor(placement: Placement, state: PitState, services: ThunkServices): Run[] {
  if (placement.kind !== 'joins' && placement.kind !== 'new') return [];
  const { session, replaced, engineId } = placement.entry;
  const logged = { startedAt: placement.startedAt, laps: session.laps };
  if (placement.kind === 'joins') {
    const { run } = placement;
    const figures = figuresToTake(run, session, replaced?.[run.id] ?? []);
    return [revised(runSchema, run, { ...figures, logged }, services)];
  }

  const carb = partsSaid(placement.entry);
  if (!carb) return [];
  const outing = {
    engineId,
    setupId: selectSetupIdFor(state, engineId, carb),
    trackId: selectTrackIdOf(state, placement),
    ranAt: placement.endedAt,
  };
  const thatDay = selectRunsOnDayOf(state, outing.ranAt).find((run) => run.engineId === engineId);
  const kart = {
    carb,
    fuel: thatDay?.fuel ?? selectFuelOf(state, engineId),
    surface: selectRunNear(state, outing.ranAt)?.surface ?? null,
    air: selectAirFor(state, outing),
  };
  return [newRun({ ...BLANK_RUN, ...outing, ...kart, ...figuresOf(session), logged }, services)];
}

/** Saves the sessions that are ready, as one change. */
export function importSessions(imports: readonly Import[]): Thunk<PitState> {
  return (dispatch, getState, services) => {
    const state = getState();
    const runs = selectPlacements(state, imports, services.now()).flatMap((placement) =>
      runFor(placement, state, services),
    );
    dispatch(putPastRuns(runs));
  };
}
