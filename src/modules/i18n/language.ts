export const LANGUAGES = ['en', 'it', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of the device's languages that Spillo speaks, else English. */
export function languageOfDevice(localeTags: readonly string[]): Language {
  const spoken = localeTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return spoken[0] ?? 'en';
}
