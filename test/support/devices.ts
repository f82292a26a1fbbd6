import { backupFile } from '../../src/modules/backup/backupFile';
import { mergeBackup } from '../../src/modules/backup/mergeBackup';
import { parseBackup } from '../../src/modules/backup/readBackup';
import { selectDraftOf } from '../../src/modules/logbook/selectors';
import { saveSetup } from '../../src/modules/logbook/setupEdits';
import { openStore } from '../../src/modules/store/openStore';
import { createStore, dataRestored } from '../../src/modules/store/store';
import { clockAndIds } from './builders';

export const EXPORTED_AT = new Date('2026-06-07T18:00:00Z');

/** A device with this state, ids of its own, and a clock that starts wherever it is told to. */
export function aDevice(name: string, state?, clock = '2026-07-01T08:00:00Z') {
  return createStore(clockAndIds(clock, name), state);
}

export const openOn = (storage, name = 'opened') =>
  openStore({ storage, ...clockAndIds(undefined, name) });

/** Written to a file, and read again. */
export const backupOf = (state) => parseBackup(backupFile(state, EXPORTED_AT).text);

/** From a backup, or straight from another device. Returns the offers. */
export function restore(device, from, isTicked?) {
  const backup = from.getState ? backupOf(from.getState()) : from;
  const { data, offers } = mergeBackup(device.getState(), backup, isTicked);
  device.dispatch(dataRestored(data));
  return offers;
}

/** Each restores the backup that the other made beforehand. */
export function swap(a, b) {
  const ofA = backupOf(a.getState());
  return [restore(a, b), restore(b, ofA)];
}

export const logOf = (device) => device.getState().logbook;

export const kindsOf = (offers) => offers.map(({ kind, subject }) => `${kind} ${subject}`);

export const editSetup =
  (id: string, { carb, ...fields }) =>
  (dispatch, getState) => {
    const draft = selectDraftOf(getState(), getState().logbook.setups[id]);
    return dispatch(saveSetup({ ...draft, ...fields, carb: { ...draft.carb, ...carb } }, id));
  };
