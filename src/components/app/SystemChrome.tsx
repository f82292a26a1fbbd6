import { type ReactNode, useEffect } from 'react';
import { Appearance as SystemAppearance, StatusBar } from 'react-native';
import { usePalette } from '../../context/theme';
import type { Appearance } from '../../modules/preferences/preferences';

/** Makes what the system draws (status bar, keyboard, pickers) follow the app's appearance. */
export function SystemChrome({ appearance }: { appearance: Appearance }): ReactNode {
  useEffect(() => {
    SystemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return <StatusBar barStyle={usePalette().isDark ? 'light-content' : 'dark-content'} />;
}
