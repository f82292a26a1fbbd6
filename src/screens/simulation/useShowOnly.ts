import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { selectVisibleSetups } from '../../modules/logbook/selectors';
import { showOnly } from '../../modules/logbook/setupEdits';

/** Leaves the reference and these setups on the graph, with Undo if that hides any. */
export function useShowOnly(): (ids: string[]) => void {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const store = useAppStore();
  const visibleIds = (): string[] => selectVisibleSetups(store.getState()).map(({ id }) => id);

  return (ids) => {
    const before = visibleIds();
    store.dispatch(showOnly(ids));
    const count = before.filter((id) => !visibleIds().includes(id)).length;
    if (count === 0) return;
    notify({
      message: t('simulation.hidden', { count }),
      action: { label: t('common.undo'), onPress: () => store.dispatch(showOnly(before)) },
    });
  };
}
