import type { ReactNode } from 'react';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  detail?: string;
  isChecked: boolean;
}

export function Chip({
  label,
  detail,
  isChecked,
  role = 'checkbox',
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const tone = isChecked ? 'primary' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      style={[styles.chip, isChecked && styles.checked, style]}
      {...props}
    >
      <Text variant={isChecked ? 'strong' : 'body'} tone={tone} centred>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" tone={tone} centred>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  chip: {
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.primary, backgroundColor: palette.primaryFill },
}));
