import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { keysOf } from '../../utils/keysOf';
import { isWithin, roundTo, withoutNoise } from '../../utils/numbers';
import { type Measure, parseMeasure, rangeIn } from '../../utils/parseMeasure';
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
  /** Reads what is no plain number, such as `1:02.5` or `25:1`, into metric. */
  readNotation?: (text: string) => number | null;
  /** Units so far apart that a bare number tells which of them it is in. */
  toldBySize?: readonly Unit[];
}

/** People type up to this many more decimals than are worth showing elsewhere. */
const EXTRA_DECIMALS = 2;

export function isBlank({ text }: NumberText): boolean {
  return text.trim() === '';
}

/** By the user, and not filled in by the app. */
export function isTyped(field: NumberText): boolean {
  return field.exact === null && !isBlank(field);
}

/** A value that was typed in this unit shows every digit. One that was worked out is rounded. */
export function numberText(
  value: number | null | undefined,
  { quantity }: NumberSpec,
  { format }: Locale,
): NumberText {
  if (value == null) return BLANK;
  const { fromMetric, decimals } = format.unit(quantity);
  const shown = roundTo(fromMetric(value), 8);
  const wasTyped = roundTo(shown, decimals + EXTRA_DECIMALS) === shown;
  return { text: format.number(shown, decimals + (wasTyped ? EXTRA_DECIMALS : 0)), exact: value };
}

/** What the field says, whether or not that is in range. */
function measureOf({ text, exact }: NumberText, spec: NumberSpec, locale: Locale): Measure | null {
  const { schema, quantity, readNotation, toldBySize } = spec;
  const units = locale.format.units(quantity);
  if (exact !== null) return { metric: exact, unit: units[0] };
  const noted = readNotation?.(text) ?? null;
  return noted === null
    ? parseMeasure(text, { range: rangeOf(schema), units, toldBySize })
    : { metric: withoutNoise(noted), unit: units[0] };
}

/** The metric value of a field, or `null` when it is blank or at fault. */
export function readNumber(field: NumberText, spec: NumberSpec, locale: Locale): number | null {
  const measure = measureOf(field, spec, locale);
  return measure && isWithin(measure.metric, rangeOf(spec.schema)) ? measure.metric : null;
}

/** Says so when a field was read in another unit than the one that it shows. */
export function otherUnitHint(
  field: NumberText,
  spec: NumberSpec,
  locale: Locale,
): string | undefined {
  const unit = measureOf(field, spec, locale)?.unit.title;
  const isOwn = unit === undefined || unit === locale.format.unit(spec.quantity).title;
  return isOwn ? undefined : locale.t('weather.readAs', { unit });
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
  const { min, max } = rangeIn(unit, rangeOf(spec.schema));
  return t(measureOf(field, spec, locale) ? 'fields.outOfRange' : 'fields.notANumber', {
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
  return keysOf(specs).some((field) => isTyped(form[field]));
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
