import { mapValues } from 'es-toolkit';
import type { ReactNode, Ref } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../context/theme';

export interface ColumnProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  align?: FlexStyle['alignItems'];
  /** Pushes its children apart. */
  spread?: boolean;
  wrap?: boolean;
  /** Gives way inside a row that is too narrow for it. */
  shrink?: boolean;
}

export function Column({ gap = 'md', fill, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  fill,
  align,
  spread,
  wrap,
  shrink,
  style,
  ...props
}: RowProps): ReactNode {
  const layout = [
    styles.row,
    gaps[gap],
    fill && styles.fill,
    spread && styles.spread,
    wrap && styles.wrap,
    shrink && styles.shrink,
  ];
  return <View {...props} style={[layout, align && { alignItems: align }, style]} />;
}

const gaps = StyleSheet.create(mapValues({ none: 0, ...SPACE }, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  shrink: { flexShrink: 1 },
});
