import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Input, type InputProps } from './Input';
import { useShownError } from './useShownError';

/** An `Input` for one field of the surrounding form. */
export function TextField({ name, ...props }: InputProps & { name: string }): ReactNode {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <Input
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={useShownError(fieldState)}
      {...props}
    />
  );
}
