import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { FONTS, usePalette } from '../../context/theme';
import { Sheet, Touchable } from '../ui';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';

/** Holds its own value: one that came back through the sheet's portal would spin the wheel back. */
function Wheel<T extends string | number>({ onChange, ...props }: OptionPickerProps<T>): ReactNode {
  const palette = usePalette();
  const [value, setValue] = useState(props.value);

  function turn(next: T): void {
    setValue(next);
    onChange(next);
  }

  return (
    <OptionPicker
      {...props}
      value={value}
      onChange={turn}
      itemStyle={{ ...FONTS.regular, color: palette.text }}
    />
  );
}

/** The picker on iOS is a wheel, so a tap on the field opens it in a sheet. */
export function PickerCover<T extends string | number>(props: OptionPickerProps<T>): ReactNode {
  const { label, options, value } = props;
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label ?? t('fields.choose');

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() => setOpen(true)}
      style={StyleSheet.absoluteFill}
    >
      {isOpen && (
        <Sheet label={label} isFixed onClose={() => setOpen(false)}>
          <Wheel {...props} />
        </Sheet>
      )}
    </Touchable>
  );
}
