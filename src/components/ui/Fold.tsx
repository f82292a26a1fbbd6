import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Reveal } from './Reveal';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  isOpen: boolean;
  onToggle: (isOpen: boolean) => void;
}

/** The button of a fold whose content its owner draws, such as the further rows of a table. */
export function FoldButton({ label, isOpen, onToggle }: ButtonProps): ReactNode {
  return (
    <Touchable aria-expanded={isOpen} onPress={() => onToggle(!isOpen)} style={styles.button}>
      <Text variant="strong" tone="primary" centred>
        {label}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} tone="primary" />
    </Touchable>
  );
}

interface Props extends PropsWithChildren {
  label: string;
}

/** Its children are mounted, under the button, only while it is open. */
export function Fold({ label, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <Reveal when={isOpen} gap="xs">
      <FoldButton label={label} isOpen={isOpen} onToggle={setOpen} />
      {isOpen && <Column>{children}</Column>}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
  },
});
