import { minutesApart } from '../../../utils/time';
import type { WallClock } from '../../../utils/wallClock';
import type { LoggerSession } from '../../logger/session';

/** A session belongs to a run that was logged this close to its end. */
export const JOIN_MINUTES = 30;

export interface SessionTime {
  /** On the device's clock, as `2026-06-05T14:05`. */
  startedAt: string;
  endedAt: string;
}

/** One of each where the file is clear, and none where it does not say. */
export function possibleStarts({ startedAt, unsureStart }: LoggerSession): {
  days: string[];
  times: string[];
} {
  const parts = startedAt?.split('T') ?? [];
  return unsureStart ?? { days: parts.slice(0, 1), times: parts.slice(1) };
}

/** `null` for a start that is still to come. A logger's clock may be ahead, so it ends by now. */
export function sessionTime(
  { durationS }: LoggerSession,
  { day, time }: WallClock,
  now: Date,
): SessionTime | null {
  const startedAt = `${day}T${time}`;
  const startMs = Date.parse(startedAt);
  const endMs = Math.min(startMs + durationS * 1000, now.getTime());
  return startMs <= endMs ? { startedAt, endedAt: new Date(endMs).toISOString() } : null;
}

/** The start that suits a run at this time. Failing that, the file's own times, to ask about. */
export function timeForRun(
  session: LoggerSession,
  ranAt: string,
  now: Date,
): { startedAt: string | null; others: SessionTime[] } {
  const { days, times } = possibleStarts(session);
  const possible = days.flatMap((day) =>
    times.flatMap((time) => sessionTime(session, { day, time }, now) ?? []),
  );
  const near = possible.find(({ endedAt }) => minutesApart(endedAt, ranAt) <= JOIN_MINUTES);
  return { startedAt: near?.startedAt ?? session.startedAt, others: near ? [] : possible };
}
