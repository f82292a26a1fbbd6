import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { useLocale } from '../../context/locale';
import { FIELD_HEIGHT, makeStyles, RADIUS, SPACE, TYPE, usePalette } from '../../context/theme';
import { MOTIONLESS } from '../../context/theme/libraryThemes';
import { Caption, Row } from '../ui';
import { type FieldMessages, WithMessages } from './FieldFrame';

export interface InputProps
  extends Omit<TextInputProps, 'onBlur' | 'cursorColor' | 'selectionColor'>, FieldMessages {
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
  onNext,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  const returnKey = onNext ? 'next' : 'done';

  // Paper's floating label is cut off at one line, so the box holds a label that can wrap.
  const renderContent = (inputProps: TextInputProps): ReactNode => (
    <Row gap="none" align="stretch">
      {/* A tap anywhere in the box starts typing. */}
      <View
        style={styles.content}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => input.current?.focus()}
      >
        <Caption aria-hidden>{isNarrow && unit ? `${label}, ${unit}` : label}</Caption>
        <Row gap="xs">
          <TextInput
            {...inputProps}
            // Paper measures the input for that label only, and renders again when it has.
            onLayout={undefined}
            placeholderTextColor={palette.muted}
            style={[styles.input, props.multiline && styles.multiline]}
          />
          {unit && !isNarrow && !end ? (
            <Caption aria-hidden style={styles.unit}>
              {unit}
            </Caption>
          ) : null}
        </Row>
      </View>
      {end}
    </Row>
  );

  return (
    <WithMessages error={error} hint={hint}>
      <PaperTextInput
        ref={input}
        mode="outlined"
        theme={MOTIONLESS}
        aria-label={unit ? `${label} (${unit})` : label}
        aria-invalid={error !== undefined}
        error={error !== undefined}
        autoComplete="off"
        maxFontSizeMultiplier={0}
        outlineStyle={[styles.box, error !== undefined && styles.atFault]}
        render={renderContent}
        {...(!props.multiline && {
          returnKeyType: returnKey,
          // An iPhone's number pads have no such key, so a bar above them holds it.
          inputAccessoryViewButtonLabel: t(`common.${returnKey}`),
          submitBehavior: onNext ? 'submit' : 'blurAndSubmit',
          onSubmitEditing: onNext,
        })}
        {...props}
      />
    </WithMessages>
  );
}

const useStyles = makeStyles((palette) => ({
  box: { borderRadius: RADIUS.md, backgroundColor: palette.card },
  atFault: { borderColor: palette.cautionLine, backgroundColor: palette.cautionFill },
  // The outline lies under the content, so the padding allows for it.
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACE.md + 1,
    paddingVertical: 7,
  },
  input: { ...TYPE.input, flex: 1, minWidth: 0, padding: 0, color: palette.text },
  multiline: { ...TYPE.body, minHeight: 72, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
}));
