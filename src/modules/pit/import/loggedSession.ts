import { createSelector } from '@reduxjs/toolkit';
import { groupBy, pick } from 'es-toolkit';
import { roundTo } from '../../../utils/numbers';
import type { LogState } from '../../logbook/logbook';
import type { Run } from '../../logbook/run';
import { selectRuns } from '../../logbook/runSelectors';
import { highest } from '../../logger/peaks';
import type { LoggerSession, Peaks } from '../../logger/session';
import { type Figure, FIGURES, type Figures, SHOWN_DECIMALS } from '../figures';

export type Logged = NonNullable<Run['logged']>;

/** Formats round a lap time differently. */
const SAME_LAP_S = 0.021;

/** Fewer laps than this can be alike by chance. */
const TELLING_LAPS = 3;

function figuresOfLaps(laps: Logged['laps']): Omit<Figures, 'minutes'> {
  const peak = (name: keyof Peaks): number | null => highest(laps.map((lap) => lap[name]));
  return {
    bestLapS: Math.min(...laps.map(({ timeS }) => timeS)),
    lapCount: laps.length,
    peakExhaustC: peak('peakExhaustC'),
    peakWaterC: peak('peakWaterC'),
    peakRpm: peak('peakRpm'),
    topSpeedKmh: peak('topSpeedKmh'),
  };
}

export function figuresOf({ laps, durationS }: LoggerSession): Figures {
  return { ...figuresOfLaps(laps), minutes: roundTo(durationS / 60, 1) };
}

export type HeldFigures = Figures & Pick<Run, 'logged'>;

/** Those of a run's figures that did not come from an earlier import. */
function typedFigures(held: HeldFigures): Figure[] {
  const imported: Partial<Figures> = held.logged ? figuresOfLaps(held.logged.laps) : {};
  return FIGURES.filter((figure) => held[figure] !== null && held[figure] !== imported[figure]);
}

export interface Clash {
  figure: Figure;
  typed: number;
  read: number;
}

/** The typed figures for which the logger has another value. */
export function clashingFigures(held: HeldFigures, session: LoggerSession): Clash[] {
  const figures = figuresOf(session);
  return typedFigures(held).flatMap((figure) => {
    const [typed, read] = [held[figure], figures[figure]];
    if (typed === null || read === null) return [];
    const decimals = SHOWN_DECIMALS[figure];
    return roundTo(typed, decimals) === roundTo(read, decimals) ? [] : { figure, typed, read };
  });
}

/** What a session writes into a run: no typed figure, unless the user chose to have it replaced. */
export function figuresToTake(
  held: HeldFigures,
  session: LoggerSession,
  replaced: readonly Figure[],
): Partial<Figures> {
  const typed = typedFigures(held);
  const givenUp = clashingFigures(held, session)
    .map(({ figure }) => figure)
    .filter((figure) => replaced.includes(figure));
  return pick(figuresOf(session), [...FIGURES.filter((each) => !typed.includes(each)), ...givenUp]);
}

/** Goes by the lap times, which every format of one session shares. */
export function isSameSession(a: Logged, b: Logged): boolean {
  const mayBeSameStart = !a.startedAt || !b.startedAt || a.startedAt === b.startedAt;
  return (
    a.laps.length === b.laps.length &&
    (a.laps.length >= TELLING_LAPS || mayBeSameStart) &&
    a.laps.every(({ timeS }, index) => Math.abs(timeS - (b.laps[index]?.timeS ?? 0)) <= SAME_LAP_S)
  );
}

const selectRunsByLoggedLaps = createSelector([selectRuns], (runs) =>
  groupBy(runs, ({ logged }) => logged?.laps.length ?? 0),
);

/** The run that this session was imported into before. */
export function selectRunHolding(state: LogState, session: Logged): Run | undefined {
  const runs = selectRunsByLoggedLaps(state)[session.laps.length] ?? [];
  return runs.find(({ logged }) => logged && isSameSession(logged, session));
}
