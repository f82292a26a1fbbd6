import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { makeStyles, RADIUS, SPACE, type Tone, TOUCH_SIZE, usePalette } from '../../context/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onPrimary', secondary: 'text', quiet: 'primary' } satisfies Record<
  string,
  Tone
>;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof TONES;
  /** Takes a share of the free room in a row. */
  grow?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'secondary',
  grow,
  isBusy,
  style,
  children,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], grow && styles.grow, style]}
      {...props}
    >
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator size={20} color={palette[tone]} />
        </View>
      )}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} centred>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    flexShrink: 1,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  quiet: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, paddingHorizontal: SPACE.sm },
}));
