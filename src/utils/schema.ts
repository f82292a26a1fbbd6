import { z } from 'zod';
import type { Range } from './numbers';

/** Ids become object keys, so one such as `constructor` is refused. */
export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !(id in Object.prototype));

/** As `Date.toISOString` writes it, so that timestamps sort as text. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export function rangeOf(schema: z.ZodNumber): Range {
  return { min: schema.minValue ?? -Infinity, max: schema.maxValue ?? Infinity };
}
