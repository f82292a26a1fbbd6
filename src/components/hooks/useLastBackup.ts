import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';

/** When the last backup was made, as a sentence. */
export function useLastBackup(): string {
  const { t, format } = useLocale();
  const madeAt = useAppSelector((state) => state.lastBackupAt);
  return madeAt ? t('backup.last', { date: format.dateTime(madeAt) }) : t('backup.never');
}
