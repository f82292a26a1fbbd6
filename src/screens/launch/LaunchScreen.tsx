import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../components/app/Logo';
import { Page } from '../../components/layout/Page';
import { Button, EmptyState } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { makeStyles } from '../../context/theme';
import type { NotOpen } from './useLaunch';

const ICONS = {
  openElsewhere: 'tab',
  readFailed: 'database-alert-outline',
  newerVersion: 'update',
} as const;

/** What shows until the log is open. */
export function LaunchScreen({
  status,
  onRetry,
}: {
  status: NotOpen;
  onRetry: () => void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      {status === 'opening' ? (
        <View role="progressbar" aria-label={t('launch.opening')} style={styles.splash}>
          <Logo size={96} />
        </View>
      ) : (
        <Page>
          <EmptyState
            icon={ICONS[status]}
            title={t(`launch.${status}.title`)}
            message={t(`launch.${status}.message`)}
          >
            {status === 'readFailed' && (
              <Button kind="primary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
            )}
          </EmptyState>
        </Page>
      )}
    </SafeAreaView>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
