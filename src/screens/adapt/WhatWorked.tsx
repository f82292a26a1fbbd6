import { Fragment, type ReactNode, useMemo } from 'react';
import { RunSummary } from '../../components/logbook/RunSummary';
import { Card, Divider } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectGoodRunsOf, whatWorked } from '../../modules/logbook/recall';
import type { Engine } from '../../modules/logbook/setup';

export function WhatWorked({
  engine,
  airDensity,
}: {
  engine: Engine;
  airDensity: number;
}): ReactNode {
  const { t } = useLocale();
  const goodRuns = useAppSelector((state) => selectGoodRunsOf(state, engine));
  const recalled = useMemo(() => whatWorked(goodRuns, airDensity), [goodRuns, airDensity]);
  if (recalled.length === 0) return null;

  return (
    <Card title={t('adapt.whatWorked')} role="group" aria-label={t('adapt.whatWorked')}>
      {recalled.map((note) => (
        <Fragment key={note.id}>
          <Divider />
          <RunSummary note={note} todaysDensity={airDensity} />
        </Fragment>
      ))}
    </Card>
  );
}
