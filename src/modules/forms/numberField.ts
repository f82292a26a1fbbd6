import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import { isWithin, type Range, withoutNoise } from '../../utils/numbers';
import { parseDecimal } from '../../utils/parseDecimal';
import { rangeOf } from '../../utils/schema';
import type { Quantity, Unit } from '../../utils/units';
import type { Locale } from '../i18n/locale';

const numberTextSchema = z.object({
  text: z.string(),
  /** The metric value behind text that the user has not touched, so that rounding never moves it. */
  exact: z.number().nullable(),
});

/** What a form holds for a number. */
export type NumberText = z.infer<typeof numberTextSchema>;

export const BLANK: NumberText = { text: '', exact: null };

export interface NumberSpec {
  /** The record's own schema, which gives the range. */
  schema: z.ZodNumber;
  quantity: Quantity;
  /** Reads the two sides of a colon, for fields that also take `1:02.5` or `25:1`. */
  readPair?: (left: number, right: number) => number | null;
}

/** Tells `1:12.345` from twelve thousand. */
const PAIR_SIDE = { min: 0, max: 999 };

export function isBlank({ text }: NumberText): boolean {
  return text.trim() === '';
}

export function numberText(
  value: number | null | undefined,
  { quantity }: NumberSpec,
  { format }: Locale,
): NumberText {
  return value == null ? BLANK : { text: format.amount(quantity, value), exact: value };
}

/** The range in the user's units, rounded inward so that both ends can be typed. */
function shownRange(range: Range, { fromMetric, decimals }: Unit): Range {
  const steps = (metric: number): number => withoutNoise(fromMetric(metric) * 10 ** decimals);
  return {
    min: Math.ceil(steps(range.min)) / 10 ** decimals,
    max: Math.floor(steps(range.max)) / 10 ** decimals,
  };
}

/** People often type the unit too. */
function withoutSymbol(typed: string, { symbol }: Unit): string {
  const text = typed.trim();
  return text.toLowerCase().endsWith(symbol.toLowerCase())
    ? text.slice(0, text.length - symbol.length)
    : text;
}

function readColon(sides: string[], { readPair }: NumberSpec): number | null {
  const [left, right, extra] = sides.map((side) => parseDecimal(side, PAIR_SIDE) ?? NaN);
  const isPair =
    left !== undefined && right !== undefined && extra === undefined && left >= 0 && right >= 0;
  return isPair && readPair ? readPair(left, right) : null;
}

/** What the field says, in metric, whether or not that is in range. */
function metricValue({ text, exact }: NumberText, spec: NumberSpec, unit: Unit): number | null {
  if (exact !== null) return exact;
  const typed = withoutSymbol(text, unit);
  const options = { ...shownRange(rangeOf(spec.schema), unit), whole: unit.decimals === 0 };
  const value = typed.includes(':')
    ? readColon(typed.split(':'), spec)
    : parseDecimal(typed, options);
  return value === null ? null : withoutNoise(unit.toMetric(value));
}

/** The metric value of a field, or `null` when it is blank or at fault. */
export function readNumber(field: NumberText, spec: NumberSpec, { format }: Locale): number | null {
  const value = metricValue(field, spec, format.unit(spec.quantity));
  return value !== null && isWithin(value, rangeOf(spec.schema)) ? value : null;
}

/** What is wrong with a field, in the user's units. Nothing is wrong with a blank one. */
export function numberError(
  field: NumberText,
  spec: NumberSpec,
  locale: Locale,
): string | undefined {
  if (isBlank(field) || readNumber(field, spec, locale) !== null) return undefined;
  const { t, format } = locale;
  const unit = format.unit(spec.quantity);
  const { min, max } = shownRange(rangeOf(spec.schema), unit);
  return t(metricValue(field, spec, unit) === null ? 'fields.notANumber' : 'fields.outOfRange', {
    min: format.amount(spec.quantity, unit.toMetric(min)),
    max: format.measure(spec.quantity, unit.toMetric(max)),
  });
}

function optionalNumber(spec: NumberSpec, locale: Locale): z.ZodType<number | null, NumberText> {
  return numberTextSchema.transform((field, context) => {
    const error = numberError(field, spec, locale);
    if (error) context.addIssue(error);
    return readNumber(field, spec, locale);
  });
}

// The same for a group of fields.

type Specs<Field extends string> = Record<Field, NumberSpec>;

export function numberTexts<Field extends string>(
  values: Record<NoInfer<Field>, number | null> | null | undefined,
  specs: Specs<Field>,
  locale: Locale,
): Record<Field, NumberText> {
  return mapValues(specs, (spec, field) => numberText(values?.[field], spec, locale));
}

export function readNumbers<Field extends string>(
  form: Record<NoInfer<Field>, NumberText>,
  specs: Specs<Field>,
  locale: Locale,
): Record<Field, number | null> {
  return mapValues(specs, (spec, field) => readNumber(form[field], spec, locale));
}

export function hasTypedNumber<Field extends string>(
  form: Record<NoInfer<Field>, NumberText>,
  specs: Specs<Field>,
): boolean {
  return keysOf(specs).some((field) => form[field].exact === null && !isBlank(form[field]));
}

export function optionalNumbers<Field extends string>(
  specs: Specs<Field>,
  locale: Locale,
): Record<Field, z.ZodType<number | null, NumberText>> {
  return mapValues(specs, (spec) => optionalNumber(spec, locale));
}

export function requiredNumbers<Field extends string>(
  specs: Specs<Field>,
  locale: Locale,
): Record<Field, z.ZodType<number, NumberText>> {
  const present = z.number({ error: locale.t('fields.required') });
  return mapValues(specs, (spec) => optionalNumber(spec, locale).pipe(present));
}
