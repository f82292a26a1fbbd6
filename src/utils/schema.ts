import { z } from 'zod';
import type { Range } from './numbers';

/** Ids become object keys, so one such as `constructor` is refused. */
export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !(id in Object.prototype));

/** Any ISO time, brought to the form of `Date.toISOString` so that timestamps sort as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (/\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString()));

export function rangeOf(schema: z.ZodNumber): Range {
  return { min: schema.minValue ?? -Infinity, max: schema.maxValue ?? Infinity };
}
