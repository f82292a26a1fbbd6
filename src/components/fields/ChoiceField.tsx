import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceRow, type ChoiceRowProps } from '../ui';

interface Props extends Omit<ChoiceRowProps<string>, 'value' | 'onChange'> {
  name: string;
}

/** A `ChoiceRow` for one field of the surrounding form. */
export function ChoiceField({ name, ...props }: Props): ReactNode {
  const { field } = useController<Record<string, string | null>>({ name });
  return <ChoiceRow {...props} value={field.value} onChange={field.onChange} />;
}
