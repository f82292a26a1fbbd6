import { type ReactNode, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { makeStyles, SPACE, TYPE, usePalette } from '../../context/theme';
import { Caption, Row } from '../ui';
import { FieldFrame, type FieldMessages } from './FieldFrame';

export interface InputProps extends Omit<TextInputProps, 'onBlur'>, FieldMessages {
  label: string;
  unit?: string;
  onBlur?: () => void;
}

export function Input({ label, unit, error, hint, onBlur, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);

  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused}>
      {/* A tap anywhere in the box starts typing. */}
      <View
        style={styles.content}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => input.current?.focus()}
      >
        <Caption aria-hidden>{label}</Caption>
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
            {...props}
          />
          {unit ? (
            <Caption aria-hidden style={styles.unit}>
              {unit}
            </Caption>
          ) : null}
        </Row>
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((palette) => ({
  content: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: 6 },
  input: { ...TYPE.input, flex: 1, minWidth: 0, padding: 0, color: palette.text },
  multiline: { ...TYPE.body, minHeight: 72, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
}));
