import { type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '../../context/theme';
import { ScrollerContext } from '../ui/scroller';
import { useScroller } from './useScroller';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: SPACE.md,
    padding: SPACE.md,
    paddingTop: SPACE.xs,
  },
  top: { position: 'absolute', top: 0 },
});

/** Makes a list scroll and sit as a `Page` does. */
export const PAGE_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
} as const;

/** A scrolling column, centred on a wide window. `Reveal` and `WhenReached` work inside it. */
export function Page({ children, ...props }: ScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const contentTop = useRef<View>(null);
  const [scroller, handlers] = useScroller(scrollView, contentTop);
  return (
    <ScrollerContext value={scroller}>
      <ScrollView {...PAGE_PROPS} {...props} {...handlers} ref={scrollView}>
        {children}
        <View ref={contentTop} collapsable={false} style={styles.top} />
      </ScrollView>
    </ScrollerContext>
  );
}
