import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { keyByPlace } from '../layout/keyByPlace';
import { Caption, Divider, Text } from '../ui';
import { SearchField } from './SearchField';

interface Props<T> {
  hint?: string;
  header?: ReactElement | false;
  query: string;
  onQuery: (query: string) => void;
  items: readonly T[];
  renderItem: (item: T) => ReactElement;
}

/**
 * A sheet's long list, with a search field above it. Keep the query in a component inside the
 * sheet: props cross a portal one commit late, which makes typing stutter.
 */
export function SearchList<T>({
  hint,
  header,
  query,
  onQuery,
  items,
  renderItem,
}: Props<T>): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('common.search')} query={query} onQuery={onQuery} />
        {hint !== undefined && <Caption>{hint}</Caption>}
      </View>
      <BottomSheetFlatList
        data={items}
        keyExtractor={keyByPlace}
        renderItem={({ item }: ListRenderItemInfo<T>) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          <Text tone="muted" centred>
            {t('common.noMatch')}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={5}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
