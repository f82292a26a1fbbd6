import type { ReactNode } from 'react';
import { StepButtons } from '../ui';
import { Select, type SelectProps } from './Select';

interface Props<T> extends SelectProps<T> {
  /** Where either button goes while nothing is chosen. */
  start?: T;
}

/** A `Select` with − and + that step through its options. */
export function Stepper<T extends string | number>({ start, ...select }: Props<T>): ReactNode {
  const { label, options, value, onChange } = select;
  const index = options.findIndex((option) => option.value === value);

  function stepBy(by: number): (() => void) | undefined {
    const next = index < 0 ? start : options[index + by]?.value;
    return next === undefined ? undefined : () => onChange(next);
  }

  return (
    <Select {...select}>
      <StepButtons isInField label={label} onDecrease={stepBy(-1)} onIncrease={stepBy(1)} />
    </Select>
  );
}
