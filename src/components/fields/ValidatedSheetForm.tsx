import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { SheetForm } from './SheetForm';
import { validated } from './useValidatedForm';

interface Props<Values extends FieldValues, Result> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Result>;
  onSave: (result: Result) => void;
  onClose: () => void;
}

/** A `SheetForm` that saves what its schema makes of the fields, and closes. */
export function ValidatedSheetForm<Values extends FieldValues, Result>({
  form,
  onSave,
  onClose,
  children,
}: Props<Values, Result>): ReactNode {
  const { t } = useLocale();
  const { errors, isDirty } = useFormState({ control: form.control });

  async function save(): Promise<void> {
    const result = await validated(form);
    if (!result) return;
    onSave(result);
    onClose();
  }

  return (
    <FormProvider {...form}>
      <SheetForm
        isEdited={isDirty}
        confirmLabel={t('common.save')}
        fault={Object.keys(errors).length > 0 ? t('fields.unfinished') : null}
        onConfirm={() => void save()}
      >
        {children}
      </SheetForm>
    </FormProvider>
  );
}
