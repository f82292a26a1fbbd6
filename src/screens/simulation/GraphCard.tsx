import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { FIRST_READ_PCT, RichnessGraph } from '../../components/graph/RichnessGraph';
import { Button, Card, FilterButton, Heading, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { SPACE, usePalette } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { GRAPH_VIEWS } from '../../modules/jetting/curve';
import { selectReference } from '../../modules/logbook/selectors';
import { jettingOf } from '../../modules/logbook/setup';
import { selectLinesMatching } from '../../modules/logbook/setupSearch';
import { changePreferences } from '../../modules/preferences/preferencesSlice';
import { lineStyleOf } from './lineStyleOf';
import type { SetupFilter } from './useSetupFilter';
import { useShowOnly } from './useShowOnly';

/** With more lines than this, one tap hides them all. */
const CROWDED_ABOVE = 2;

export const GraphCard = memo(function GraphCard({ query, engineId }: SetupFilter): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const showOnly = useShowOnly();
  const { isSplit, isTall } = useLayout();
  const reference = useAppSelector(selectReference);
  const setups = useAppSelector(
    (state) => selectLinesMatching(state, query, engineId),
    shallowEqual,
  );
  const view = useAppSelector((state) => state.preferences.graphView);
  const [throttlePct, setThrottlePct] = useState(FIRST_READ_PCT);

  const lines = useMemo(
    () =>
      setups.map((setup) => ({
        key: setup.id,
        label: setup.name,
        jetting: jettingOf(setup),
        ...lineStyleOf(setup, setup === reference, palette),
      })),
    [setups, reference, palette],
  );

  const stackedHeight = isTall ? 260 : 170;
  return (
    <Card fill={isSplit}>
      <Row spread style={styles.header}>
        <Heading>{t('simulation.graph')}</Heading>
        <FilterButton
          kind="quiet"
          label={t('graph.view')}
          options={GRAPH_VIEWS.map((value) => ({ value, label: t(`graph.views.${value}`) }))}
          value={view}
          onChange={(graphView) => dispatch(changePreferences({ graphView }))}
        />
      </Row>
      <RichnessGraph
        lines={lines}
        against={view === 'delta' && reference ? jettingOf(reference) : undefined}
        message={lines.length === 0 ? t('graph.allHidden') : undefined}
        minHeight={isSplit ? 112 : stackedHeight}
        throttlePct={throttlePct}
        onRead={setThrottlePct}
      />
      {lines.length > CROWDED_ABOVE && (
        <Button
          kind="quiet"
          icon="eye-off-outline"
          label={t('simulation.hideAll')}
          onPress={() => showOnly([])}
          style={styles.hideAll}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { marginVertical: -SPACE.sm },
  hideAll: { marginVertical: -SPACE.sm },
});
