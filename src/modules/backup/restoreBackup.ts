import type { Logbook } from '../logbook/logbook';
import type { Versioned } from '../logbook/record';
import { savedOrUndone } from '../store/saving';
import { type AppThunk, dataRestored } from '../store/store';
import { includes } from './merge/history';
import { neededBy, type Offer } from './merge/offer';
import { mergeBackup } from './mergeBackup';
import type { Backup } from './readBackup';

/** The offers that the user has ticked or unticked, by their keys. */
export type Choices = ReadonlyMap<string, boolean>;

export interface Ticks {
  isTicked: (offer: Offer) => boolean;
  /** It is the engine or track of something that is ticked, and so comes too. */
  isNeeded: (offer: Offer) => boolean;
}

export function ticksOf(offers: readonly Offer[], choices: Choices): Ticks {
  const isChosen = (offer: Offer): boolean => choices.get(offer.key) ?? offer.isTickedByDefault;
  const needed = neededBy(offers.filter(isChosen));
  const isNeeded = (offer: Offer): boolean => needed.has(offer.key);
  return { isNeeded, isTicked: (offer) => isChosen(offer) || isNeeded(offer) };
}

function holdsAllWork(file: Logbook, logbook: Logbook): boolean {
  return (['setups', 'runs'] as const).every((table) =>
    Object.values<Versioned>(logbook[table]).every((record) => {
      const inFile = file[table][record.id];
      return inFile !== undefined && includes(inFile, record);
    }),
  );
}

/** Resolves to its Undo once it is written, or to `null`, with nothing changed, if it cannot be. */
export function restoreBackup(
  backup: Backup,
  isTicked?: Ticks['isTicked'],
): AppThunk<Promise<AppThunk | null>> {
  return (dispatch, getState) => {
    const state = getState();
    const { data } = mergeBackup(state, backup, isTicked);
    const isLatestBackup =
      !backup.isSharedSetup &&
      holdsAllWork(backup.logbook, data.logbook) &&
      backup.exportedAt > (state.lastBackupAt ?? '');
    const lastBackupAt = isLatestBackup ? backup.exportedAt : state.lastBackupAt;
    return dispatch(savedOrUndone(dataRestored({ ...data, lastBackupAt })));
  };
}
