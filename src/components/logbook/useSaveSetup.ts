import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import type { Jetting } from '../../modules/jetting/carb';
import { copyName } from '../../modules/logbook/names';
import { selectEngine, selectSetupNames } from '../../modules/logbook/selectors';
import { jettingOf, type Setup, type SetupDraft } from '../../modules/logbook/setup';
import { saveSetup } from '../../modules/logbook/setupEdits';
import {
  type Move,
  moveOf,
  overwriteRisks,
  overwriteSetup,
} from '../../modules/logbook/setupSaving';
import { describeChanges } from '../../modules/wording/describeJetting';
import { dotted } from '../../utils/text';

interface SetupSaver {
  /** Resolves to `false` when the user backs out. */
  save: (draft: SetupDraft) => Promise<boolean>;
  saveAsNew: (draft: SetupDraft) => true;
}

/** Saves an edit of `original`, after the questions that it raises. */
export function useSaveSetup(original: Setup | undefined, startedFrom?: Jetting): SetupSaver {
  const locale = useLocale();
  const { t } = locale;
  const store = useAppStore();
  const { ask } = useFeedback();

  function saveAsNew(draft: SetupDraft): true {
    const taken = selectSetupNames(store.getState());
    const name = taken.includes(draft.name) ? copyName(draft.name, taken, locale) : draft.name;
    store.dispatch(saveSetup({ ...draft, name }));
    return true;
  }

  async function askHowToSave(
    setup: Setup,
    draft: SetupDraft,
  ): Promise<'new' | 'overwrite' | null> {
    const risks = overwriteRisks(store.getState(), setup, jettingOf(draft), startedFrom);
    if (risks.length === 0) return 'overwrite';
    const what = risks.includes('reference') ? 'reference' : 'setup';
    const reasons = risks.map((risk) => t(`overwrite.risks.${risk}`)).join(' ');
    const changes = describeChanges(jettingOf(setup), jettingOf(draft), locale);
    return ask({
      title: t(`overwrite.${what}.title`, { name: setup.name }),
      message: `${reasons}\n\n${dotted(...changes)}`,
      answers: [
        { label: t('common.saveAsNew'), value: 'new' },
        { label: t(`overwrite.${what}.confirm`), value: 'overwrite', isDestructive: true },
      ],
    });
  }

  async function askWhetherRunsMove(setup: Setup, move: Move | null): Promise<boolean | null> {
    if (!move || (move.runCount === 0 && !move.successor)) return false;
    const { runCount: count, successor } = move;
    const engine = selectEngine(store.getState(), setup.engineId)?.name;
    const sentences = [
      count > 0 && t('move.runs', { count, engine }),
      successor && t('move.successor', { name: successor.name, engine }),
    ];
    return ask({
      title: t('move.title'),
      message: sentences.filter(Boolean).join(' '),
      answers:
        count > 0
          ? [
              { label: t('move.withRuns', { count }), value: true },
              { label: t('move.alone'), value: false },
            ]
          : [{ label: t('move.confirm'), value: false }],
    });
  }

  async function save(draft: SetupDraft): Promise<boolean> {
    if (!original) {
      store.dispatch(saveSetup(draft));
      return true;
    }
    const how = await askHowToSave(original, draft);
    if (how !== 'overwrite') return how === 'new' && saveAsNew(draft);

    const takesRuns = await askWhetherRunsMove(original, moveOf(store.getState(), original, draft));
    if (takesRuns !== null) store.dispatch(overwriteSetup(original, draft, takesRuns));
    return takesRuns !== null;
  }

  return { save, saveAsNew };
}
