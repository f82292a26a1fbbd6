import { useState } from 'react';
import { useConfirm, useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppStore } from '../../context/store';
import { MAX_BACKUP_MB } from '../../modules/backup/backupSize';
import { mergeBackup } from '../../modules/backup/mergeBackup';
import { type Backup, readBackup, type Refusal } from '../../modules/backup/readBackup';
import { dataRestored } from '../../modules/store/store';

/** Why nothing was restored. */
interface Report {
  kind: 'info' | 'caution';
  message: string;
}

/** Picks a file, shows what it would add and update, and applies that in one action. */
export function useRestore(onRestored: () => void): {
  restore: () => Promise<void>;
  report: Report | null;
} {
  const locale = useLocale();
  const { t } = locale;
  const { files } = useServices();
  const { notify } = useFeedback();
  const confirm = useConfirm();
  const store = useAppStore();
  const [report, setReport] = useState<Report | null>(null);

  async function pickBackup(): Promise<Backup | Refusal | null> {
    try {
      const file = await files.pick();
      return file && (await readBackup(file));
    } catch {
      return { cause: 'unreadable' };
    }
  }

  async function restore(): Promise<void> {
    setReport(null);
    const backup = await pickBackup();
    if (!backup) return;
    if ('cause' in backup) {
      const cause = t(`restore.refusals.${backup.cause}`, {
        path: backup.name,
        max: MAX_BACKUP_MB,
      });
      return setReport({ kind: 'caution', message: `${cause} ${t('restore.nothingChanged')}` });
    }

    const isConfirmed = await confirm({
      title: t('restore.title'),
      message: t('restore.promise'),
      confirmLabel: t('restore.confirm'),
    });
    if (!isConfirmed) return;

    // Merged afresh, in case the log changed while the question was open.
    store.dispatch(dataRestored(mergeBackup(store.getState(), backup)));
    notify({ message: t('restore.done') });
    onRestored();
  }

  return { restore, report };
}
