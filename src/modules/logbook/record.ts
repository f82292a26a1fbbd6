import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../utils/schema';
import { stampAfter } from '../../utils/stampAfter';
import type { ThunkServices } from '../../utils/thunk';

export const MAX_NAME_LENGTH = 40;

export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

/** What every record with a history has. */
export const versionedSchema = z.object({
  id: idSchema,
  /** An id for each saved version, oldest first. It tells which of two is later, as no clock can. */
  revisions: z.array(idSchema).min(1),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Versioned = z.infer<typeof versionedSchema>;

/** On a version that a restore kept beside another: the id of the record that both come from. */
export const clashOfSchema = idSchema.nullable();

export type FieldsOf<T> = Omit<T, keyof Versioned>;

// Records pass their schema on the way in, so whatever is saved can be read again.

export function created<T extends Versioned>(
  schema: z.ZodType<T>,
  fields: FieldsOf<NoInfer<T>>,
  { now, newId }: ThunkServices,
  id = newId(),
): T {
  const createdAt = now().toISOString();
  return schema.parse({ ...fields, id, revisions: [id], createdAt, updatedAt: createdAt });
}

/** The next version of a record, or the record itself where nothing differs. */
export function revised<T extends Versioned>(
  schema: z.ZodType<T>,
  record: NoInfer<T>,
  fields: Partial<FieldsOf<NoInfer<T>>>,
  { now, newId }: ThunkServices,
): T {
  const { id, revisions, createdAt, updatedAt } = record;
  const edited = schema.parse({ ...record, ...fields, id, revisions, createdAt, updatedAt });
  if (isEqual(edited, record)) return record;
  return { ...edited, revisions: [...revisions, newId()], updatedAt: stampAfter(updatedAt, now()) };
}
