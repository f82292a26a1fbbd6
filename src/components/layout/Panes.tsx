import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme';
import { useIsTyping } from '../../context/useIsTyping';
import { useLayout } from '../../context/useLayout';
import { Page, PAGE_PROPS } from './Page';

interface Props extends PropsWithChildren {
  pinned: ReactNode;
  /** It stands after the rest, as its outcome. */
  isPinnedLast?: boolean;
}

/**
 * Keeps `pinned` in view: beside the rest on a split window, and above it on any other, where it
 * gives way to the keyboard.
 */
export function Panes({ pinned, isPinnedLast, children }: Props): ReactNode {
  const { isSplit } = useLayout();
  const isTyping = useIsTyping();
  const besideContent = isPinnedLast ? styles.lastContent : styles.firstContent;

  const pane = pinned ? (
    <Page
      alwaysBounceVertical={false}
      style={isSplit ? styles.beside : [styles.above, isTyping && styles.hidden]}
      contentContainerStyle={[
        PAGE_PROPS.contentContainerStyle,
        isSplit ? besideContent : styles.aboveContent,
      ]}
    >
      {pinned}
    </Page>
  ) : null;

  return (
    <View style={[styles.fill, isSplit && styles.split]}>
      {!isPinnedLast && pane}
      <View style={styles.fill}>{children}</View>
      {isPinnedLast && pane}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  beside: { flexGrow: 1.35, flexBasis: 0 },
  firstContent: { maxWidth: '100%', paddingRight: 0 },
  lastContent: { maxWidth: '100%', paddingLeft: 0 },
  above: { flexGrow: 0, maxHeight: '58%' },
  aboveContent: { paddingBottom: SPACE.xs },
  hidden: { display: 'none' },
});
