import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { TouchableProps } from './Touchable';

/** A button that only dims while it is pressed. */
export function PlainButton({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
