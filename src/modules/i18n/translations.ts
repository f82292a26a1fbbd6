import type { Language } from './language';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each has the type of the English one, so a missing key fails the type check. */
export const TRANSLATIONS: Record<Language, typeof en> = { en, it, es, fr };
