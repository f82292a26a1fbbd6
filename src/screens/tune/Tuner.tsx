import { type ReactNode, useMemo, useState } from 'react';
import { ComparisonCard } from '../../components/graph/ComparisonCard';
import { FIRST_READ_PCT } from '../../components/graph/RichnessGraph';
import { AddNeedleButton } from '../../components/jetting/AddNeedleButton';
import { CarbControls } from '../../components/jetting/CarbControls';
import { DeltaStrip } from '../../components/jetting/DeltaStrip';
import { EmptyBoxNotice } from '../../components/jetting/EmptyBoxNotice';
import { useEditedParts } from '../../components/jetting/useEditedParts';
import { useGraphRoom } from '../../components/jetting/useGraphRoom';
import { Page } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { SetupSelect } from '../../components/logbook/SetupSelect';
import { Column, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';
import { afterOwnEdit } from '../../modules/jetting/advisor/ownEdits';
import { canBeAssembled, type Carb, needleOf } from '../../modules/jetting/carb';
import { isSameCarb } from '../../modules/jetting/differences';
import { jettingOf, type Setup } from '../../modules/logbook/setup';
import { suggestionsFor, type Tuning, untriedSuggestion } from '../../modules/pit/tuning';
import { Advisor } from './Advisor';
import { NeedleCard } from './NeedleCard';
import { RunNotice } from './RunNotice';
import { TuneFrame } from './TuneFrame';
import { WhatChanged } from './WhatChanged';

const TABS = ['parts', 'advisor', 'changes'] as const;

export function Tuner({ tuning }: { tuning: Tuning }): ReactNode {
  const { engine, run, start, reference } = tuning;
  const { t } = useLocale();
  const { isSplit } = useLayout();
  const [hasGraphRoom, onLayout] = useGraphRoom();

  // `own` follows edits by hand, and not a suggestion that is being tried.
  const [{ carb, own }, setParts] = useState({ carb: start.carb, own: start.carb });
  const [tab, setTab] = useState<(typeof TABS)[number]>(run ? 'advisor' : 'parts');
  const [wish, setWish] = useState(tuning.firstWish);
  const [chosen, setChosen] = useState<Setup>();
  const [throttlePct, onRead] = useState(FIRST_READ_PCT);

  const edit = (next: Carb): void =>
    setParts((last) => ({ carb: next, own: afterOwnEdit(last.own, last.carb, next) }));
  const tryOut = (next: Carb): void => setParts((last) => ({ ...last, carb: next }));
  const reset = (): void => setParts({ carb: start.carb, own: start.carb });

  const suggestions = useMemo(
    () => (tab === 'advisor' ? suggestionsFor(tuning, own, wish) : null),
    [tab, tuning, own, wish],
  );
  const untried = untriedSuggestion(suggestions, carb);
  useEditedParts(engine.id, untried ?? carb, !isSameCarb(untried ?? carb, start.carb));

  const other = chosen ?? reference;
  const before = useMemo(
    () => ({ label: t(run ? 'graph.lines.run' : 'graph.lines.saved'), jetting: start }),
    [run, start, t],
  );
  const against = useMemo(() => {
    if (!other) return before;
    return {
      label: other.id === reference?.id ? t('common.reference') : other.name,
      jetting: jettingOf(other),
    };
  }, [other, reference, before, t]);
  const edited = useMemo(() => ({ ...start, carb }), [start, carb]);
  const drawn = canBeAssembled(carb) ? edited : null;
  const otherName = other?.name ?? before.label;

  const needleCard = (
    <NeedleCard
      needle={needleOf(carb)}
      atomiser={carb.atomiser}
      other={against.jetting.carb}
      otherName={otherName}
      throttlePct={throttlePct}
    />
  );
  const graph = (
    <>
      <ComparisonCard
        isPinned
        subject={drawn && { label: t('graph.lines.edited'), jetting: drawn }}
        before={other && before}
        reference={against}
        emptyMessage={t('carb.doesNotAssemble')}
        reading={{ throttlePct, onRead }}
      />
      {isSplit && needleCard}
    </>
  );

  return (
    <TuneFrame tuning={tuning} carb={carb} isAmbiguous={untried !== undefined} onReset={reset}>
      <Column fill onLayout={onLayout}>
        <Panes
          pinned={
            hasGraphRoom ? (
              graph
            ) : (
              <DeltaStrip jetting={drawn} against={against.jetting} name={otherName} />
            )
          }
        >
          <Page>
            <Segmented
              hideLabel
              label={t('tune.title')}
              segments={TABS.map((value) => ({ value, label: t(`tune.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
            <EmptyBoxNotice />
            {tab === 'parts' && (
              <>
                <CarbControls
                  carb={carb}
                  saved={start.carb}
                  onChange={edit}
                  underNeedle={!isSplit && needleCard}
                />
                <AddNeedleButton kind="quiet" />
              </>
            )}
            {tab === 'advisor' && (
              <Advisor
                suggestions={suggestions}
                firstWish={tuning.firstWish}
                wish={wish}
                onWish={setWish}
                tried={carb}
                onTry={tryOut}
              />
            )}
            {tab === 'changes' && (
              <WhatChanged jetting={edited} other={against.jetting} otherName={otherName}>
                {other && (
                  <SetupSelect label={t('tune.compareWith')} value={other} onChange={setChosen} />
                )}
              </WhatChanged>
            )}
            <RunNotice tuning={tuning} />
            {!hasGraphRoom && graph}
          </Page>
        </Panes>
      </Column>
    </TuneFrame>
  );
}
