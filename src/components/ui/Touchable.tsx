import type { ReactNode } from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { onKeys } from './onKeys';
import { useTap } from './useTap';

export interface TouchableProps
  extends Omit<ViewProps, 'hitSlop'>, Pick<PressableProps, 'hitSlop'> {
  onPress: () => void;
  disabled?: boolean;
  /** A double tap presses it once. */
  countsOnce?: boolean;
}

/** What every control has: a role, a guard against stray taps, and a fade when disabled. */
export function useControl(
  { role = 'button', countsOnce, onPress, style, ...props }: TouchableProps,
  look?: StyleProp<ViewStyle>,
): Omit<TouchableProps, 'countsOnce'> {
  const tap = useTap(onPress, countsOnce);
  return {
    role,
    onPress: tap,
    style: [look, style, props.disabled && styles.disabled],
    // A browser gives the space bar to buttons only.
    ...(role !== 'button' && !props.disabled && onKeys({ ' ': tap })),
    ...props,
  };
}

export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableRipple borderless {...useControl(props, styles.plain)}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Paper's hover colour would repaint every card that scrolls under a mouse.
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
});
