import { type ReactNode, useId } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isStrayTap } from './isStrayTap';
import { onKeys } from './onKeys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, shows a press, and fades when disabled. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => !isStrayTap(id, event) && onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      // A browser gives the space bar to buttons only.
      {...(role !== 'button' && !disabled && onKeys({ ' ': onPress }))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
