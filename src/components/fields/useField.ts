import { type RefCallBack, useController, useFormContext } from 'react-hook-form';
import { useShownError } from './useShownError';

export interface FieldNames {
  name: string;
  /** The field that "Next" on the keyboard leads to. */
  next?: string;
}

interface Field<Value> {
  ref: RefCallBack;
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  onNext: (() => void) | undefined;
}

/** The props that tie an input to one field of the surrounding form. */
export function useField<Value>({ name, next }: FieldNames): Field<Value> {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  return {
    ref: field.ref,
    value: field.value as Value,
    error: useShownError(fieldState),
    onChange: field.onChange,
    onBlur: field.onBlur,
    onNext: next === undefined ? undefined : () => setFocus(next),
  };
}
