import { useServices } from '../../context/services';
import { useAppStore } from '../../context/store';
import { backupFile } from '../../modules/backup/backupFile';
import { backupMade } from '../../modules/store/lastBackupSlice';
import { useHandOver } from './useHandOver';

/** Backs up what is in memory, so it works while storage fails. Resolves to whether it did. */
export function useBackUp(): () => Promise<boolean> {
  const store = useAppStore();
  const services = useServices();
  const handOver = useHandOver();

  return async () => {
    const isDone = await handOver((files, now) => files.save(backupFile(store.getState(), now)));
    if (isDone) store.dispatch(backupMade(services.now().toISOString()));
    return isDone;
  };
}
