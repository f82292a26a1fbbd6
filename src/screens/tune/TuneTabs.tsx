import type { ReactNode } from 'react';
import { AddNeedleButton } from '../../components/jetting/AddNeedleButton';
import { CarbControls } from '../../components/jetting/CarbControls';
import { EmptyBoxNotice } from '../../components/jetting/EmptyBoxNotice';
import { SetupSelect } from '../../components/logbook/SetupSelect';
import { Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useLayout } from '../../context/useLayout';
import { Advisor } from './Advisor';
import { NeedleCard } from './NeedleCard';
import { WhatChanged } from './WhatChanged';
import { TABS, useWorkbench } from './Workbench';

function Parts(): ReactNode {
  const { isSplit } = useLayout();
  const { tuning, carb, edit } = useWorkbench();
  return (
    <>
      <CarbControls
        carb={carb}
        saved={tuning.start.carb}
        onChange={edit}
        underNeedle={!isSplit && <NeedleCard />}
      />
      <AddNeedleButton kind="quiet" />
    </>
  );
}

function Changes(): ReactNode {
  const { t } = useLocale();
  const { tuning, carb, comparison } = useWorkbench();
  const { other, otherName, against, compareWith } = comparison;
  return (
    <WhatChanged jetting={{ ...tuning.start, carb }} other={against.jetting} otherName={otherName}>
      {other && <SetupSelect label={t('tune.compareWith')} value={other} onChange={compareWith} />}
    </WhatChanged>
  );
}

const CONTENTS = { parts: Parts, advisor: Advisor, changes: Changes };

export function TuneTabs(): ReactNode {
  const { t } = useLocale();
  const { tab, setTab } = useWorkbench();
  const Content = CONTENTS[tab];
  return (
    <>
      <Segmented
        hideLabel
        label={t('tune.title')}
        segments={TABS.map((value) => ({ value, label: t(`tune.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <EmptyBoxNotice />
      <Content />
    </>
  );
}
