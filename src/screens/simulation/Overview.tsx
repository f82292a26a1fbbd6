import { type ReactNode, useRef } from 'react';
import { FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { keyByPlace } from '../../components/layout/keyByPlace';
import { PAGE_PROPS } from '../../components/layout/Page';
import { Panes } from '../../components/layout/Panes';
import { Column, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { useLayout } from '../../context/useLayout';
import { selectSetupIdsMatching } from '../../modules/logbook/setupSearch';
import { EngineCard } from './EngineCard';
import { GraphCard } from './GraphCard';
import { SetupCard } from './SetupCard';
import { SetupsHeader } from './SetupsHeader';
import { useSetupFilter } from './useSetupFilter';
import { useShowOnly } from './useShowOnly';

/** The engine, the graph and the setups. */
export function Overview(): ReactNode {
  const { t } = useLocale();
  const { isSplit, isTall } = useLayout();
  const [filter, setFilter] = useSetupFilter();
  const ids = useAppSelector(
    (state) => selectSetupIdsMatching(state, filter.query, filter.engineId),
    shallowEqual,
  );

  const list = useRef<FlatList<string>>(null);
  const isGraphPinned = isSplit || isTall;
  const showOnly = useShowOnly();
  const compare = useLatestCallback((id: string) => {
    showOnly([id]);
    if (!isGraphPinned) list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  const graph = <GraphCard {...filter} />;

  return (
    <Panes pinned={isGraphPinned && graph}>
      <FlatList
        {...PAGE_PROPS}
        ref={list}
        data={ids}
        keyExtractor={keyByPlace}
        renderItem={({ item }) => <SetupCard id={item} onCompare={compare} />}
        initialNumToRender={3}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={
          <Column>
            <EngineCard />
            {!isGraphPinned && graph}
            <SetupsHeader filter={filter} onFilter={setFilter} />
          </Column>
        }
        ListEmptyComponent={
          <Text tone="muted" centred>
            {t('common.noMatch')}
          </Text>
        }
      />
    </Panes>
  );
}
