import { useConfirm } from '../../context/feedback';
import { useLocale } from '../../context/locale';

/** Asks before unsaved input is dropped. Resolves to whether it may be. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const { t } = useLocale();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
