import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { undoable } from '../../modules/pit/undoable';
import type { AppThunk } from '../../modules/store/store';

/** Edits the log, and says so with an offer to take it back. */
export function useUndoable(): (edit: AppThunk<unknown>, message: string) => void {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const dispatch = useAppDispatch();

  return (edit, message) => {
    const undo = dispatch(undoable(edit));
    notify({
      message,
      action: { label: t('common.undo'), onPress: () => dispatch(undo) },
    });
  };
}
