import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SearchField } from '../../components/fields/SearchField';
import { PAGE_PROPS } from '../../components/layout/Page';
import { Column, Text } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectSetups, selectSetupsMatching } from '../../modules/logbook/selectors';
import { SetupCard } from './SetupCard';

/** With more setups than this, the list has a search field. */
const SEARCHABLE_ABOVE = 6;

function renderCard({ item: id }: ListRenderItemInfo<string>): ReactElement {
  return <SetupCard id={id} />;
}

export function SetupList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const ids = useAppSelector(
    (state) => selectSetupsMatching(state, query).map((setup) => setup.id),
    shallowEqual,
  );
  const isLong = useAppSelector((state) => selectSetups(state).length > SEARCHABLE_ABOVE);
  const hasSearch = isLong || query !== '';

  return (
    <FlatList
      {...PAGE_PROPS}
      data={ids}
      keyExtractor={String}
      renderItem={renderCard}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={
        header || hasSearch ? (
          <Column>
            {header}
            {hasSearch && (
              <SearchField label={t('simulation.search')} query={query} onQuery={setQuery} />
            )}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <Text tone="muted" centred>
          {t('common.noMatch')}
        </Text>
      }
    />
  );
}
