import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { EmptyState } from '../ui';
import { Screen } from './Screen';

/** For an address that names a record which has since been deleted. */
export function Gone(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title="Spillo" help="simulation">
      <EmptyState
        icon="file-question-outline"
        title={t('gone.title')}
        message={t('gone.message')}
      />
    </Screen>
  );
}
