import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { Button } from '../ui';

/** An editor's main action. */
export function SaveButton(props: { disabled: boolean; onPress: () => void }): ReactNode {
  const { t } = useLocale();
  return <Button grow kind="primary" icon="check" label={t('common.save')} {...props} />;
}
