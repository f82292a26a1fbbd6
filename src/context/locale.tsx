import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { createLocale, type Locale, type LocaleChoices } from '../modules/i18n/locale';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './services';

const [LocaleContext, useLocale] = createRequiredContext<Locale>('Locale');
export { useLocale };

export function LocaleProvider({
  language,
  units,
  airUnit,
  pressureUnit,
  children,
}: PropsWithChildren<LocaleChoices>): ReactNode {
  const { deviceLocales } = useServices();
  const locale = useMemo(
    () => createLocale({ language, units, airUnit, pressureUnit }, deviceLocales()),
    [language, units, airUnit, pressureUnit, deviceLocales],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
