import { omit } from 'es-toolkit';
import { keysOf } from '../../utils/keysOf';
import type { SingleName } from '../formats/integrity';
import { keyOf } from '../formats/rawData';
import { FORMAT_VERSION } from '../formats/readContents';
import { type Table, TABLE_NAMES } from '../logbook/logbook';
import { EMPTY_STATE, type RootState } from './store';

/** Stands for a deleted record, so that deletions travel in the same atomic batch as writes. */
export const TOMBSTONE = 'null';

/** Copies of damaged records are kept under `kept/<id>/<their key>`. */
export const KEPT = 'kept';

function singlesOf(state: RootState): Record<SingleName, unknown> {
  const { logbook, ...singles } = omit(state, ['storage']);
  return { ...singles, currentEngineId: logbook.currentEngineId };
}

/** These are not stored, so that a default that was never changed follows the app's. */
const UNSET = singlesOf(EMPTY_STATE);

function serialise(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** The text to store under each key whose record differs between two states. */
export function changedEntries(before: RootState, after: RootState): Map<string, string> {
  const changed = new Map<string, string>();

  for (const name of TABLE_NAMES) {
    const was: Table<unknown> = before.logbook[name];
    const is: Table<unknown> = after.logbook[name];
    if (was === is) continue;
    for (const id in is) if (is[id] !== was[id]) changed.set(keyOf(name, id), serialise(is[id]));
    for (const id in was) if (!(id in is)) changed.set(keyOf(name, id), TOMBSTONE);
  }

  const [was, is] = [singlesOf(before), singlesOf(after)];
  for (const key of keysOf(is).filter((each) => is[each] !== was[each]))
    changed.set(key, is[key] === UNSET[key] ? TOMBSTONE : serialise(is[key]));

  return changed;
}
