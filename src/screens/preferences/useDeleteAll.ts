import { useBackUp } from '../../components/hooks/useBackUp';
import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { savedOrUndone } from '../../modules/store/saving';
import { allDataDeleted } from '../../modules/store/store';

/** Offers a backup first. Making one never deletes by itself: the question is asked again. */
export function useDeleteAll(onDeleted: () => void): () => Promise<void> {
  const { t } = useLocale();
  const { ask, notify } = useFeedback();
  const dispatch = useAppDispatch();
  const backUp = useBackUp();

  async function confirmAndDelete(isBackedUp = false): Promise<void> {
    const backUpFirst = { label: t('deleteAll.backUpFirst'), value: 'backUp' };
    const deleteNow = { label: t('deleteAll.confirm'), value: 'delete', isDestructive: true };
    const answer = await ask({
      title: t('deleteAll.title'),
      message: t('deleteAll.message'),
      answers: isBackedUp ? [deleteNow] : [backUpFirst, deleteNow],
    });
    if (answer === 'backUp') return confirmAndDelete(await backUp());
    if (answer === null) return;

    // An Undo that is still on offer would bring a setup back.
    notify(null);
    if (await dispatch(savedOrUndone(allDataDeleted()))) onDeleted();
    else notify({ message: t('deleteAll.failed') });
  }

  return confirmAndDelete;
}
