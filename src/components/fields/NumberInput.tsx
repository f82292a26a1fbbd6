import type { ReactNode } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';
import { useLocale } from '../../context/locale';
import { numberError, type NumberSpec, type NumberText } from '../../modules/forms/numberField';
import { rangeOf } from '../../utils/schema';
import { Input, type InputProps } from './Input';

export interface NumberInputProps extends Pick<
  InputProps,
  'label' | 'hint' | 'error' | 'isNarrow' | 'end' | 'placeholder' | 'ref' | 'onBlur' | 'onNext'
> {
  spec: NumberSpec;
  value: NumberText;
  onChange: (value: NumberText) => void;
}

/** The decimal pad has no colon anywhere, and no minus on an iPhone, in the app or in Safari. */
function keyboardFor({ schema, readNotation }: NumberSpec): KeyboardTypeOptions {
  if (!readNotation && rangeOf(schema).min >= 0) return 'decimal-pad';
  if (Platform.OS === 'ios') return 'numbers-and-punctuation';
  return Platform.OS === 'android' && !readNotation ? 'numeric' : 'default';
}

export function NumberInput({
  spec,
  value,
  onChange,
  error,
  ...props
}: NumberInputProps): ReactNode {
  const locale = useLocale();
  return (
    <Input
      {...props}
      unit={locale.format.unit(spec.quantity).symbol}
      keyboardType={keyboardFor(spec)}
      autoCorrect={false}
      value={value.text}
      onChangeText={(text) => onChange({ text, exact: null })}
      error={numberError(value, spec, locale) ?? error}
    />
  );
}
