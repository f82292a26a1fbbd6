import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { makeStyles, SPACE, TYPE, usePalette } from '../../context/theme';
import { Caption, Row } from '../ui';
import { FieldFrame, type FieldMessages } from './FieldFrame';

export interface InputProps extends Omit<TextInputProps, 'onBlur'>, FieldMessages {
  label: string;
  unit?: string;
  /** The unit joins the label, which leaves the whole width to the value. */
  isNarrow?: boolean;
  /** A control at the end of the box, in place of the unit. */
  end?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
  onBlur?: () => void;
  /** Makes the keyboard's key "Next" instead of "Done". */
  onNext?: () => void;
}

export function Input({
  label,
  unit,
  isNarrow,
  end,
  error,
  hint,
  ref,
  onBlur,
  onNext,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  const returnKey = onNext ? 'next' : 'done';

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused}>
      {/* A tap anywhere in the box starts typing. */}
      <View
        style={styles.content}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => input.current?.focus()}
      >
        <Caption aria-hidden>{isNarrow && unit ? `${label}, ${unit}` : label}</Caption>
        <Row gap="xs">
          <TextInput
            ref={input}
            aria-label={unit ? `${label} (${unit})` : label}
            aria-invalid={error !== undefined}
            autoComplete="off"
            placeholderTextColor={palette.muted}
            cursorColor={palette.primary}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[styles.input, props.multiline && styles.multiline]}
            {...(!props.multiline && {
              returnKeyType: returnKey,
              // An iPhone's number pads have no such key, so a bar above them holds it.
              inputAccessoryViewButtonLabel: t(`common.${returnKey}`),
              submitBehavior: onNext ? 'submit' : 'blurAndSubmit',
              onSubmitEditing: onNext,
            })}
            {...props}
          />
          {unit && !isNarrow && !end ? (
            <Caption aria-hidden style={styles.unit}>
              {unit}
            </Caption>
          ) : null}
        </Row>
      </View>
      {end}
    </FieldFrame>
  );
}

const useStyles = makeStyles((palette) => ({
  content: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: 6 },
  input: { ...TYPE.input, flex: 1, minWidth: 0, padding: 0, color: palette.text },
  multiline: { ...TYPE.body, minHeight: 72, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
}));
