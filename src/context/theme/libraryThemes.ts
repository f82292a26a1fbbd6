import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './palette';
import { FONTS } from './tokens';

/** For Paper's fields, which otherwise animate as they mount, in a browser by script. */
export const MOTIONLESS = { animation: { scale: 0 } };

const BODY = { ...FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: 0 };
const PAPER_FONTS = {
  ...configureFonts({ config: BODY }),
  labelLarge: { ...BODY, ...FONTS.strong },
};

/** Every role is named, so none of Material's purple can show. Errors are yellow: red means lean. */
function paperColors(palette: Palette): MD3Theme['colors'] {
  const { primary, onPrimary, primaryFill, card, text, muted, line } = palette;
  const inverse = palette.isDark ? LIGHT : DARK;
  return {
    primary,
    onPrimary,
    primaryContainer: primaryFill,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryFill,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryFill,
    onTertiaryContainer: primary,
    error: palette.caution,
    onError: card,
    errorContainer: palette.cautionFill,
    onErrorContainer: palette.caution,
    background: palette.background,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: palette.inset,
    onSurfaceVariant: muted,
    surfaceDisabled: line,
    onSurfaceDisabled: muted,
    outline: palette.outline,
    outlineVariant: line,
    inverseSurface: inverse.inset,
    inverseOnSurface: inverse.text,
    inversePrimary: inverse.primary,
    shadow: DARK.background,
    scrim: DARK.background,
    backdrop: palette.scrim,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  };
}

export function paperTheme(palette: Palette): MD3Theme {
  const stock = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return { ...stock, fonts: PAPER_FONTS, colors: paperColors(palette) };
}

export function navigationTheme({
  isDark,
  primary,
  background,
  card,
  text,
  line,
}: Palette): NavigationTheme {
  return {
    dark: isDark,
    colors: { primary, background, card, text, border: line, notification: primary },
    fonts: {
      regular: FONTS.regular,
      medium: FONTS.regular,
      bold: FONTS.strong,
      heavy: FONTS.strong,
    },
  };
}
