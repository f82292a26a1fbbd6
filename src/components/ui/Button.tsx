import type { ReactNode } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, SPACE, TOUCH_SIZE } from '../../context/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps, useControl } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  kind?: 'primary' | 'secondary' | 'quiet';
  /** Takes a share of the free room in a row. */
  grow?: boolean;
  isBusy?: boolean;
}

const TONES = { primary: 'onPrimary', secondary: 'text', quiet: 'primary' } as const;

function BoxedButton({
  kind,
  isBusy,
  children,
  ...props
}: TouchableProps & Pick<Props, 'kind' | 'isBusy'>): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { onPress, style } = useControl(props);
  return (
    <PaperButton
      compact
      mode={kind === 'primary' ? 'contained' : 'outlined'}
      accessibilityLabel={props['aria-label']}
      accessibilityHint={isBusy ? t('common.busy') : props.accessibilityHint}
      aria-busy={isBusy}
      disabled={props.disabled}
      onPress={onPress}
      style={style}
      contentStyle={styles.content}
      // Paper cuts its own label off at one line. In the icon's place, ours can wrap.
      icon={() => <Row>{children}</Row>}
      labelStyle={styles.hidden}
    >
      {null}
    </PaperButton>
  );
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
  const tone = TONES[kind];
  // Paper's `Button` mounts too slowly for the cards of a long list, and cannot say "expanded".
  const isBare = kind === 'quiet' || props['aria-expanded'] !== undefined;
  const control = {
    'aria-label': label,
    countsOnce: true,
    style: [styles.button, styles[kind], isBare && styles.bare, grow && styles.grow, style],
    ...props,
  };
  const face = (
    <>
      {isBusy ? (
        <Spinner aria-hidden tone={tone} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centred>
        {label}
      </Text>
      {children}
    </>
  );

  return isBare ? (
    <Touchable aria-busy={isBusy} {...control}>
      {face}
    </Touchable>
  ) : (
    <BoxedButton kind={kind} isBusy={isBusy} {...control}>
      {face}
    </BoxedButton>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    justifyContent: 'center',
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    borderRadius: RADIUS.md,
  },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: palette.primary, borderColor: palette.primary, borderWidth: 1 },
  secondary: { backgroundColor: palette.card, borderColor: palette.line, borderWidth: 1 },
  quiet: {},
  bare: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  // Paper adds to the left padding.
  content: { flexDirection: 'column', minHeight: 50, padding: SPACE.xs, paddingRight: SPACE.md },
  hidden: { display: 'none' },
}));
