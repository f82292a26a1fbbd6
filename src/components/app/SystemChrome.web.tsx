import { type ReactNode, useEffect } from 'react';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';

/** Tells the browser the app's language and colours, for its toolbar, pickers and focus ring. */
export function SystemChrome(): ReactNode {
  const { language } = useLocale();
  const { isDark, background, primary } = usePalette();

  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = isDark ? 'dark' : 'light';
    page.style.backgroundColor = background;
    page.style.setProperty('--focus', primary);
  }, [language, isDark, background, primary]);

  return <meta name="theme-color" content={background} />;
}
