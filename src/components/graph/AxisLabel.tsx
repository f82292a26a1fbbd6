import { memo, type ReactNode } from 'react';
import type { Tone } from '../../context/theme';
import { Text } from '../ui';

/** Axes keep their place as text grows, so their labels may grow only a little. */
const MAX_TEXT_SCALE = 1.2;
const HALF_HEIGHT = 8;
const SHIFTS = { left: 0, center: 0.5, right: 1 };

interface Props {
  text: string;
  x: number;
  y: number;
  /** Which part of the label sits at `x`. */
  align?: keyof typeof SHIFTS;
  width?: number;
  tone?: Tone;
}

export const AxisLabel = memo(function AxisLabel({
  text,
  x,
  y,
  align = 'center',
  width = 56,
  tone = 'muted',
}: Props): ReactNode {
  return (
    <Text
      aria-hidden
      variant="axis"
      tone={tone}
      numberOfLines={1}
      selectable={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={{
        position: 'absolute',
        left: x - width * SHIFTS[align],
        top: y - HALF_HEIGHT,
        width,
        textAlign: align,
      }}
    >
      {text}
    </Text>
  );
});
