import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { logChanged, undoable } from '../../modules/logbook/logbookSlice';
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
      action: { label: t('common.undo'), onPress: () => dispatch(logChanged(undo)) },
    });
  };
}
