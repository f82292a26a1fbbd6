import type { PropsWithChildren, ReactNode } from 'react';
import { LocaleProvider } from '../../context/locale';
import { ThemeProvider } from '../../context/theme';
import type { Preferences } from '../../modules/preferences/preferences';
import { FeedbackHost } from './FeedbackHost';
import { SystemChrome } from './SystemChrome';

/** Language, units and theme for everything inside it. */
export function Presentation({
  preferences,
  children,
}: PropsWithChildren<{ preferences: Preferences }>): ReactNode {
  return (
    <LocaleProvider {...preferences}>
      <ThemeProvider appearance={preferences.theme}>
        <SystemChrome appearance={preferences.theme} />
        <FeedbackHost>{children}</FeedbackHost>
      </ThemeProvider>
    </LocaleProvider>
  );
}
