import { useState } from 'react';
import { useConfirm, useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppStore } from '../../context/store';
import type { Backup } from '../../modules/backup/backupFile';
import { type Merge, mergeBackup } from '../../modules/backup/mergeBackup';
import { MAX_BACKUP_MB, readBackup, type Refusal } from '../../modules/backup/readBackup';
import type { Locale } from '../../modules/i18n/locale';
import { dataRestored } from '../../modules/store/store';

const COUNTED = ['setups', 'notes', 'needles'] as const;

/** Why nothing was restored. */
interface Report {
  kind: 'info' | 'caution';
  message: string;
}

function describeMerge(merge: Merge, { t }: Locale): string {
  const lines = [
    ...COUNTED.filter((table) => merge[table].added + merge[table].updated > 0).map((table) =>
      t(`restore.tallies.${table}`, { ...merge[table] }),
    ),
    merge.takesPartsList && t('restore.takesPartsList'),
    merge.takesPreferences && t('restore.takesPreferences'),
  ];
  return `${lines.filter(Boolean).join('\n')}\n\n${t('restore.promise')}`;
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
        path: backup.path,
        max: MAX_BACKUP_MB,
      });
      return setReport({ kind: 'caution', message: `${cause} ${t('restore.nothingChanged')}` });
    }

    const preview = mergeBackup(store.getState(), backup);
    if (!preview.changesAnything)
      return setReport({ kind: 'info', message: t('restore.nothingNew') });
    const isConfirmed = await confirm({
      title: t('restore.title'),
      message: describeMerge(preview, locale),
      confirmLabel: t('restore.confirm'),
    });
    if (!isConfirmed) return;

    // Merged afresh, in case the log changed while the question was open.
    store.dispatch(dataRestored(mergeBackup(store.getState(), backup).data));
    notify({ message: t('restore.done') });
    onRestored();
  }

  return { restore, report };
}
