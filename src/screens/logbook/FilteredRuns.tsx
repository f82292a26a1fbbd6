import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Page } from '../../components/layout/Page';
import { Column, Row, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { RUN_KINDS, type RunFilter, selectRunsMatching } from '../../modules/history/runFilter';
import type { Run } from '../../modules/logbook/run';
import { Filters } from './Filters';
import { MixtureChart } from './MixtureChart';
import { RunList } from './RunList';

/** From this width, the table leaves room for the chart beside it. */
const SIDE_BY_SIDE_WIDTH = 1080;

const NO_RUNS: readonly Run[] = [];

export function FilteredRuns({ firstEngineId }: { firstEngineId: string | null }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { width, fontScale } = useWindowDimensions();
  const [filter, setFilter] = useState<RunFilter>({
    query: '',
    engineId: firstEngineId,
    trackId: null,
    surface: null,
    kind: 'all',
  });
  const [wantsChart, setWantsChart] = useState(false);
  const applied = useDeferredValue(filter);
  const runs = useAppSelector((state) => selectRunsMatching(state, applied, locale));

  const isChartBeside = width / fontScale >= SIDE_BY_SIDE_WIDTH;
  const isChartAlone = wantsChart && !isChartBeside;
  const views = isChartBeside ? RUN_KINDS : [...RUN_KINDS, 'chart' as const];
  const chart = <MixtureChart runs={runs} surface={applied.surface ?? 'dry'} />;

  function show(view: (typeof views)[number]): void {
    setWantsChart(view === 'chart');
    setFilter({ ...filter, kind: view === 'chart' ? 'all' : view });
  }

  return (
    <Row fill gap="none" align="stretch">
      <RunList
        runs={isChartAlone ? NO_RUNS : runs}
        engineId={applied.engineId}
        emptyMessage={isChartAlone ? undefined : t(`logbook.none.${applied.kind}`)}
        header={
          <Column gap="sm" style={styles.controls}>
            <Filters filter={filter} onFilter={setFilter} />
            <Segmented
              hideLabel
              label={t('logbook.show')}
              segments={views.map((value) => ({ value, label: t(`logbook.views.${value}`) }))}
              value={isChartAlone ? 'chart' : filter.kind}
              onChange={show}
            />
            {isChartAlone && chart}
          </Column>
        }
      />
      {isChartBeside && (
        <View style={styles.beside}>
          <Page>{chart}</Page>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { marginBottom: SPACE.sm },
  beside: { width: '36%', marginLeft: -SPACE.md },
});
