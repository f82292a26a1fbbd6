import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAskBeforeUnload } from './useAskBeforeUnload';
import { useDiscardQuestion } from './useDiscardQuestion';

/** Resolves to whether it saved. */
type Save = () => boolean | Promise<boolean>;

/**
 * What every editing screen does: leaving with changes asks first, and the function returned
 * saves once, however often it is tapped, and then leaves.
 */
export function useEditor(isDirty: boolean, leave: () => void): (save: Save) => void {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion();
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function mayLeave(): Promise<boolean> {
    return phase.current === 'saved' || mayDiscard();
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
