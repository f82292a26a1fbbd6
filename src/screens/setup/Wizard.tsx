import type { ReactNode } from 'react';
import { useGraphRoom } from '../../components/jetting/useGraphRoom';
import { Panes } from '../../components/layout/Panes';
import { Column } from '../../components/ui';
import { useLayout } from '../../context/useLayout';
import type { SetupStart } from '../../modules/forms/setupStart';
import { CarbPage } from './CarbPage';
import { EnginePage } from './EnginePage';
import { Preview } from './Preview';
import { RecommendationNotice } from './RecommendationNotice';
import { Steps } from './Steps';
import { SwipedPage } from './SwipedPage';
import { TrackPage } from './TrackPage';
import { usePages } from './usePages';
import { WeatherPage } from './WeatherPage';
import { WizardFrame } from './WizardFrame';
import { useWizard, WizardProvider } from './WizardProvider';

function PageContent({ pinsGraph }: { pinsGraph: boolean }): ReactNode {
  const { start, step, draft, weather, follow } = useWizard();
  const notice = <RecommendationNotice />;
  return (
    <>
      {step === 'engine' && <EnginePage opened={start.engine} onUseRecommendation={follow} />}
      {step === 'track' && <TrackPage />}
      {step === 'weather' ? (
        <WeatherPage weather={weather} notice={notice}>
          {!pinsGraph && draft.airDensity !== undefined && draft.carb && <Preview isFiguresOnly />}
        </WeatherPage>
      ) : (
        notice
      )}
      {step === 'carb' && <CarbPage>{!pinsGraph && <Preview />}</CarbPage>}
    </>
  );
}

export function Wizard({ start }: { start: SetupStart }): ReactNode {
  const { isSplit, isTall } = useLayout();
  const [hasGraphRoom, onLayout] = useGraphRoom();
  const pages = usePages();
  const { step } = pages;
  const pinsGraph = isSplit || isTall || (step === 'carb' && hasGraphRoom);

  return (
    <WizardProvider start={start} pages={pages}>
      <WizardFrame>
        {!isSplit && <Steps />}
        <Column fill onLayout={onLayout}>
          <Panes pinned={pinsGraph ? <Preview /> : step === 'carb' && <Preview isFiguresOnly />}>
            {isSplit && <Steps />}
            <SwipedPage key={step}>
              <PageContent pinsGraph={pinsGraph} />
            </SwipedPage>
          </Panes>
        </Column>
      </WizardFrame>
    </WizardProvider>
  );
}
