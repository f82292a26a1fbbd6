import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHandOver } from '../../components/hooks/useHandOver';
import { useUndoable } from '../../components/hooks/useUndoable';
import { MenuSheet } from '../../components/ui';
import { type Toast, useConfirm, useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppSelector, useAppStore } from '../../context/store';
import { setupFile } from '../../modules/backup/backupFile';
import { setupText } from '../../modules/backup/setupText';
import { switchEngine } from '../../modules/logbook/engineEdits';
import { copyName } from '../../modules/logbook/names';
import { selectRunsOfSetup } from '../../modules/logbook/runSelectors';
import { selectDraftOf, selectEngine, selectSetupNames } from '../../modules/logbook/selectors';
import { crowdedOut } from '../../modules/logbook/settle';
import type { Setup } from '../../modules/logbook/setup';
import {
  chooseReference,
  deleteSetup,
  saveSetup,
  successorOf,
} from '../../modules/logbook/setupEdits';
import { fitSetup } from '../../modules/pit/fitted';
import { whenSaved } from '../../modules/store/saving';

interface Props {
  setup: Setup;
  isReference: boolean;
  onClose: () => void;
}

export function SetupMenu({ setup, isReference, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const store = useAppStore();
  const { notify } = useFeedback();
  const confirm = useConfirm();
  const handOver = useHandOver();
  const doWithUndo = useUndoable();
  const engine = useAppSelector((state) => selectEngine(state, setup.engineId));

  async function notifyOnceSaved(toast: Toast): Promise<void> {
    if (await store.dispatch(whenSaved())) notify(toast);
  }

  function duplicate(): void {
    const state = store.getState();
    const name = copyName(setup.name, selectSetupNames(state), locale);
    store.dispatch(saveSetup({ ...selectDraftOf(state, setup), name }));
    // The copy is in plain sight. A line that it has hidden is not, so that notice must stay.
    if (crowdedOut(state.logbook, store.getState().logbook).length === 0)
      void notifyOnceSaved({ message: t('simulation.created', { name }) });
  }

  function confirmParts(): void {
    store.dispatch(fitSetup(setup));
    void notifyOnceSaved({
      message: t('simulation.fitted', { name: setup.name, engine: engine?.name }),
    });
  }

  function adapt(): void {
    store.dispatch(switchEngine(setup.engineId));
    navigation.navigate('Adapt');
  }

  async function confirmAndDelete(): Promise<void> {
    const state = store.getState();
    const count = selectRunsOfSetup(state, setup.id).length;
    const successor = successorOf(state.logbook, setup.id);
    const consequences = [
      count > 0 ? t('simulation.deletion.runs', { count }) : t('simulation.deletion.noRuns'),
      successor &&
        t(isReference ? 'simulation.deletion.successor' : 'simulation.deletion.enginesSuccessor', {
          name: successor.name,
          engine: selectEngine(state, successor.engineId)?.name,
        }),
    ];
    const isConfirmed = await confirm({
      title: t('simulation.deletion.title', { name: setup.name }),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      doWithUndo(deleteSetup(setup.id), t('simulation.deletion.done', { name: setup.name }));
  }

  return (
    <MenuSheet
      label={setup.name}
      onClose={onClose}
      items={[
        { title: t('fitted.confirm'), icon: 'wrench-outline', onPress: confirmParts },
        !isReference && {
          title: t('simulation.setAsReference'),
          icon: 'target',
          onPress: () => store.dispatch(chooseReference(setup.id)),
        },
        {
          title: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('Setup', { setupId: setup.id }),
        },
        engine?.referenceId === setup.id && {
          title: t('simulation.adapt'),
          icon: 'swap-horizontal',
          onPress: adapt,
        },
        { title: t('simulation.duplicate'), icon: 'content-copy', onPress: duplicate },
        {
          title: t('simulation.shareText'),
          icon: 'message-text-outline',
          onPress: () =>
            void handOver((files) => files.shareText(setupText(store.getState(), setup, locale))),
        },
        {
          title: t('simulation.shareFile'),
          icon: 'file-export-outline',
          onPress: () =>
            void handOver((files, now) => files.shareFile(setupFile(store.getState(), setup, now))),
        },
        {
          title: t('common.delete'),
          icon: 'trash-can-outline',
          onPress: () => void confirmAndDelete(),
        },
      ]}
    />
  );
}
