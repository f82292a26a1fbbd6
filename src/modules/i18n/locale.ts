import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { createFormatter, type Formatter } from '../../utils/formatter';
import { type UnitChoices, unitsFor } from './chosenUnits';
import { type Language, languageOfDevice, localeTagFor } from './language';
import { TRANSLATIONS } from './translations';

/** How Spillo words and writes things for one user. */
export interface Locale {
  language: Language;
  t: TFunction;
  format: Formatter;
}

export interface LocaleChoices extends UnitChoices {
  language: Language | null;
}

export function createLocale(
  choices: LocaleChoices,
  deviceLocales: readonly string[] = [],
): Locale {
  const language = choices.language ?? languageOfDevice(deviceLocales);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Unless told, i18next tests every key for being a sentence.
    keySeparator: '.',
    nsSeparator: false,
    // React escapes what it shows.
    interpolation: { escapeValue: false },
  });
  return {
    language,
    t: i18n.t,
    format: createFormatter(localeTagFor(language, deviceLocales), unitsFor(choices)),
  };
}
