import { createSelector } from '@reduxjs/toolkit';
import { memoize } from 'es-toolkit';
import { searchWordsOf, withoutCaseOrAccents } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import { type LogState, recordIn } from '../logbook/logbook';
import type { Run, Surface } from '../logbook/run';
import { selectRuns, selectRunsOfEngine } from '../logbook/runSelectors';
import { hasDetonated } from '../logbook/verdicts';
import { describeMixture, describeSession } from '../wording/describeRun';

export const RUN_KINDS = ['all', 'fastest', 'detonated'] as const;

export interface RunFilter {
  query: string;
  engineId: string | null;
  trackId: string | null;
  surface: Surface | null;
  kind: (typeof RUN_KINDS)[number];
}

/** A run with no surface marked counts as dry. */
export function surfaceOf({ surface }: Run): Surface {
  return surface ?? 'dry';
}

function selectRunsOf(state: LogState, engineId: string | null): readonly Run[] {
  return engineId === null ? selectRuns(state) : selectRunsOfEngine(state, engineId);
}

/** The run with the fastest dry lap at each track, of one engine or of all. */
export const selectFastestRuns = createSelector([selectRunsOf], (runs): ReadonlySet<Run> => {
  const byTrack = new Map<string | null, Run>();
  for (const run of runs) {
    if (run.bestLapS === null || surfaceOf(run) === 'wet') continue;
    if (run.bestLapS <= (byTrack.get(run.trackId)?.bestLapS ?? Infinity))
      byTrack.set(run.trackId, run);
  }
  return new Set(byTrack.values());
});

/** Gives the words that find a run, working them out once for each. */
const selectSearchedText = createSelector(
  [(state: LogState) => state.logbook.tracks, (_state: LogState, locale: Locale) => locale],
  (tracks, locale) => {
    // The same few words recur in thousands of runs, and none of them takes values.
    const words = { ...locale, t: memoize(locale.t) };
    const plain = memoize(withoutCaseOrAccents);
    return memoize((run: Run) =>
      [
        withoutCaseOrAccents(run.text),
        plain(describeSession(run.session, words)),
        plain(describeMixture(run, words)?.label ?? ''),
        plain(recordIn(tracks, run.trackId)?.name ?? ''),
      ].join(' '),
    );
  },
);

/** The latest first. */
export const selectRunsMatching = createSelector(
  [
    (state: LogState, { engineId }: RunFilter) => selectRunsOf(state, engineId),
    (state: LogState, { engineId }: RunFilter) => selectFastestRuns(state, engineId),
    (state: LogState, _filter: RunFilter, locale: Locale) => selectSearchedText(state, locale),
    (_state: LogState, filter: RunFilter) => filter,
  ],
  (runs, fastest, textOf, { query, trackId, surface, kind }) => {
    const words = searchWordsOf(query);
    return runs.filter(
      (run) =>
        (trackId === null || run.trackId === trackId) &&
        (surface === null || surfaceOf(run) === surface) &&
        (kind !== 'fastest' || fastest.has(run)) &&
        (kind !== 'detonated' || hasDetonated(run)) &&
        words.every((word) => textOf(run).includes(word)),
    );
  },
);
