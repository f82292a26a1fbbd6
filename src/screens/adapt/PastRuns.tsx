import { Fragment, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { RunSummary } from '../../components/logbook/RunSummary';
import { Card, Divider, Text, WhenReached } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import type { Run } from '../../modules/logbook/run';
import { selectLastTimeHere, selectLastWetRun, selectWhatWorked } from '../../modules/pit/recall';

interface RunsProps {
  title: string;
  intro?: string;
  runs: { run: Run | undefined; label?: string }[];
  airDensity: number | undefined;
}

function Runs({ title, intro, runs, airDensity }: RunsProps): ReactNode {
  if (intro === undefined && !runs.some(({ run }) => run)) return null;
  return (
    <WhenReached>
      <Card title={title} role="group" aria-label={title}>
        {intro !== undefined && <Text>{intro}</Text>}
        {runs.map(
          ({ run, label }) =>
            run && (
              <Fragment key={run.id}>
                <Divider />
                {label !== undefined && <Text variant="label">{label}</Text>}
                <RunSummary run={run} todaysDensity={airDensity} />
              </Fragment>
            ),
        )}
      </Card>
    </WhenReached>
  );
}

interface Props {
  engineId: string;
  airDensity: number | undefined;
}

export function InTheWet({ engineId, airDensity }: Props): ReactNode {
  const { t } = useLocale();
  const run = useAppSelector((state) => selectLastWetRun(state, engineId));
  return (
    <Runs
      title={t('adapt.wet.title')}
      intro={t('adapt.wet.message')}
      runs={[{ run, label: t('adapt.wet.last') }]}
      airDensity={airDensity}
    />
  );
}

/** This engine's last and fastest run at the track, and its good runs in similar air. */
export function PastRuns({
  engineId,
  trackId,
  airDensity,
}: Props & { trackId?: string }): ReactNode {
  const { t } = useLocale();
  const here = useAppSelector((state) =>
    trackId === undefined ? undefined : selectLastTimeHere(state, engineId, trackId),
  );
  const good = useAppSelector(
    (state) => (airDensity === undefined ? [] : selectWhatWorked(state, engineId, airDensity)),
    shallowEqual,
  );
  const { last, fastest } = here ?? {};

  return (
    <>
      <Runs
        title={t('adapt.here.title')}
        runs={
          last === fastest
            ? [{ run: last, label: t('adapt.here.lastAndFastest') }]
            : [
                { run: last, label: t('adapt.here.last') },
                { run: fastest, label: t('adapt.here.fastest') },
              ]
        }
        airDensity={airDensity}
      />
      <Runs
        title={t('adapt.whatWorked')}
        runs={good.map((run) => ({ run }))}
        airDensity={airDensity}
      />
    </>
  );
}
