import { isEqual, omit } from 'es-toolkit';
import { dayOf } from '../../utils/time';
import type { Carb } from '../jetting/carb';
import type { Run, RunDraft, Session } from '../logbook/run';
import { selectRun } from '../logbook/runSelectors';
import { selectEngine, selectFuelOf, selectSetup, selectTrack } from '../logbook/selectors';
import type { Setup } from '../logbook/setup';
import type { Air } from '../weather/airValue';
import { type RunAir, selectAirFor, selectGivenAir, selectMovedAir } from './runAir';
import {
  type PartsAnswer,
  type PartsOption,
  partsSaid,
  selectCertainParts,
  selectSetupIdFor,
} from './runParts';
import { selectRunNear } from './runsAround';
import { selectNextKind, selectSessionNumber } from './sessions';
import { type PitState, selectSurfaceNow, selectTrackNow } from './venue';

/** What the editor was opened on, and for a new run when. */
export type RunStart =
  | { kind: 'log'; engineId: string; at: string }
  | { kind: 'note'; setup: Setup; at: string }
  | { kind: 'saved'; run: Run };

/** A saved run, a note on a setup, or with neither id a run of the current engine. */
export function selectRunStart(
  state: PitState,
  { runId, setupId }: { runId?: string; setupId?: string },
  now: Date,
): RunStart | undefined {
  const [run, setup] = [selectRun(state, runId), selectSetup(state, setupId)];
  const engineId = state.logbook.currentEngineId;
  const at = now.toISOString();
  if (runId !== undefined) return run && { kind: 'saved', run };
  if (setupId !== undefined) return setup && { kind: 'note', setup, at };
  return engineId === null ? undefined : { kind: 'log', engineId, at };
}

type Setting = Pick<RunDraft, 'engineId' | 'trackId' | 'ranAt' | 'fuel' | 'surface' | 'logged'>;

/** Only what the user has said. The rest follows from it, in whatever order it was said. */
export interface Corrections
  extends Partial<Setting>, Partial<Pick<Session, 'kind' | 'number'>>, PartsAnswer {
  air?: Air;
  isAirConfirmed?: boolean;
}

/** All of a run that Spillo can fill in. Its parts are `null` until the user has confirmed them. */
export interface RunFacts extends Setting, RunAir, Pick<Session, 'kind' | 'number'> {
  setupId: string | null;
  carb: Carb | null;
}

/** Adds a correction, and drops the earlier ones that it overrules. */
export function corrected(earlier: Corrections, change: Corrections, start: RunStart): Corrections {
  const { option, ranAt = '' } = { ...earlier, ...change };
  const overruled: (keyof Corrections)[] = [];
  if ('kind' in change) overruled.push('number');
  if ('air' in change) overruled.push('isAirConfirmed');
  if ('option' in change) overruled.push('carb');
  if ('engineId' in change && start.kind === 'log') overruled.push('option', 'carb', 'fuel');
  if (option?.until !== undefined && ranAt >= option.until) {
    if ('option' in change) overruled.push('ranAt');
    else overruled.push('option', 'carb');
  }
  return { ...omit(earlier, overruled), ...change };
}

/** Saving a run's air unchanged confirms it if it was assumed. Otherwise it is no correction. */
export function airCorrection(held: RunAir, air: Air): Corrections {
  if (!isEqual(air, held.air)) return { air };
  return held.isAirAssumed ? { air, isAirConfirmed: true } : {};
}

/** The time for which Log run has to ask for the parts, or `null` where it need not. */
export function selectPartsAskedAt(
  state: PitState,
  start: RunStart,
  corrections: Corrections,
): string | null {
  if (start.kind !== 'log') return null;
  const { engineId = start.engineId, ranAt = start.at, option } = corrections;
  return option || !selectCertainParts(state, engineId, ranAt) ? ranAt : null;
}

/** A run on parts that have since come out is timed before that, so it cannot unseat the later ones. */
function timeOfRunOn(option: PartsOption | undefined, loggedAt: string): string {
  return option?.until === undefined
    ? loggedAt
    : new Date(Date.parse(option.until) - 1).toISOString();
}

function usualSetting(state: PitState, start: RunStart, corrections: Corrections): Setting {
  if (start.kind === 'saved') return start.run;
  const { ranAt = start.at } = corrections;
  const isToday = dayOf(ranAt) === dayOf(start.at);
  const moment = new Date(isToday ? start.at : ranAt);
  const near = isToday ? undefined : selectRunNear(state, ranAt);
  const trackId = near?.trackId ?? selectTrackNow(state, moment)?.id ?? null;
  const surface = isToday ? selectSurfaceNow(state, moment) : (near?.surface ?? 'dry');
  const usual = { surface, ranAt: timeOfRunOn(corrections.option, start.at), logged: null };

  if (start.kind === 'log') {
    const { engineId = start.engineId } = corrections;
    return { ...usual, engineId, trackId, fuel: selectFuelOf(state, engineId) };
  }
  const { engineId } = start.setup;
  const fuel = selectEngine(state, engineId)?.fuel ?? start.setup.fuel;
  return { ...usual, engineId, trackId: trackId ?? start.setup.trackId, fuel };
}

function partsOf(
  state: PitState,
  start: RunStart,
  corrections: Corrections,
  { engineId, ranAt }: Setting,
): Pick<RunFacts, 'carb' | 'setupId'> {
  const said = partsSaid(corrections);
  if (start.kind === 'note') return { carb: said ?? start.setup.carb, setupId: start.setup.id };

  const run = start.kind === 'saved' ? start.run : undefined;
  const carb = said ?? run?.carb ?? selectCertainParts(state, engineId, ranAt);
  const setupId =
    run?.engineId === engineId ? run.setupId : selectSetupIdFor(state, engineId, carb);
  return { carb, setupId };
}

function sessionOf(
  state: PitState,
  start: RunStart,
  corrections: Corrections,
  setting: Setting,
): Pick<Session, 'kind' | 'number'> {
  const run = start.kind === 'saved' ? start.run : undefined;
  const outing = { ...setting, id: run?.id };
  const usualKind = start.kind === 'log' ? selectNextKind(state, outing) : run?.session.kind;
  const { kind = usualKind ?? null, number } = corrections;
  if (kind === null) return { kind, number: null };
  if (number !== undefined) return { kind, number };
  const isAsSaved = run?.session.kind === kind;
  return {
    kind,
    number: isAsSaved ? run.session.number : selectSessionNumber(state, outing, kind),
  };
}

function airOf(
  state: PitState,
  start: RunStart,
  { air, isAirConfirmed }: Corrections,
  outing: Pick<Run, 'setupId' | 'trackId' | 'ranAt'>,
): RunAir {
  if (air) {
    const given = selectGivenAir(state, outing, air);
    return isAirConfirmed ? { ...given, isAirAssumed: false } : given;
  }
  if (start.kind === 'saved') return selectMovedAir(state, outing, start.run);
  return { air: selectAirFor(state, outing), isAirAssumed: false };
}

export function selectRunFacts(
  state: PitState,
  start: RunStart,
  corrections: Corrections,
): RunFacts {
  const said = { ...usualSetting(state, start, corrections), ...corrections };
  const { engineId, ranAt, fuel, surface, logged } = said;
  const trackId = selectTrack(state, said.trackId)?.id ?? null;
  const setting = { engineId, trackId, ranAt, fuel, surface, logged };
  const parts = partsOf(state, start, corrections, setting);
  return {
    ...setting,
    ...parts,
    ...sessionOf(state, start, corrections, setting),
    ...airOf(state, start, corrections, { ...setting, ...parts }),
  };
}
