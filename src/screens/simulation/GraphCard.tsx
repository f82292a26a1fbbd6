import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRST_READ_PCT, RichnessGraph } from '../../components/graph/RichnessGraph';
import { Card, CheckRow, Heading, Row, Segmented } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { usePalette } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { GRAPH_VIEWS, type GraphView } from '../../modules/jetting/curve';
import { selectReference, selectVisibleSetups } from '../../modules/logbook/selectors';
import { lineStyleOf } from './lineStyleOf';

/** With more lines than this, the graph offers to show the reference alone. */
const CROWDED_ABOVE = 4;

export const GraphCard = memo(function GraphCard(): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  const { isSplit, isTall, isWide, isShort } = useLayout();
  const reference = useAppSelector(selectReference);
  const visible = useAppSelector(selectVisibleSetups);
  const [view, setView] = useState<GraphView>('index');
  const [throttlePct, setThrottlePct] = useState(FIRST_READ_PCT);
  const [isReferenceAlone, setReferenceAlone] = useState(false);

  const lines = useMemo(
    () =>
      (isReferenceAlone && reference ? [reference] : visible).map((setup) => ({
        key: setup.id,
        label: setup.name,
        jetting: setup,
        ...lineStyleOf(setup, setup === reference, palette),
      })),
    [visible, reference, isReferenceAlone, palette],
  );

  const stackedHeight = isTall ? 300 : 180;
  return (
    <Card fill={isSplit}>
      <Row gap="md">
        {isWide && !isShort && <Heading style={styles.half}>{t('graph.title')}</Heading>}
        <View style={styles.half}>
          <Segmented
            hideLabel
            label={t('graph.view')}
            segments={GRAPH_VIEWS.map((value) => ({ value, label: t(`graph.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      </Row>
      <RichnessGraph
        lines={lines}
        against={view === 'delta' ? reference : undefined}
        message={lines.length === 0 ? t('graph.allHidden') : undefined}
        minHeight={isSplit ? 112 : stackedHeight}
        throttlePct={throttlePct}
        onRead={setThrottlePct}
      />
      {(visible.length > CROWDED_ABOVE || isReferenceAlone) && (
        <CheckRow
          title={t('graph.referenceOnly')}
          isChecked={isReferenceAlone}
          onPress={() => setReferenceAlone(!isReferenceAlone)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ half: { flex: 1 } });
