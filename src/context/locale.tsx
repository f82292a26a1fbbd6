import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { createLocale, type Locale } from '../modules/i18n/locale';
import type { Preferences } from '../modules/preferences/preferences';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './services';

const [LocaleContext, useLocale] = createRequiredContext<Locale>('Locale');
export { useLocale };

type Props = PropsWithChildren<Pick<Preferences, 'language' | 'units'>>;

export function LocaleProvider({ language, units, children }: Props): ReactNode {
  const { deviceLocales } = useServices();
  const locale = useMemo(
    () => createLocale({ language, units }, deviceLocales()),
    [language, units, deviceLocales],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
