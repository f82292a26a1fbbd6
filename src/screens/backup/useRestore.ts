import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import type { Backup } from '../../modules/backup/readBackup';
import { restoreBackup, type Ticks } from '../../modules/backup/restoreBackup';
import type { AppThunk } from '../../modules/store/store';

type Phase = 'reviewing' | 'writing' | 'failed';

/** Going back closes the review. A restore leaves for the home screen, but only once it is written. */
export function useRestore(
  backup: Backup,
  onClose: () => void,
): { phase: Phase; restore: (ticks: Ticks) => Promise<void> } {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [phase, setPhase] = useState<Phase>('reviewing');
  const isRestored = useRef(false);

  usePreventRemove(true, ({ data }) =>
    isRestored.current ? navigation.dispatch(data.action) : onClose(),
  );

  // The restore may have changed the language.
  const finish = useLatestCallback((undo: AppThunk) => {
    notify({
      message: t(backup.isSharedSetup ? 'restore.added' : 'restore.done'),
      action: { label: t('common.undo'), onPress: () => dispatch(undo) },
    });
    isRestored.current = true;
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
  });

  async function restore({ isTicked }: Ticks): Promise<void> {
    setPhase('writing');
    const undo = await dispatch(restoreBackup(backup, isTicked));
    if (undo) finish(undo);
    else setPhase('failed');
  }

  return { phase, restore };
}
