import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { makeStyles } from '../../context/theme';
import { IconButton } from '../ui';
import { Select, type SelectProps } from './Select';

const STEPS = [
  { by: -1, icon: 'minus', name: 'fields.decrease' },
  { by: 1, icon: 'plus', name: 'fields.increase' },
] as const;

interface Props<T> extends SelectProps<T> {
  /** Where either button goes while nothing is chosen. */
  start?: T;
}

/** A `Select` with − and + that step through its options. */
export function Stepper<T extends string | number>({ start, ...select }: Props<T>): ReactNode {
  const { label, options, value, onChange } = select;
  const styles = useStyles();
  const { t } = useLocale();
  const index = options.findIndex((option) => option.value === value);

  return (
    <Select {...select}>
      {STEPS.map(({ by, icon, name }) => {
        const next = index < 0 ? start : options[index + by]?.value;
        return (
          <IconButton
            key={icon}
            icon={icon}
            size={26}
            tone="primary"
            label={t(name, { label })}
            disabled={next === undefined}
            onPress={() => next !== undefined && onChange(next)}
            style={styles.step}
          />
        );
      })}
    </Select>
  );
}

const useStyles = makeStyles((palette) => ({
  step: { width: 58, borderRadius: 0, borderLeftWidth: 1, borderColor: palette.line },
}));
