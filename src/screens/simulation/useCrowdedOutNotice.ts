import { useEffect } from 'react';
import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { crowdedOut } from '../../modules/logbook/settle';
import { LINE_COLOR_COUNT } from '../../modules/logbook/setup';

/** Says so whenever a line is hidden to make room for another, from whichever screen. */
export function useCrowdedOutNotice(): void {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const store = useAppStore();

  useEffect(() => {
    let before = store.getState().logbook;
    return store.subscribe(() => {
      const after = store.getState().logbook;
      const [hidden] = crowdedOut(before, after);
      before = after;
      if (hidden)
        notify({
          message: t('simulation.crowdedOut', { name: hidden.name, max: LINE_COLOR_COUNT }),
        });
    });
  }, [store, notify, t]);
}
