import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN_WIDTH, SPACE } from '../../context/theme';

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
});

/** Makes a list scroll and sit as a `Page` does. */
export const PAGE_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
} as const;

/** A scrolling column, centred on a wide window. */
export function Page(props: ComponentProps<typeof ScrollView>): ReactNode {
  return <ScrollView {...PAGE_PROPS} {...props} />;
}
