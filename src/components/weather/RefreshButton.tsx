import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { useIsOnline } from '../../context/services';
import { TOUCH_SIZE } from '../../context/theme';
import { IconButton, Spinner } from '../ui';

export function RefreshButton({
  isBusy,
  onPress,
}: {
  isBusy: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  if (isBusy) return <Spinner aria-label={t('weather.fetching')} style={styles.busy} />;
  return (
    <IconButton
      icon={isOnline ? 'refresh' : 'wifi-off'}
      label={t(isOnline ? 'air.refresh' : 'weather.offline')}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ busy: { width: TOUCH_SIZE } });
