import type { TextStyle } from 'react-native';

/** Each weight is a family of its own: a `fontWeight` would make Android use the system's font. */
export const FONTS = {
  regular: { fontFamily: 'Barlow-Medium', fontWeight: 'normal' },
  strong: { fontFamily: 'Barlow-SemiBold', fontWeight: 'normal' },
} as const;

function style(font: keyof typeof FONTS, fontSize: number, lineHeight: number): TextStyle {
  return { ...FONTS[font], fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const TYPE = {
  hero: style('strong', 52, 60),
  display: style('strong', 36, 42),
  title: style('strong', 22, 26),
  figure: style('strong', 20, 26),
  input: style('regular', 20, 26),
  heading: style('strong', 17, 22),
  strong: style('strong', 16, 21),
  body: style('regular', 16, 22),
  label: style('strong', 13, 18),
  caption: style('regular', 13, 18),
  axis: style('regular', 12, 16),
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24 };

export const TOUCH_SIZE = 48;
export const FIELD_HEIGHT = 60;

/** The widest that a column of text or fields grows. */
export const COLUMN_WIDTH = 720;
