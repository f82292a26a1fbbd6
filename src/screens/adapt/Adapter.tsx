import type { ReactNode } from 'react';
import { EngineSelect } from '../../components/engine/EngineSelect';
import { EmptyBoxNotice } from '../../components/jetting/EmptyBoxNotice';
import { Page } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui';
import { AirNowCard } from '../../components/weather/AirNowCard';
import { useTargetAir } from '../../components/weather/useTargetAir';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';
import type { Engine } from '../../modules/logbook/engine';
import type { Setup } from '../../modules/logbook/setup';
import { dotted } from '../../utils/text';
import { Actions } from './Actions';
import { AdviceProvider } from './Advice';
import { AnswerCards } from './AnswerCards';
import { LeanRunsWithoutAir } from './LeanRunsWithoutAir';
import { PastRuns } from './PastRuns';
import { Supplies } from './Supplies';

interface Props {
  engine: Engine;
  reference: Setup;
  forecastHour?: string;
}

export function Adapter({ engine, reference, forecastHour }: Props): ReactNode {
  const { t } = useLocale();
  const { isSplit } = useLayout();
  const target = useTargetAir(forecastHour);
  const { air, track, surface } = target;

  const outcome = (
    <>
      <EmptyBoxNotice />
      <LeanRunsWithoutAir engineId={engine.id} />
      {air && <AnswerCards isWet={surface === 'wet'} />}
      {isSplit && !air && (
        <EmptyState
          icon="swap-horizontal"
          title={t('adapt.empty.title')}
          message={t('adapt.empty.message')}
        />
      )}
    </>
  );

  return (
    <AdviceProvider engineId={engine.id} airDensity={air?.density}>
      <Screen
        title={t('adapt.title')}
        subtitle={dotted(engine.name, reference.name !== engine.name && reference.name)}
        help="adapt"
        footer={air && <Actions reference={reference} air={air} track={track} />}
      >
        <Panes pinned={isSplit && outcome} isPinnedLast>
          <Page>
            <EngineSelect />
            <AirNowCard target={target} />
            {!isSplit && outcome}
            <Supplies engineId={engine.id} />
            <PastRuns engineId={engine.id} trackId={track?.id} airDensity={air?.density} />
          </Page>
        </Panes>
      </Screen>
    </AdviceProvider>
  );
}
