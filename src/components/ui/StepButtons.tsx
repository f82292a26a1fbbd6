import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, RADIUS, TOUCH_SIZE } from '../../context/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { PlainButton } from './PlainButton';
import { useTap } from './useTap';

interface ButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** It has no ripple, which would compete with the graph for the frames after a tap. */
function StepButton({ icon, label, disabled, onPress, style }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PlainButton
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, style, disabled && styles.disabled]}
    >
      <Icon name={icon} size={26} tone="primary" />
    </PlainButton>
  );
}

interface Props {
  /** What is stepped: the buttons are named "Decrease …" and "Increase …". */
  label: string;
  /** A button without its handler is disabled. */
  onDecrease: (() => void) | undefined;
  onIncrease: (() => void) | undefined;
  /** They form the end of a field's box. */
  isInField?: boolean;
}

export function StepButtons({ label, onDecrease, onIncrease, isInField }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const decrease = useTap(() => onDecrease?.());
  const increase = useTap(() => onIncrease?.());
  const style = isInField ? styles.inField : styles.alone;
  return (
    <Row gap={isInField ? 'none' : 'sm'} align={isInField ? 'stretch' : 'center'}>
      <StepButton
        icon="minus"
        label={t('fields.decrease', { label })}
        disabled={!onDecrease}
        onPress={decrease}
        style={style}
      />
      <StepButton
        icon="plus"
        label={t('fields.increase', { label })}
        disabled={!onIncrease}
        onPress={increase}
        style={style}
      />
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    borderColor: palette.line,
  },
  alone: { borderWidth: 1, borderRadius: RADIUS.md, backgroundColor: palette.card },
  inField: { width: 58, borderLeftWidth: 1 },
  disabled: { opacity: 0.4 },
}));
