import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { makeStyles } from '../../context/theme';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { Row } from './Flex';
import { IconButton } from './IconButton';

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
  // The handlers change with every step, and the buttons need not render again for that.
  const decrease = useLatestCallback(() => onDecrease?.());
  const increase = useLatestCallback(() => onIncrease?.());
  const style = isInField ? styles.inField : styles.alone;

  return (
    <Row gap={isInField ? 'none' : 'sm'} align={isInField ? 'stretch' : 'center'}>
      <IconButton
        icon="minus"
        tone="primary"
        label={t('fields.decrease', { label })}
        disabled={!onDecrease}
        onPress={decrease}
        style={style}
      />
      <IconButton
        icon="plus"
        tone="primary"
        label={t('fields.increase', { label })}
        disabled={!onIncrease}
        onPress={increase}
        style={style}
      />
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({
  alone: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  inField: { width: 58, borderRadius: 0, borderLeftWidth: 1, borderColor: palette.line },
}));
