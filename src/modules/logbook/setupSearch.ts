import { createSelector } from '@reduxjs/toolkit';
import { matcherFor } from '../../utils/text';
import { modelName } from './engine';
import { type LogState, recordIn } from './logbook';
import { selectReferenceId, selectSetups, selectVisibleSetups } from './selectors';
import { successorAmong } from './settle';

/** The setups whose name, engine or track holds every word of the query, of one engine or of all. */
export const selectSetupsMatching = createSelector(
  [
    selectSetups,
    (state: LogState) => state.logbook.engines,
    (state: LogState) => state.logbook.tracks,
    (_state: LogState, query: string) => query.trim(),
    (_state: LogState, _query: string, engineId: string | null = null) => engineId,
  ],
  (setups, engines, tracks, query, engineId) => {
    const own = engineId === null ? setups : setups.filter((setup) => setup.engineId === engineId);
    if (query === '') return own;
    const matches = matcherFor(query);
    return own.filter((setup) => {
      const engine = engines[setup.engineId];
      const track = recordIn(tracks, setup.trackId);
      return matches(
        [setup.name, engine?.name, engine && modelName(engine), track?.name].join(' '),
      );
    });
  },
);

/** The visible ones among those, and the reference that they are compared with. */
export const selectLinesMatching = createSelector(
  [selectSetupsMatching, selectVisibleSetups, selectReferenceId],
  (matching, visible, referenceId) =>
    visible.filter((setup) => setup.id === referenceId || matching.includes(setup)),
);

export const selectLastSavedSetup = createSelector([selectSetups], successorAmong);

export const selectSetupIdsMatching = createSelector([selectSetupsMatching], (setups) =>
  setups.map(({ id }) => id),
);
