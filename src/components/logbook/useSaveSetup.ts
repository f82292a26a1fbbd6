import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { changedFactors } from '../../modules/jetting/differences';
import { copyName } from '../../modules/logbook/names';
import { selectSetupNames } from '../../modules/logbook/selectors';
import { jettingOf, type Setup, type SetupDraft } from '../../modules/logbook/setup';
import { saveSetup } from '../../modules/logbook/thunks';

interface SetupSaver {
  /** Resolves to `false` when the user backs out. */
  save: (draft: SetupDraft) => Promise<boolean>;
  saveAsNew: (draft: SetupDraft) => true;
}

/** Saves an edit of `original`. A change to the reference's parts or air is offered as new first. */
export function useSaveSetup(original: Setup | undefined): SetupSaver {
  const locale = useLocale();
  const { t } = locale;
  const store = useAppStore();
  const { ask } = useFeedback();

  function saveAsNew(draft: SetupDraft): true {
    const name =
      draft.name === original?.name
        ? copyName(draft.name, selectSetupNames(store.getState()), locale)
        : draft.name;
    store.dispatch(saveSetup({ ...draft, name }));
    return true;
  }

  async function save(draft: SetupDraft): Promise<boolean> {
    const isReference =
      original !== undefined && original.id === store.getState().logbook.referenceId;
    if (isReference && changedFactors(original, jettingOf(draft)).length > 0) {
      const answer = await ask({
        title: t('overwrite.title'),
        message: t('overwrite.message'),
        answers: [
          { label: t('common.saveAsNew'), value: 'new' },
          { label: t('overwrite.confirm'), value: 'overwrite' },
        ],
      });
      if (answer !== 'overwrite') return answer === 'new' && saveAsNew(draft);
    }
    store.dispatch(saveSetup(draft, original));
    return true;
  }

  return { save, saveAsNew };
}
