import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme';
import { useLayout } from '../../context/useLayout';
import { PAGE_PROPS } from './Page';

interface Props extends PropsWithChildren {
  pinned: ReactNode;
  /** On a split window it stands on the right, as the outcome of what is on the left. */
  isPinnedLast?: boolean;
}

/** Keeps `pinned` in view: beside the rest on a split window, and above it on any other. */
export function Panes({ pinned, isPinnedLast, children }: Props): ReactNode {
  const { isSplit } = useLayout();
  return (
    <View style={[styles.fill, isSplit && { flexDirection: isPinnedLast ? 'row-reverse' : 'row' }]}>
      {pinned ? (
        <ScrollView
          style={isSplit ? styles.beside : styles.above}
          contentContainerStyle={[
            PAGE_PROPS.contentContainerStyle,
            isSplit ? styles.besideContent : styles.aboveContent,
          ]}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {pinned}
        </ScrollView>
      ) : null}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexGrow: 1.35, flexBasis: 0 },
  besideContent: { maxWidth: '100%', paddingRight: 0 },
  above: { flexGrow: 0, maxHeight: '58%' },
  aboveContent: { paddingBottom: SPACE.xs },
});
