import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { Button } from '../ui';

export function AddNeedleButton({ kind }: { kind?: 'quiet' }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Button
      kind={kind}
      icon="plus"
      label={t('needle.add')}
      onPress={() => navigation.navigate('Needle')}
    />
  );
}
