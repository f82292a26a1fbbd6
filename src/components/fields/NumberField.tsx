import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { NumberText } from '../../modules/forms/numberField';
import { NumberInput, type NumberInputProps } from './NumberInput';
import { useShownError } from './useShownError';

interface Props extends Pick<NumberInputProps, 'label' | 'hint' | 'spec'> {
  name: string;
  /** After the user, not the app, has changed it. */
  onEdited?: () => void;
}

/** A `NumberInput` for one field of the surrounding form. */
export function NumberField({ name, onEdited, ...props }: Props): ReactNode {
  const { field, fieldState } = useController<Record<string, NumberText>>({ name });
  return (
    <NumberInput
      {...props}
      value={field.value}
      onChange={(value) => {
        field.onChange(value);
        onEdited?.();
      }}
      onBlur={field.onBlur}
      error={useShownError(fieldState)}
    />
  );
}
