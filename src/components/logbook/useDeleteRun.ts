import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { removeRun } from '../../modules/pit/runCorrections';

/** Asks first, in the screen's own word for a run, and resolves to whether it was deleted. */
export function useDeleteRun(wording: 'run' | 'notes'): (runId: string) => Promise<boolean> {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async (runId) => {
    const isConfirmed = await confirm({
      title: t(`${wording}.deletion.title`),
      message: t(`${wording}.deletion.message`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(removeRun(runId));
    return isConfirmed;
  };
}
