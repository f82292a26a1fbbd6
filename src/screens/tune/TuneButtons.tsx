import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui';
import { useLocale } from '../../context/locale';

interface Props {
  hasSetup: boolean;
  isFitted: boolean;
  canFit: boolean;
  canSave: boolean;
  onFit: () => void;
  onSave: (asNew: boolean) => void;
}

export function TuneButtons({
  hasSetup,
  isFitted,
  canFit,
  canSave,
  onFit,
  onSave,
}: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Button
        grow
        label={t(isFitted ? 'tune.fitted' : 'fitted.confirm')}
        disabled={isFitted || !canFit}
        onPress={onFit}
      />
      <Button
        grow
        kind={hasSetup ? 'secondary' : 'primary'}
        label={t('common.saveAsNew')}
        disabled={!canSave}
        onPress={() => onSave(true)}
      />
      {hasSetup && (
        <Button
          grow
          kind="primary"
          label={t('common.save')}
          disabled={!canSave}
          onPress={() => onSave(false)}
          style={styles.oneWord}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ oneWord: { flexShrink: 0 } });
