import { mendLogbook } from '../formats/mendLogbook';
import { applyChange } from '../logbook/change';
import { TABLE_NAMES } from '../logbook/logbook';
import type { UserData } from '../store/store';
import type { Backup } from './readBackup';

/** Adds the records that the log lacks. */
export function mergeBackup({ logbook }: UserData, backup: Backup): Pick<UserData, 'logbook'> {
  const lacking = TABLE_NAMES.map((name): [string, { id: string }[]] => [
    name,
    Object.values<{ id: string }>(backup.logbook[name]).filter(({ id }) => !(id in logbook[name])),
  ]);
  return { logbook: mendLogbook(applyChange(logbook, { put: Object.fromEntries(lacking) })) };
}
