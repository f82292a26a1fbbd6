import { type ReactNode, useMemo } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useLocale } from '../../context/locale';
import { fuelForm, fuelSheetSchema } from '../../modules/forms/fuelForm';
import type { Fuel } from '../../modules/jetting/carb';
import { useValidatedForm, validated } from '../fields/useValidatedForm';
import { FuelFields } from './FuelFields';
import { FormSheet, SheetForm } from '../fields/SheetForm';

interface Props {
  fuel: Fuel;
  onSave: (fuel: Fuel) => void;
  onClose: () => void;
}

function FuelEditor({ fuel, onSave, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const schema = useMemo(() => fuelSheetSchema(locale), [locale]);
  const form = useValidatedForm(schema, () => ({ fuel: fuelForm(fuel, locale) }));
  const { errors, isDirty } = useFormState({ control: form.control });

  async function save(): Promise<void> {
    const edited = await validated(form);
    if (!edited) return;
    onSave(edited.fuel);
    onClose();
  }

  return (
    <FormProvider {...form}>
      <SheetForm
        isEdited={isDirty}
        confirmLabel={t('common.save')}
        fault={errors.fuel ? t('fields.unfinished') : null}
        onConfirm={() => void save()}
      >
        <FuelFields />
      </SheetForm>
    </FormProvider>
  );
}

/** Of full height, so that its fields stay above the keyboard. */
export function FuelSheet(props: Props): ReactNode {
  const { t } = useLocale();
  return (
    <FormSheet label={t('fuel.title')} onClose={props.onClose}>
      <FuelEditor {...props} />
    </FormSheet>
  );
}
