import { z } from 'zod';
import type { Locale } from '../i18n/locale';

export function optionalText(maxLength: number, { t }: Locale): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('fields.tooLong', { max: maxLength }));
}

export function requiredText(maxLength: number, locale: Locale): z.ZodString {
  return optionalText(maxLength, locale).min(1, locale.t('fields.required'));
}
