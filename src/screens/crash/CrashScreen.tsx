import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackUp } from '../../components/hooks/useBackUp';
import { Page } from '../../components/layout/Page';
import { Button, EmptyState } from '../../components/ui';
import { useLocale } from '../../context/locale';

/** Stands in for a screen that failed to render. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const backUp = useBackUp();
  const goHome = (): void =>
    navigation.canGoBack() ? navigation.dispatch(StackActions.popToTop()) : resetErrorBoundary();

  return (
    <SafeAreaView role="main" style={StyleSheet.absoluteFill}>
      <Page>
        <EmptyState icon="wrench-outline" title={t('crash.title')} message={t('crash.message')}>
          <Button kind="primary" label={t('crash.goHome')} onPress={goHome} />
          <Button icon="tray-arrow-down" label={t('backup.backUp')} onPress={() => void backUp()} />
        </EmptyState>
      </Page>
    </SafeAreaView>
  );
}
