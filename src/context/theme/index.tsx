import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { Appearance } from '../../modules/preferences/preferences';
import { paperTheme } from './libraryThemes';
import { DARK, LIGHT, type Palette } from './palette';

export type { Palette, Tone } from './palette';
export * from './tokens';

const PaletteContext = createContext(LIGHT);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactNode {
  const systemScheme = useColorScheme();
  const palette = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK : LIGHT;
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** A hook for a style sheet that depends on the palette. Each of the two sheets is made once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  create: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();

  function sheetFor(palette: Palette): T {
    const sheet = sheets.get(palette) ?? StyleSheet.create(create(palette));
    sheets.set(palette, sheet);
    return sheet;
  }

  return function useStyles() {
    return sheetFor(usePalette());
  };
}
