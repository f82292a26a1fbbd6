import type { ReactNode } from 'react';
import { useGraphRoom } from '../../components/jetting/useGraphRoom';
import { Page } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { Column } from '../../components/ui';
import { useLayout } from '../../context/useLayout';
import type { Tuning } from '../../modules/pit/tuning';
import { NeedleCard } from './NeedleCard';
import { RunNotice } from './RunNotice';
import { TuneFrame } from './TuneFrame';
import { TuneGraph } from './TuneGraph';
import { TuneTabs } from './TuneTabs';
import { WorkbenchProvider } from './Workbench';

export function Tuner({ tuning }: { tuning: Tuning }): ReactNode {
  const { isSplit } = useLayout();
  const [hasGraphRoom, onLayout] = useGraphRoom();
  const graph = (
    <>
      <TuneGraph />
      {isSplit && <NeedleCard />}
    </>
  );

  return (
    <WorkbenchProvider tuning={tuning}>
      <TuneFrame>
        <Column fill onLayout={onLayout}>
          <Panes pinned={hasGraphRoom ? graph : <TuneGraph isFiguresOnly />}>
            <Page>
              <TuneTabs />
              <RunNotice tuning={tuning} />
              {!hasGraphRoom && graph}
            </Page>
          </Panes>
        </Column>
      </TuneFrame>
    </WorkbenchProvider>
  );
}
