import { export function LocaleProvider({ language, units, airUnit, pressureUnit, children }: PropsWithChildren<LocaleChoices>): ReactNode {
  const { deviceLocales } = useServices();
  const locale = useMemo(
    () => createLocale({ language, units, airUnit, pressureUnit }, deviceLocales()),
    [language, units, airUnit, pressureUnit, deviceLocales],
  );
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
