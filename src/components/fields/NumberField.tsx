import type { ReactNode } from 'react';
import type { NumberText } from '../../modules/forms/numberField';
import { NumberInput, type NumberInputProps } from './NumberInput';
import { type FieldNames, useField } from './useField';

interface Props
  extends
    FieldNames,
    Pick<NumberInputProps, 'label' | 'hint' | 'spec' | 'isNarrow' | 'end' | 'placeholder'> {
  /** After the user, not the app, has changed it. */
  onEdited?: () => void;
}

/** A `NumberInput` for one field of the surrounding form. */
export function NumberField({ name, next, onEdited, ...props }: Props): ReactNode {
  const { onChange, ...field } = useField<NumberText>({ name, next });
  return (
    <NumberInput
      {...props}
      {...field}
      onChange={(value) => {
        onChange(value);
        onEdited?.();
      }}
    />
  );
}
