import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { FieldFace } from './FieldFace';
import { FieldFrame, type FieldMessages } from './FieldFrame';
import type { Option } from './OptionPicker';
import { PickerCover } from './PickerCover';

export interface SelectProps<T> extends FieldMessages {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** Opens a richer list in place of the platform's picker. */
  onOpen?: () => void;
}

/** Its children stand at the end of the box. */
export function Select<T extends string | number>({
  error,
  hint,
  onOpen,
  children,
  ...picker
}: PropsWithChildren<SelectProps<T>>): ReactNode {
  const { label, options, value } = picker;
  const [isFocused, setFocused] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused}>
      <FieldFace label={label} valueText={valueText} onPress={onOpen}>
        <PickerCover
          {...picker}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </FieldFace>
      {children}
    </FieldFrame>
  );
}
