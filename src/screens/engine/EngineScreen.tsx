import { type ReactNode, useState } from 'react';
import { Gone } from '../../components/layout/Gone';
import { Page } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { Button, EmptyState, IconButton } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { useNow } from '../../context/useNow';
import { switchEngine } from '../../modules/logbook/engineEdits';
import { selectEngine, selectReferenceOf } from '../../modules/logbook/selectors';
import { selectAirToJetFor } from '../../modules/pit/venue';
import { describeEngine } from '../../modules/wording/describeEngine';
import type { ScreenProps } from '../routes';
import { EngineEditor } from './EngineEditor';
import { JetByAir } from './JetByAir';
import { JetCard } from './JetCard';
import { Particulars } from './Particulars';
import { RunningTime } from './RunningTime';

export function EngineScreen({ navigation, route }: ScreenProps<'Engine'>): ReactNode {
  const { engineId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { isSplit } = useLayout();
  const dispatch = useAppDispatch();
  const now = useNow();
  const engine = useAppSelector((state) => selectEngine(state, engineId));
  const reference = useAppSelector((state) => selectReferenceOf(state, engineId));
  const densityNow = useAppSelector((state) => selectAirToJetFor(state, now)?.density);
  const [isEditing, setEditing] = useState(false);
  if (!engine) return <Gone />;

  function adapt(): void {
    dispatch(switchEngine(engineId));
    navigation.navigate('Adapt');
  }

  const advice = reference ? (
    <>
      <JetByAir reference={reference} densityNow={densityNow} />
      <JetCard engine={engine} reference={reference} densityNow={densityNow} />
    </>
  ) : (
    <EmptyState
      icon="target"
      title={t('engines.noReference.title')}
      message={t('engines.noReference.message')}
    />
  );

  return (
    <Screen
      title={engine.name}
      subtitle={describeEngine(engine, reference, locale)}
      help="engines"
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('engines.edit')}
          onPress={() => setEditing(true)}
        />
      }
      footer={
        <>
          <Button
            grow
            icon="notebook-outline"
            label={t('engines.itsRuns')}
            onPress={() => navigation.navigate('Logbook', { engineId })}
          />
          {reference ? (
            <Button
              grow
              kind="primary"
              icon="swap-horizontal"
              label={t('engines.adapt')}
              onPress={adapt}
            />
          ) : (
            <Button
              grow
              kind="primary"
              icon="plus"
              label={t('common.createSetup')}
              onPress={() => navigation.navigate('Setup', { engineId })}
            />
          )}
        </>
      }
    >
      <Panes pinned={isSplit && advice}>
        <Page>
          {!isSplit && advice}
          <RunningTime engine={engine} onSetLimits={() => setEditing(true)} />
          <Particulars engine={engine} hasReference={reference !== undefined} />
        </Page>
      </Panes>
      {isEditing && <EngineEditor engine={engine} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
