export const LANGUAGES = ['en', 'it', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  it: 'Italiano',
  es: 'Español',
  fr: 'Français',
};

function languageOf(localeTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === localeTag.split('-')[0]);
}

/** The first of the device's languages that Spillo speaks, else English. */
export function languageOfDevice(localeTags: readonly string[]): Language {
  return localeTags.map(languageOf).find(Boolean) ?? 'en';
}

/** The language with the device's region for it, so that Mexico keeps its decimal point. */
export function localeTagFor(language: Language, localeTags: readonly string[]): string {
  const region = localeTags.find((tag) => languageOf(tag) === language)?.match(/-[A-Z]{2}\b/)?.[0];
  return language + (region ?? '');
}
