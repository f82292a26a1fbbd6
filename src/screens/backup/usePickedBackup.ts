import { useState } from 'react';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppStore } from '../../context/store';
import { MAX_BACKUP_MB } from '../../modules/backup/backupSize';
import type { Offer } from '../../modules/backup/merge/offer';
import { mergeBackup } from '../../modules/backup/mergeBackup';
import { type Backup, readBackup, type Refusal } from '../../modules/backup/readBackup';
import type { Logbook } from '../../modules/logbook/logbook';
import { logChanged } from '../../modules/logbook/logbookSlice';

export interface Comparison {
  here: Logbook;
  backup: Backup;
  offers: Offer[];
}

/** Why there is nothing to review. */
interface Report {
  kind: 'info' | 'caution';
  message: string;
}

interface Outcome {
  isReading?: boolean;
  comparison?: Comparison;
  report?: Report;
}

/** Picks a file and compares it with the log. Changes nothing. */
export function usePickedBackup(): Outcome & { pick: () => Promise<void>; close: () => void } {
  const { t } = useLocale();
  const { files } = useServices();
  const store = useAppStore();
  const [outcome, setOutcome] = useState<Outcome>({});

  function refused({ cause, name }: Refusal): Outcome {
    const reason = name
      ? t('restore.refusals.damagedNamed', { name })
      : t(`restore.refusals.${cause}`, { max: MAX_BACKUP_MB });
    return { report: { kind: 'caution', message: `${reason} ${t('restore.nothingChanged')}` } };
  }

  async function pickAndCompare(): Promise<Outcome> {
    const file = await files.pick();
    if (!file) return {};
    setOutcome({ isReading: true });
    const backup = await readBackup(file);
    if ('cause' in backup) return refused(backup);

    const state = store.getState();
    const { offers, data } = mergeBackup(state, backup);
    if (offers.length > 0) return { comparison: { here: state.logbook, backup, offers } };
    store.dispatch(logChanged({ put: { fitments: Object.values(data.logbook.fitments) } }));
    return { report: { kind: 'info', message: t('restore.nothingNew') } };
  }

  return {
    ...outcome,
    pick: async () =>
      setOutcome(await pickAndCompare().catch(() => refused({ cause: 'unreadable' }))),
    close: () => setOutcome({}),
  };
}
