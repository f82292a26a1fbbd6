import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { saveRetried, unreadableAcknowledged } from '../../modules/store/storageSlice';
import { useAskBeforeUnload } from '../hooks/useAskBeforeUnload';
import { useBackUp } from '../hooks/useBackUp';
import { Button, Column, Notice } from '../ui';

/** Stays on every screen for as long as something is unsaved or could not be read. */
export function StorageBanner(): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const backUp = useBackUp();
  const { saveFailure, unreadableCount } = useAppSelector((state) => state.storage);
  useAskBeforeUnload(saveFailure !== null);
  if (!saveFailure && unreadableCount === 0) return null;

  return (
    <Column gap="sm" style={styles.banner}>
      {saveFailure && (
        <Notice kind="caution" message={t(`storage.${saveFailure}`)}>
          <Button grow label={t('common.retry')} onPress={() => dispatch(saveRetried())} />
          <Button grow label={t('backup.backUp')} onPress={() => void backUp()} />
        </Notice>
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
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
