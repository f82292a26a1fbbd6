import type { ReactNode } from 'react';
import { Input, type InputProps } from './Input';
import { type FieldNames, useField } from './useField';

/** An `Input` for one field of the surrounding form. */
export function TextField({ name, next, ...props }: InputProps & FieldNames): ReactNode {
  const { onChange, ...field } = useField<string>({ name, next });
  return <Input {...field} onChangeText={onChange} {...props} />;
}
