import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { applyChange, type Change } from './change';
import { EMPTY_LOGBOOK, type Logbook } from './logbook';
import { settle } from './settle';

export const logChanged = createAction<Change>('logbook/changed');

/** Written without Immer, which would walk a table of thousands of runs on every save. */
export function logbookReducer(logbook: Logbook = EMPTY_LOGBOOK, action: UnknownAction): Logbook {
  if (!logChanged.match(action)) return logbook;
  const changed = applyChange(logbook, action.payload);
  const isSettled =
    changed.setups === logbook.setups &&
    changed.engines === logbook.engines &&
    changed.currentEngineId === logbook.currentEngineId;
  return isSettled ? changed : settle(changed, logbook);
}
