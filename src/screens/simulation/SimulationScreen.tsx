import type { ReactNode } from 'react';
import { Page } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Button, EmptyState } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import type { ScreenProps } from '../routes';
import { Destinations } from './Destinations';
import { Overview } from './Overview';
import { useCrowdedOutNotice } from './useCrowdedOutNotice';

export function SimulationScreen({ navigation }: ScreenProps<'Simulation'>): ReactNode {
  const { t } = useLocale();
  const isEmpty = useAppSelector((state) => state.logbook.currentEngineId === null);
  useCrowdedOutNotice();
  const newSetup = (): void => navigation.navigate('Setup');

  const footer = (
    <>
      <Button
        grow
        kind="primary"
        icon="swap-horizontal"
        label={t('adapt.title')}
        onPress={() => navigation.navigate('Adapt')}
      />
      <Button
        grow
        icon="flag-checkered"
        label={t('run.log')}
        onPress={() => navigation.navigate('Run')}
      />
    </>
  );

  return (
    <Screen
      title="Spillo"
      leading="logo"
      help="simulation"
      actions={<Destinations />}
      footer={!isEmpty && footer}
    >
      {isEmpty ? (
        <Page>
          <EmptyState
            icon="chart-bell-curve-cumulative"
            title={t('simulation.empty.title')}
            message={t('simulation.empty.message')}
          >
            <Button kind="primary" icon="plus" label={t('common.createSetup')} onPress={newSetup} />
            <Button
              icon="engine-outline"
              label={t('simulation.empty.recommendation')}
              onPress={() => navigation.navigate('Recommendations')}
            />
            <Button
              kind="quiet"
              label={t('simulation.empty.restore')}
              onPress={() => navigation.navigate('Backup')}
            />
          </EmptyState>
        </Page>
      ) : (
        <Overview />
      )}
    </Screen>
  );
}
