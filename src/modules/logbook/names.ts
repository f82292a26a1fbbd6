import { freeName } from '../../utils/text';
import type { Locale } from '../i18n/locale';
import { TRANSLATIONS } from '../i18n/translations';
import { MAX_NAME_LENGTH } from './record';

function inAnyLanguage(word: 'adapted' | 'copy'): string {
  return Object.values(TRANSLATIONS)
    .map(({ names }) => names[word])
    .join('|');
}

/** "adapted" with a date, which ends in its year, or "copy"; either may have a counter. */
const GENERATED_SUFFIX = new RegExp(
  ` (?:(?:${inAnyLanguage('adapted')}) .{4,16}\\d{4}|${inAnyLanguage('copy')})(?: \\(\\d+\\))?$`,
);

function withSuffix(name: string, suffix: string, takenNames: readonly string[]): string {
  const base = name.replace(GENERATED_SUFFIX, '');
  return freeName(base, MAX_NAME_LENGTH, (each) => takenNames.includes(each), ` ${suffix}`);
}

export function adaptedName(
  name: string,
  timestamp: string,
  takenNames: readonly string[],
  { t, format }: Locale,
): string {
  return withSuffix(name, `${t('names.adapted')} ${format.date(timestamp)}`, takenNames);
}

export function copyName(name: string, takenNames: readonly string[], { t }: Locale): string {
  return withSuffix(name, t('names.copy'), takenNames);
}
