import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { describeChanges } from '../../modules/wording/describeJetting';
import type { Jetting } from '../../modules/jetting/carb';
import { changedFactors } from '../../modules/jetting/differences';
import { copyName } from '../../modules/logbook/names';
import { selectSetupNames } from '../../modules/logbook/selectors';
import { jettingOf, type Setup, type SetupDraft } from '../../modules/logbook/setup';
import { saveSetup } from '../../modules/logbook/thunks';
import { dotted } from '../../utils/text';

interface SetupSaver {
  /** Resolves to `false` when the user backs out. */
  save: (draft: SetupDraft) => Promise<boolean>;
  saveAsNew: (draft: SetupDraft) => true;
}

/**
 * Saves an edit of `original`. "Save as new" is offered first where saving would change the
 * reference's parts or air, or undo edits made since the run that the edit `startedFrom`.
 */
export function useSaveSetup(original: Setup | undefined, startedFrom?: Jetting): SetupSaver {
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

  function riskOf(setup: Setup, jetting: Jetting): 'overwrite' | 'rewind' | null {
    if (changedFactors(setup, jetting).length === 0) return null;
    if (startedFrom && changedFactors(setup, startedFrom).length > 0) return 'rewind';
    return setup.id === store.getState().logbook.referenceId ? 'overwrite' : null;
  }

  async function save(draft: SetupDraft): Promise<boolean> {
    const risk = original && riskOf(original, jettingOf(draft));
    if (risk) {
      const changes = dotted(...describeChanges(original, jettingOf(draft), locale));
      const answer = await ask({
        title: t(`${risk}.title`),
        message: `${t(`${risk}.message`)}\n\n${changes}`,
        answers: [
          { label: t('common.saveAsNew'), value: 'new' },
          { label: t(`${risk}.confirm`), value: 'overwrite' },
        ],
      });
      if (answer !== 'overwrite') return answer === 'new' && saveAsNew(draft);
    }
    store.dispatch(saveSetup(draft, original));
    return true;
  }

  return { save, saveAsNew };
}
