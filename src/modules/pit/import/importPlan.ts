import { sortBy, uniqBy } from 'es-toolkit';
import { minutesApart } from '../../../utils/time';
import type { WallClock } from '../../../utils/wallClock';
import type { LogState } from '../../logbook/logbook';
import type { Run } from '../../logbook/run';
import { originalIdOf, selectRuns } from '../../logbook/runSelectors';
import type { LoggerSession } from '../../logger/session';
import type { Figure } from '../figures';
import { isSameSession, selectRunHolding } from './loggedSession';
import type { PartsAnswer } from '../runParts';
import { minutesAfter, runsBetween } from '../runsAround';
import { JOIN_MINUTES, possibleStarts, type SessionTime, sessionTime } from './sessionTime';

/** A session that was read, with the user's answers about it. */
export interface Import extends Partial<WallClock>, PartsAnswer {
  name: string;
  session: LoggerSession;
  /** The run to join, or `null` for a new one. */
  runId?: string | null;
  /** For a new run, as are the track and the parts. */
  engineId: string;
  trackId?: string | null;
  /** The typed figures that the logger's may replace, by the run that holds them. */
  replaced?: Record<string, Figure[]>;
}

interface Timed extends SessionTime {
  entry: Import;
  /** The runs that it could join, the nearest first. */
  nearby: Run[];
}

export type TimedPlacement = Timed &
  ({ kind: 'needsRun' } | { kind: 'new' } | { kind: 'joins'; run: Run });

export type Placement =
  | { kind: 'known'; entry: Import; run: Run }
  | { kind: 'repeated'; entry: Import }
  | { kind: 'needsStart'; entry: Import; isInFuture: boolean }
  | TimedPlacement;

/** What the user said, else what the file leaves no doubt of. */
export function startOf({ session, day, time }: Import): Partial<WallClock> {
  const only = (options: string[]): string | undefined =>
    options.length === 1 ? options[0] : undefined;
  const { days, times } = possibleStarts(session);
  return { day: day ?? only(days), time: time ?? only(times) };
}

function placeInTime(
  state: LogState,
  entry: Import,
  all: readonly Import[],
  now: Date,
): Placement | Timed {
  const { session } = entry;
  const run = selectRunHolding(state, session);
  if (run) return { kind: 'known', entry, run };
  const twins = all.filter((other) => isSameSession(other.session, session));
  const first = twins.find((other) => other.session.startedAt !== null) ?? twins[0] ?? entry;
  if (first !== entry) return { kind: 'repeated', entry };

  const { day, time } = startOf(entry);
  if (!day || !time) return { kind: 'needsStart', entry, isInFuture: false };
  const when = sessionTime(session, { day, time }, now);
  if (!when) return { kind: 'needsStart', entry, isInFuture: true };

  const { endedAt } = when;
  const free = runsBetween(
    selectRuns(state),
    minutesAfter(endedAt, -JOIN_MINUTES),
    minutesAfter(endedAt, JOIN_MINUTES),
  ).filter(({ logged }) => logged === null);
  const nearestFirst = sortBy(free, [
    ({ ranAt }) => minutesApart(ranAt, endedAt),
    ({ clashOf }) => clashOf !== null,
  ]);
  return { ...when, entry, nearby: uniqBy(nearestFirst, originalIdOf) };
}

/** Two sessions at once are two karts'. */
function overlap(a: Timed, b: Timed): boolean {
  return new Date(a.startedAt) < new Date(b.endedAt) && new Date(b.startedAt) < new Date(a.endedAt);
}

/** No run gets two sessions. The nearest pairs go first, and no clock decides between two karts. */
function matchRuns(sessions: Timed[]): Map<Timed, Run | 'ask'> {
  const matches = new Map<Timed, Run | 'ask'>();
  const isFree = (run: Run): boolean => ![...matches.values()].includes(run);
  for (const each of sessions) {
    const chosen = each.nearby.find(({ id }) => id === each.entry.runId);
    if (chosen && isFree(chosen)) matches.set(each, chosen);
  }

  const open = sessions.filter((each) => each.entry.runId !== null && !matches.has(each));
  for (const each of open) {
    const runs = each.nearby.filter(isFree);
    const hasRival =
      runs.length > 0 && open.some((other) => other !== each && overlap(each, other));
    if (hasRival || uniqBy(runs, ({ engineId }) => engineId).length > 1) matches.set(each, 'ask');
  }

  const pairs = open.flatMap((each) => each.nearby.map((run) => ({ each, run })));
  for (const pair of sortBy(pairs, [({ each, run }) => minutesApart(run.ranAt, each.endedAt)]))
    if (!matches.has(pair.each) && isFree(pair.run)) matches.set(pair.each, pair.run);
  return matches;
}

/** Where each session goes, or what has to be asked first. */
export function selectPlacements(
  state: LogState,
  imports: readonly Import[],
  now: Date,
): Placement[] {
  const placed = imports.map((entry) => placeInTime(state, entry, imports, now));
  const matches = matchRuns(placed.filter((each): each is Timed => !('kind' in each)));
  return placed.map((each) => {
    if ('kind' in each) return each;
    const run = matches.get(each);
    if (run === 'ask') return { ...each, kind: 'needsRun' };
    return run ? { ...each, kind: 'joins', run } : { ...each, kind: 'new' };
  });
}

/** Notes an answer about one session. A run that it chooses is taken from any other. */
export function answered(
  imports: readonly Import[],
  index: number,
  answer: Partial<Import>,
): Import[] {
  return imports.map((entry, each) => {
    if (each === index)
      return {
        ...entry,
        ...('engineId' in answer && { option: undefined, carb: undefined }),
        ...answer,
      };
    return answer.runId && entry.runId === answer.runId ? { ...entry, runId: undefined } : entry;
  });
}
