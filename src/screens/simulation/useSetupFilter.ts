import { useState } from 'react';
import { useAppSelector } from '../../context/store';
import { selectEngine } from '../../modules/logbook/selectors';
import { selectLastSavedSetup, selectSetupsMatching } from '../../modules/logbook/setupSearch';

export interface SetupFilter {
  query: string;
  engineId: string | null;
}

const NO_FILTER: SetupFilter = { query: '', engineId: null };

/** Narrows both the list and the graph. It gives way when it would hide a setup just saved. */
export function useSetupFilter(): [SetupFilter, (filter: SetupFilter) => void] {
  const [filter, setFilter] = useState(NO_FILTER);
  const { query, engineId } = filter;
  const lastSavedAt = useAppSelector((state) => selectLastSavedSetup(state)?.updatedAt ?? '');
  const hidesLastSaved = useAppSelector((state) => {
    const saved = selectLastSavedSetup(state);
    return saved !== undefined && !selectSetupsMatching(state, query, engineId).includes(saved);
  });
  const isEngineGone = useAppSelector(
    (state) => engineId !== null && !selectEngine(state, engineId),
  );

  const [seenSavedAt, setSeenSavedAt] = useState(lastSavedAt);
  if (lastSavedAt !== seenSavedAt) setSeenSavedAt(lastSavedAt);
  if (isEngineGone || (lastSavedAt > seenSavedAt && hidesLastSaved)) setFilter(NO_FILTER);
  return [filter, setFilter];
}
