import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { makeStyles, type Tone, TYPE } from '../../context/theme';

/** Text that is large already grows less, or single words would outgrow a phone. */
const MAX_SCALES: Partial<Record<keyof typeof TYPE, number>> = {
  hero: 1.2,
  display: 1.4,
  title: 1.5,
};

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...props
}: Props): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      {...props}
      style={[styles.text, styles[variant], tones[tone], centred && styles.centred, style]}
    />
  );
}

export function Heading(props: Props): ReactNode {
  return <Text role="heading" aria-level={2} variant="heading" {...props} />;
}

export function Caption(props: Props): ReactNode {
  return <Text variant="caption" tone="muted" {...props} />;
}

/** One paragraph for each line of the text. */
export function Paragraphs({ text }: { text: string }): ReactNode {
  return text.split('\n').map((paragraph) => <Text key={paragraph}>{paragraph}</Text>);
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});

const useTones = makeStyles((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  primary: { color: palette.primary },
  onPrimary: { color: palette.onPrimary },
  rich: { color: palette.rich },
  lean: { color: palette.lean },
  caution: { color: palette.caution },
}));
