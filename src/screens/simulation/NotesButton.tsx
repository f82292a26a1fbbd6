import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectRunsOfSetup } from '../../modules/logbook/runSelectors';
import { dotted } from '../../utils/text';

interface Props {
  setupId: string;
  style: StyleProp<ViewStyle>;
}

/** Opens a setup's notes, and shows their count and the latest rating. */
export function NotesButton({ setupId, style }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectRunsOfSetup(state, setupId).length);
  const rating = useAppSelector(
    (state) => selectRunsOfSetup(state, setupId).find((run) => run.rating !== null)?.rating,
  );
  const label = count === 0 ? t('notes.title') : t('notes.count', { count });

  return (
    <Button
      kind="quiet"
      icon="notebook-outline"
      label={dotted(label, rating != null && `${rating}/5`)}
      aria-label={dotted(label, rating != null && t('note.rated', { rating }))}
      onPress={() => navigation.navigate('Notes', { setupId })}
      style={style}
    />
  );
}
