import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import type { HeaderProps } from '../layout/Header';
import { Page } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Button, EmptyState } from '../ui';

/** Stands in for a screen that works from the reference, while the log is empty. */
export function NeedsReference(header: HeaderProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen {...header}>
      <Page>
        <EmptyState
          icon="flag-checkered"
          title={t('needsReference.title')}
          message={t('needsReference.message')}
        >
          <Button
            kind="primary"
            icon="plus"
            label={t('common.createSetup')}
            onPress={() => navigation.navigate('Setup')}
          />
        </EmptyState>
      </Page>
    </Screen>
  );
}
