import { compact, deburr, uniq } from 'es-toolkit';
import { shorten } from '../../utils/text';
import type { SessionStart } from './session';

/** In English, Italian, Spanish, French and German, without accents. */
const MONTHS = [
  'jan january gen gennaio ene enero janv janvier januar',
  'feb february febbraio febrero fevr fevrier februar',
  'mar march marzo mars marz mrz',
  'apr april aprile abr abril avr avril',
  'may mag maggio mayo mai',
  'jun june giu giugno junio juin juni',
  'jul july lug luglio julio juil juillet juli',
  'aug august ago agosto aout',
  'sep sept september set settembre septiembre septembre',
  'oct october ott ottobre octubre octobre okt oktober',
  'nov november novembre noviembre',
  'dec december dic dicembre diciembre decembre dez dezember',
].map((names) => names.split(' '));

const twoDigits = (value: number): string => String(value).padStart(2, '0');

function dayOf(year: number, month: number, day: number): string | null {
  const fullYear = year < 100 ? 2000 + year : year;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && fullYear >= 2000 && fullYear < 2100 ? date.toISOString().slice(0, 10) : null;
}

/** The last that is named, since a weekday comes first and `mar.` is also Tuesday. */
function namedMonth(text: string): number | undefined {
  const words = deburr(text)
    .toLowerCase()
    .split(/[^a-z]+/);
  return compact(words.map((word) => MONTHS.findIndex((names) => names.includes(word)) + 1)).pop();
}

function possibleDays(text: string): (string | null)[] {
  const [first = NaN, second = NaN, third = NaN] = text.match(/\d+/g)?.map(Number) ?? [];
  const month = namedMonth(text);
  if (month) return [first > 31 ? dayOf(first, month, second) : dayOf(second, month, first)];
  if (first > 31) return [dayOf(first, second, third)];

  const dayFirst = dayOf(third, second, first);
  const isEuropean = /\d\.\d+\.\d|\d-\d+-\d{4}/.test(text);
  return dayFirst && isEuropean ? [dayFirst] : [dayOf(third, first, second), dayFirst];
}

function possibleTimes(text: string): string[] {
  const [clock, hours, minutes] = /\b(\d\d?)[:.h]([0-5]\d)(?!\d)[\d:.,]*/i.exec(text) ?? [];
  const hour = Number(hours);
  if (!clock || hour > 23) return [];

  const at = (hourOfDay: number): string => `${twoDigits(hourOfDay)}:${minutes}`;
  const halfOfDay = text.replace(clock, '').replace(/[\s.]/g, '').toLowerCase();
  if (halfOfDay === '' || hour > 12 || hour === 0) return [at(hour)];

  const [morning, afternoon] = [at(hour % 12), at((hour % 12) + 12)];
  if (halfOfDay === 'am') return [morning];
  if (halfOfDay === 'pm') return [afternoon];
  // Karts run by day.
  return hour % 12 < 8 ? [afternoon, morning] : [morning, afternoon];
}

/** Race Studio writes both as its computer's language does, so neither is guessed at. */
export function readStart(date = '', time = ''): SessionStart {
  const days = uniq(compact(possibleDays(date)));
  const times = possibleTimes(time);
  if (days.length === 1 && times.length === 1) {
    return { startedAt: `${days[0]}T${times[0]}`, unsureStart: null };
  }
  const text = shorten(`${date} ${time}`.trim(), 80);
  return { startedAt: null, unsureStart: { text, days, times } };
}
