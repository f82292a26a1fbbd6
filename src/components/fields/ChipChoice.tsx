import type { ReactNode } from 'react';
import { Chip, type FilterOption, Row } from '../ui';

const GROW = { flexGrow: 1, minWidth: 92 };

interface Props<T> {
  /** For screen readers. */
  label: string;
  options: readonly FilterOption<T>[];
  value: NoInfer<T> | undefined;
  onChange: (value: T) => void;
}

/** One of a few, as chips that wrap. */
export function ChipChoice<T extends string | null>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} wrap align="stretch" gap="xs">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          detail={option.detail}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
          style={GROW}
        />
      ))}
    </Row>
  );
}
