import { useNavigation } from '@react-navigation/native';
import { type Toast, useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { undoable } from '../../modules/pit/undoable';
import type { Run } from '../../modules/logbook/run';
import { selectReference } from '../../modules/logbook/selectors';
import { makeReference, type Offer, selectOfferAfter } from '../../modules/pit/afterRun';
import type { RunStart } from '../../modules/pit/runFacts';
import { whenSaved } from '../../modules/store/saving';

/** The button that takes up an offer. */
export function useOfferAction(): (offer: Offer, run: Run) => NonNullable<Toast['action']> {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const store = useAppStore();
  const { notify } = useFeedback();

  async function promote({ id, carb, ranAt }: Run): Promise<void> {
    const name = `${carb.needle} ${carb.atomiser} ${format.date(ranAt)}`;
    const undo = store.dispatch(undoable(makeReference(id, name)));
    if (!(await store.dispatch(whenSaved()))) return;
    notify({
      message: t('run.isReference', { name: selectReference(store.getState())?.name ?? name }),
      action: { label: t('common.undo'), onPress: () => store.dispatch(undo) },
    });
  }

  return (offer, run) =>
    offer === 'good'
      ? { label: t('run.makeReference'), onPress: () => void promote(run) }
      : { label: t('notes.fix'), onPress: () => navigation.navigate('Tune', { runId: run.id }) };
}

/** In a toast, so that ignoring the offer costs nothing. */
export function useOfferAfterSaving(start: RunStart): (run: Run) => Promise<void> {
  const { t } = useLocale();
  const store = useAppStore();
  const { notify } = useFeedback();
  const actionFor = useOfferAction();

  return async (run) => {
    if (!(await store.dispatch(whenSaved()))) return;
    const offer = selectOfferAfter(store.getState(), run);
    const earlier = start.kind === 'saved' ? selectOfferAfter(store.getState(), start.run) : null;
    if (offer && offer !== earlier)
      notify({ message: t(`run.saved.${offer}`), action: actionFor(offer, run) });
    else if (start.kind === 'log') notify({ message: t('run.saved.plain') });
  };
}
