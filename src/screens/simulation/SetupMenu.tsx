import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHandOver } from '../../components/hooks/useHandOver';
import { MenuSheet } from '../../components/ui';
import { useConfirm, useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppStore } from '../../context/store';
import { setupFile } from '../../modules/backup/backupFile';
import { setupText } from '../../modules/backup/setupText';
import { recordsOf, type SetupRecords, successorAmong } from '../../modules/logbook/logbook';
import { referenceChosen, setupDeletionUndone } from '../../modules/logbook/logbookSlice';
import { copyName } from '../../modules/logbook/names';
import {
  selectDraftOf,
  selectNotesOf,
  selectSetupNames,
  selectSetups,
} from '../../modules/logbook/selectors';
import type { Setup } from '../../modules/logbook/setup';
import { deleteSetup, saveSetup } from '../../modules/logbook/thunks';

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
  const records = (): SetupRecords => recordsOf(store.getState().logbook, setup);

  function duplicate(): void {
    const state = store.getState();
    const name = copyName(setup.name, selectSetupNames(state), locale);
    store.dispatch(saveSetup({ ...selectDraftOf(state, setup), name }));
    notify({ message: t('simulation.created', { name }) });
  }

  async function confirmAndDelete(): Promise<void> {
    const state = store.getState();
    const count = selectNotesOf(state, setup.id).length;
    const successor =
      isReference && successorAmong(selectSetups(state).filter(({ id }) => id !== setup.id));
    const consequences = [
      count > 0 ? t('simulation.deletion.notes', { count }) : t('simulation.deletion.noNotes'),
      successor && t('simulation.deletion.successor', { name: successor.name }),
    ];
    const isConfirmed = await confirm({
      title: t('simulation.deletion.title', { name: setup.name }),
      message: consequences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;

    const deleted = store.dispatch(deleteSetup(setup));
    notify({
      message: t('simulation.deletion.done', { name: setup.name }),
      action: {
        label: t('common.undo'),
        onPress: () => store.dispatch(setupDeletionUndone(deleted)),
      },
    });
  }

  return (
    <MenuSheet
      label={setup.name}
      onClose={onClose}
      items={[
        !isReference && {
          title: t('simulation.setAsReference'),
          icon: 'flag-checkered',
          onPress: () => store.dispatch(referenceChosen(setup.id)),
        },
        {
          title: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('Setup', { setupId: setup.id }),
        },
        {
          title: t('simulation.adapt'),
          icon: 'swap-horizontal',
          onPress: () => navigation.navigate('Adapt', { baseId: setup.id }),
        },
        { title: t('simulation.duplicate'), icon: 'content-copy', onPress: duplicate },
        {
          title: t('simulation.shareText'),
          icon: 'message-text-outline',
          onPress: () => void handOver((files) => files.shareText(setupText(records(), locale))),
        },
        {
          title: t('simulation.shareFile'),
          icon: 'file-export-outline',
          onPress: () => void handOver((files, now) => files.shareFile(setupFile(records(), now))),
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
