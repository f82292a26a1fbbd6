import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { selectIsRiskWorthSaying } from '../../modules/store/evictionRisk';
import { riskNoted } from '../../modules/store/lastBackupSlice';
import { saveRetried, unreadableAcknowledged } from '../../modules/store/storageSlice';
import { useAskBeforeUnload } from '../hooks/useAskBeforeUnload';
import { useBackUp } from '../hooks/useBackUp';
import { Button, Column, IconButton, Notice } from '../ui';
import { BannerLine } from './BannerLine';

/**
 * Stays on every screen for as long as something is unsaved or could not be read. That the browser
 * may clear the log is said on the home screen alone.
 */
export function StorageBanner(): ReactNode {
  const { t } = useLocale();
  const { now } = useServices();
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Simulation';
  const dispatch = useAppDispatch();
  const backUp = useBackUp();
  const { saveFailure, unreadableCount } = useAppSelector((state) => state.storage);
  const saysRisk = useAppSelector((state) => isHome && selectIsRiskWorthSaying(state, now));
  useAskBeforeUnload(saveFailure !== null);
  const hasFault = saveFailure !== null || unreadableCount > 0;
  if (!hasFault && !saysRisk) return null;

  return (
    <Column gap="sm" style={styles.banner}>
      {saveFailure && (
        <BannerLine isUrgent message={t(`storage.${saveFailure}`)}>
          <Button kind="quiet" label={t('common.retry')} onPress={() => dispatch(saveRetried())} />
          <IconButton
            icon="tray-arrow-down"
            tone="primary"
            label={t('backup.backUp')}
            onPress={() => void backUp()}
          />
        </BannerLine>
      )}
      {unreadableCount > 0 && (
        <Notice kind="caution" message={t('storage.unreadable', { count: unreadableCount })}>
          <Button
            grow
            label={t('storage.understood')}
            onPress={() => dispatch(unreadableAcknowledged())}
          />
        </Notice>
      )}
      {!hasFault && (
        <BannerLine message={t('storage.risk.title')}>
          <Button
            kind="quiet"
            label={t('storage.risk.action')}
            onPress={() => navigation.navigate('Backup')}
          />
          <IconButton
            icon="close"
            label={t('storage.risk.dismiss')}
            onPress={() => dispatch(riskNoted(now().toISOString()))}
          />
        </BannerLine>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
