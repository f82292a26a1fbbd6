import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button, EmptyState } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectRuns } from '../../modules/logbook/runSelectors';
import type { ScreenProps } from '../routes';
import { FilteredRuns } from './FilteredRuns';

export function LogbookScreen({ navigation, route }: ScreenProps<'Logbook'>): ReactNode {
  const { t } = useLocale();
  const isEmpty = useAppSelector((state) => selectRuns(state).length === 0);

  return (
    <Screen
      title={t('logbook.title')}
      help="logbook"
      footer={
        <>
          <Button
            grow
            icon="tray-arrow-down"
            label={t('logger.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            grow
            kind="primary"
            icon="flag-checkered"
            label={t('run.log')}
            onPress={() => navigation.navigate('Run')}
          />
        </>
      }
    >
      {isEmpty ? (
        <Page>
          <EmptyState
            icon="notebook-outline"
            title={t('logbook.empty.title')}
            message={t('logbook.empty.message')}
          />
        </Page>
      ) : (
        <FilteredRuns firstEngineId={route.params?.engineId ?? null} />
      )}
    </Screen>
  );
}
