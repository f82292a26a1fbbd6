import { Picker, type PickerProps } from '@react-native-picker/picker';
import { type ReactNode, useMemo } from 'react';
import { useLocale } from '../../context/locale';

export interface Option<T> {
  value: T;
  label: string;
}

export interface OptionPickerProps<T> extends Pick<PickerProps, 'style' | 'itemStyle'> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  onFocus?: () => void;
  onBlur?: () => void;
}

const NOTHING = 'nothing-chosen';

/** The platform's own picker. It trades in strings, since a browser hands back nothing else. */
export function OptionPicker<T extends string | number>({
  label,
  options,
  value,
  onChange,
  ...props
}: OptionPickerProps<T>): ReactNode {
  const placeholder = useLocale().t('fields.choose');
  const isChosen = options.some((option) => option.value === value);
  const items = useMemo(
    () =>
      [...(isChosen ? [] : [{ value: NOTHING, label: placeholder }]), ...options].map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      )),
    [options, isChosen, placeholder],
  );

  function choose(picked: string): void {
    const option = options.find((each) => String(each.value) === picked);
    if (option) onChange(option.value);
  }

  return (
    <Picker
      {...props}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={isChosen ? String(value) : NOTHING}
      onValueChange={choose}
    >
      {items}
    </Picker>
  );
}
