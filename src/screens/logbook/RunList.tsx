import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';
import { keyByPlace } from '../../components/layout/keyByPlace';
import { Text } from '../../components/ui';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { selectFastestRuns } from '../../modules/history/runFilter';
import type { Run } from '../../modules/logbook/run';
import { selectEngines } from '../../modules/logbook/selectors';
import { dayOf } from '../../utils/time';
import { RunRow } from './RunRow';

function isSameOuting(run: Run, other: Run | undefined): boolean {
  return other?.trackId === run.trackId && dayOf(other.ranAt) === dayOf(run.ranAt);
}

interface Props {
  runs: readonly Run[];
  /** The engine that the runs are narrowed to. */
  engineId: string | null;
  header: ReactElement;
  emptyMessage: string | undefined;
}

/** Runs by day and track: a table where there is room for one. */
export function RunList({ runs, engineId, header, emptyMessage }: Props): ReactNode {
  const { isWide } = useLayout();
  const fastest = useAppSelector((state) => selectFastestRuns(state, engineId));
  const namesEngine = useAppSelector(
    (state) => engineId === null && selectEngines(state).length > 1,
  );

  const renderRun = ({ item, index }: ListRenderItemInfo<Run>): ReactElement => (
    <RunRow
      run={item}
      isInTable={isWide}
      isFirst={!isSameOuting(item, runs[index - 1])}
      isLast={!isSameOuting(item, runs[index + 1])}
      isFastest={fastest.has(item)}
      namesEngine={namesEngine}
    />
  );

  return (
    <FlatList
      data={runs}
      keyExtractor={keyByPlace}
      renderItem={renderRun}
      initialNumToRender={isWide ? 12 : 7}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text tone="muted" centred style={styles.empty}>
          {emptyMessage}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: SPACE.md, paddingTop: SPACE.xs },
  empty: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.lg },
});
