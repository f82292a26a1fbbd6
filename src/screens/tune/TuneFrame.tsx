import { StackActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useEditor } from '../../components/hooks/useEditor';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { Screen } from '../../components/layout/Screen';
import { useSaveSetup } from '../../components/logbook/useSaveSetup';
import { IconButton } from '../../components/ui';
import { useConfirm, useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppSelector, useAppStore } from '../../context/store';
import { useNow } from '../../context/useNow';
import { canBeAssembled } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import { confirmFitted, selectCertainFitting } from '../../modules/pit/fitted';
import { tunedDraft } from '../../modules/pit/tuning';
import { whenSaved } from '../../modules/store/saving';
import { describeCarb } from '../../modules/wording/describeJetting';
import { runTitle } from '../../modules/wording/describeRun';
import { dotted } from '../../utils/text';
import { RunAirSheet } from '../../components/logbook/RunAirSheet';
import { TuneButtons } from './TuneButtons';
import { useWorkbench } from './Workbench';

/** Tune's header and footer: what can be done with the parts on the graph. */
export function TuneFrame({ children }: PropsWithChildren): ReactNode {
  const { tuning, carb, isDirty, isAmbiguous, reset } = useWorkbench();
  const { engine, setup, run, start } = tuning;
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { notify } = useFeedback();
  const now = useNow();
  const saver = useSaveSetup(setup, start);
  const [asksForAir, setAsksForAir] = useState(false);

  const isFitted = useAppSelector((state) => {
    const fitting = selectCertainFitting(state, engine.id, now);
    return fitting !== null && isSameCarb(fitting.carb, carb);
  });
  const isWhole = canBeAssembled(carb);
  const finish = useEditor(isDirty && !isFitted, () =>
    navigation.dispatch(StackActions.popToTop()),
  );

  const save = useLatestCallback((asNew: boolean) =>
    finish(async () => {
      const draft = tunedDraft(store.getState(), tuning, carb);
      if (draft) return asNew ? saver.saveAsNew(draft) : saver.save(draft);
      setAsksForAir(
        await confirm({
          title: t('tune.needsAir.title'),
          message: t('tune.needsAir.message'),
          confirmLabel: t('tune.needsAir.confirm'),
        }),
      );
      return false;
    }),
  );

  const fit = useLatestCallback(async () => {
    store.dispatch(confirmFitted(engine.id, carb));
    if (!(await store.dispatch(whenSaved()))) return;
    notify({
      message: t('tune.fittedIn', {
        engine: engine.name,
        carb: describeCarb(carb, start.carb, locale),
      }),
    });
  });

  return (
    <Screen
      title={t('tune.title')}
      subtitle={run ? dotted(runTitle(run.session, locale), engine.name) : setup?.name}
      help="tune"
      actions={
        <IconButton icon="restore" label={t('tune.reset')} disabled={!isDirty} onPress={reset} />
      }
      footer={
        <TuneButtons
          hasSetup={setup !== undefined}
          isFitted={isFitted && !isAmbiguous}
          canFit={isWhole && !isAmbiguous}
          canSave={isWhole && isDirty}
          onFit={fit}
          onSave={save}
        />
      }
    >
      {children}
      {run && asksForAir && <RunAirSheet run={run} onClose={() => setAsksForAir(false)} />}
    </Screen>
  );
}
