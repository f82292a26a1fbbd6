import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { RADIUS, type Tone, TOUCH_SIZE } from '../../context/theme';
import { Icon, type IconName } from './Icon';
import { type TouchableProps, useControl } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  size?: number;
}

export function IconButton({ icon, label, tone, size = 24, ...props }: Props): ReactNode {
  return (
    <PaperIconButton
      aria-label={label}
      icon={() => <Icon name={icon} size={size} tone={tone} />}
      // Paper's slop would let + take taps on the edge of −.
      hitSlop={0}
      contentStyle={styles.content}
      {...useControl(props, styles.button)}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: 0,
    borderRadius: RADIUS.md,
    // Or the focus ring is cut off.
    overflow: 'visible',
  },
  content: { borderRadius: RADIUS.md },
});
