import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Gone } from '../../components/layout/Gone';
import { keyByPlace } from '../../components/layout/keyByPlace';
import { PAGE_PROPS } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button, EmptyState } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectRunsOfSetup } from '../../modules/logbook/runSelectors';
import { selectSetup } from '../../modules/logbook/selectors';
import type { ScreenProps } from '../routes';
import { NoteCard } from './NoteCard';

export function NotesScreen({ navigation, route }: ScreenProps<'Notes'>): ReactNode {
  const { setupId } = route.params;
  const { t } = useLocale();
  const setup = useAppSelector((state) => selectSetup(state, setupId));
  const runs = useAppSelector((state) => selectRunsOfSetup(state, setupId));
  if (!setup) return <Gone />;

  return (
    <Screen
      title={t('notes.title')}
      subtitle={setup.name}
      help="notes"
      footer={
        <Button
          grow
          kind="primary"
          icon="plus"
          label={t('notes.add')}
          onPress={() => navigation.navigate('Run', { setupId })}
        />
      }
    >
      <FlatList
        {...PAGE_PROPS}
        data={runs}
        keyExtractor={keyByPlace}
        renderItem={({ item, index }) => <NoteCard run={item} previous={runs[index + 1]} />}
        ListEmptyComponent={
          <EmptyState
            icon="notebook-outline"
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
          />
        }
      />
    </Screen>
  );
}
