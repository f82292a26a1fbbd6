import { dayOf, minutesApart } from '../../utils/time';
import type { LogState } from '../logbook/logbook';
import type { Run, Session } from '../logbook/run';
import { selectRuns } from '../logbook/runSelectors';
import { minutesAfter, runsBetween } from './runsAround';

export type SessionKind = NonNullable<Session['kind']>;

export const MAX_SESSION_NUMBER = 99;

/** Reaches from Sunday's heats back to Saturday's. */
const MEETING_MINUTES = 36 * 60;

/** Two engines that are logged this close together were out in the same session. */
const SAME_SESSION_MINUTES = 15;

type Outing = Pick<Run, 'engineId' | 'trackId' | 'ranAt'> & { id?: string };

/** The earlier runs of the same race meeting that name their session, the latest first. */
function selectMeeting(state: LogState, { id, trackId, ranAt }: Outing): Run[] {
  return runsBetween(selectRuns(state), minutesAfter(ranAt, -MEETING_MINUTES), ranAt).filter(
    (run) => run.id !== id && run.trackId === trackId && run.session.kind !== null,
  );
}

function sharedSession(meeting: Run[], { engineId, ranAt }: Outing): Session | undefined {
  const recent = meeting.filter((run) => minutesApart(run.ranAt, ranAt) <= SAME_SESSION_MINUTES);
  const { session } = recent[0] ?? {};
  const hasRunIt = recent.some(
    (run) =>
      run.engineId === engineId &&
      run.session.kind === session?.kind &&
      run.session.number === session.number,
  );
  return hasRunIt ? undefined : session;
}

/** The kind of session that usually follows the meeting's last one. */
export function selectNextKind(state: LogState, outing: Outing): SessionKind {
  const meeting = selectMeeting(state, outing);
  const last = meeting.find(({ session }) => session.kind !== 'warmUp')?.session.kind;
  const usual = meeting[0]?.session.kind === 'warmUp' ? 'qualifying' : 'practice';
  return (
    sharedSession(meeting, outing)?.kind ??
    (last === 'qualifying' || last === 'heat' ? 'heat' : usual)
  );
}

/** Heats count through the meeting, and the others by the day. A kind that is usually run once starts with no number. */
export function selectSessionNumber(
  state: LogState,
  outing: Outing,
  kind: SessionKind,
): number | null {
  const meeting = selectMeeting(state, outing);
  const shared = sharedSession(meeting, outing);
  if (shared?.kind === kind) return shared.number;

  const last = meeting.find(({ session }) => session.kind === kind);
  if (last && (kind === 'heat' || dayOf(last.ranAt) === dayOf(outing.ranAt)))
    return Math.min((last.session.number ?? 1) + 1, MAX_SESSION_NUMBER);
  return kind === 'practice' || kind === 'heat' ? 1 : null;
}
