import type { Language } from './language';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each has the type of the English one, so a missing key fails the type check. */
export const TRANSLATIONS: Record<Language, typeof en> = { en, it, es, fr };
