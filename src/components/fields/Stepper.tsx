import type { ReactNode } from 'react';
import { StepButtons } from '../ui';
import { Select, type SelectProps } from './Select';

/** A `Select` with − and + that step through its options. */
export function Stepper<T extends string | number>(select: SelectProps<T>): ReactNode {
  const { label, options, value, onChange } = select;
  const index = options.findIndex((option) => option.value === value);

  function stepBy(by: number): (() => void) | undefined {
    const next = index < 0 ? undefined : options[index + by]?.value;
    return next === undefined ? undefined : () => onChange(next);
  }

  return (
    <Select {...select}>
      <StepButtons isInField label={label} onDecrease={stepBy(-1)} onIncrease={stepBy(1)} />
    </Select>
  );
}
