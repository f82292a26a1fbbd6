import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppStore } from '../../context/store';
import { backupFile } from '../../modules/backup/backupFile';
import { isTooLargeToRestore, MAX_BACKUP_MB } from '../../modules/backup/backupSize';
import { backupMade } from '../../modules/store/lastBackupSlice';
import { useHandOver } from './useHandOver';

/** Backs up what is in memory, so it works while storage fails. Resolves to whether it did. */
export function useBackUp(): () => Promise<boolean> {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const store = useAppStore();
  const services = useServices();
  const handOver = useHandOver();

  return async () => {
    const now = services.now();
    const file = backupFile(store.getState(), now);
    if (isTooLargeToRestore(file.text)) {
      notify({ message: t('backup.tooLarge', { max: MAX_BACKUP_MB }) });
      return false;
    }
    const isDone = await handOver((files) => files.save(file));
    if (isDone) store.dispatch(backupMade(now.toISOString()));
    return isDone;
  };
}
