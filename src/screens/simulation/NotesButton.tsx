import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectRunsOfSetup } from '../../modules/logbook/runSelectors';

interface Props {
  setupId: string;
  style: StyleProp<ViewStyle>;
}

/** Opens a setup's notes, and shows their count. */
export function NotesButton({ setupId, style }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectRunsOfSetup(state, setupId).length);
  const label = count === 0 ? t('notes.title') : t('notes.count', { count });

  return (
    <Button
      kind="quiet"
      icon="notebook-outline"
      label={label}
      onPress={() => navigation.navigate('Notes', { setupId })}
      style={style}
    />
  );
}
