import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** For `setValue`, when the app fills a field on the user's behalf. */
export const AS_EDIT = { shouldDirty: true };

/** A form that is checked whole after every change, since one field can put another at fault. */
export function useValidatedForm<Values extends FieldValues, Result>(
  schema: z.ZodType<Result, Values>,
  initialValues: () => DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Result> {
  const [defaultValues] = useState(initialValues);
  const form = useForm<Values, unknown, Result>({
    defaultValues,
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
  });
  const { subscribe, trigger } = form;

  useEffect(() => {
    void trigger();
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [subscribe, trigger]);

  return form;
}

/** What the schema makes of the form, or `null` while it is at fault. */
export function validated<Values extends FieldValues, Result>(
  form: UseFormReturn<Values, unknown, Result>,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    form
      .handleSubmit(resolve, () => resolve(null))()
      .catch(reject);
  });
}
