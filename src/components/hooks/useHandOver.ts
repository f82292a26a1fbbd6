import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import type { Files, Outcome } from '../../modules/device/files';

type HandOver = (send: (files: Files, now: Date) => Promise<Outcome>) => Promise<boolean>;

/** Sends something out of the app, tells the user how it went, and resolves to whether it left. */
export function useHandOver(): HandOver {
  const { files, now } = useServices();
  const { notify } = useFeedback();
  const { t } = useLocale();

  return async (send) => {
    try {
      const outcome = await send(files, now());
      if (outcome === 'saved' || outcome === 'copied') notify({ message: t(`files.${outcome}`) });
      return outcome !== 'cancelled';
    } catch {
      notify({ message: t('files.failed') });
      return false;
    }
  };
}
