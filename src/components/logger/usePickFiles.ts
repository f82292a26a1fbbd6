import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import type { PickedFile } from '../../modules/device/files';

/** Opens the device's picker. Picking nothing calls nothing. */
export function usePickFiles(
  count: 'one' | 'many',
  onPicked: (picked: PickedFile[]) => void,
): () => void {
  const { t } = useLocale();
  const { files } = useServices();
  const { notify } = useFeedback();

  return () => {
    const picking =
      count === 'many' ? files.pickMany() : files.pick().then((file) => (file ? [file] : []));
    picking.then(
      (picked) => picked.length > 0 && onPicked(picked),
      () => notify({ message: t('logger.pickFailed') }),
    );
  };
}
