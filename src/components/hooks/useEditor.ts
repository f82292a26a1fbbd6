import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAskBeforeUnload } from './useAskBeforeUnload';

/** Resolves to whether it saved. */
type Save = () => boolean | Promise<boolean>;

/**
 * What every editing screen does: leaving with changes asks first, and the function returned
 * saves once, however often it is tapped, and then leaves.
 */
export function useEditor(isDirty: boolean, leave: () => void): (save: Save) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useLocale();
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function mayLeave(): Promise<boolean> {
    if (phase.current === 'saved') return true;
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
  }

  useAskBeforeUnload(isDirty);
  usePreventRemove(isDirty, ({ data }) => {
    void mayLeave().then((may) => may && navigation.dispatch(data.action));
  });

  async function finish(save: Save): Promise<void> {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    let isSaved = false;
    try {
      isSaved = await save();
    } finally {
      phase.current = isSaved ? 'saved' : 'editing';
    }
    if (isSaved) leave();
  }

  return (save) => void finish(save);
}
