import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { createFormatter, type Formatter } from '../../utils/formatter';
import type { UnitSystem } from '../../utils/units';
import { type Language, languageOfDevice, localeTagFor } from './language';
import { TRANSLATIONS } from './translations';

/** How Spillo words and writes things for one user. */
export interface Locale {
  language: Language;
  t: TFunction;
  format: Formatter;
}

interface Choices {
  language: Language | null;
  units: UnitSystem;
}

export function createLocale(
  { language: chosen, units }: Choices,
  deviceLocales: readonly string[] = [],
): Locale {
  const language = chosen ?? languageOfDevice(deviceLocales);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React escapes what it shows.
    interpolation: { escapeValue: false },
  });
  return {
    language,
    t: i18n.t,
    format: createFormatter(localeTagFor(language, deviceLocales), units),
  };
}
