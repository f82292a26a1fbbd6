import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './palette';
import { FONTS } from './tokens';

export function paperTheme(palette: Palette): MD3Theme {
  const stock = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const inverse = palette.isDark ? LIGHT : DARK;
  return {
    ...stock,
    fonts: configureFonts({ config: { ...FONTS.regular, fontSize: 16, letterSpacing: 0 } }),
    colors: {
      ...stock.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.background,
      surface: palette.card,
      onSurface: palette.text,
      outline: palette.outline,
      backdrop: palette.scrim,
      inverseSurface: inverse.inset,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.primary,
    },
  };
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
