import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button, EmptyState, Grid } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectEngines } from '../../modules/logbook/selectors';
import type { ScreenProps } from '../routes';
import { EngineTile } from './EngineTile';

export function EnginesScreen({ navigation }: ScreenProps<'Engines'>): ReactNode {
  const { t } = useLocale();
  const engines = useAppSelector(selectEngines);

  return (
    <Screen
      title={t('engines.title')}
      help="engines"
      footer={
        <Button
          grow
          kind="primary"
          icon="plus"
          label={t('engines.add')}
          onPress={() => navigation.navigate('Setup', { isNewEngine: true })}
        />
      }
    >
      <Page>
        {engines.length === 0 ? (
          <EmptyState
            icon="engine-outline"
            title={t('engines.empty.title')}
            message={t('engines.empty.message')}
          />
        ) : (
          <Grid minWidth={300}>
            {engines.map((engine) => (
              <EngineTile
                key={engine.id}
                engine={engine}
                onOpen={() => navigation.navigate('Engine', { engineId: engine.id })}
              />
            ))}
          </Grid>
        )}
      </Page>
    </Screen>
  );
}
