import { type ReactNode, useMemo } from 'react';
import { useLocale } from '../../context/locale';
import { fuelForm, fuelSheetSchema } from '../../modules/forms/fuelForm';
import type { Fuel } from '../../modules/jetting/carb';
import { useValidatedForm } from '../fields/useValidatedForm';
import { FuelFields } from './FuelFields';
import { FormSheet } from '../fields/SheetForm';
import { ValidatedSheetForm } from '../fields/ValidatedSheetForm';

interface Props {
  fuel: Fuel;
  onSave: (fuel: Fuel) => void;
  onClose: () => void;
}

function FuelEditor({ fuel, onSave, onClose }: Props): ReactNode {
  const locale = useLocale();
  const schema = useMemo(() => fuelSheetSchema(locale), [locale]);
  const form = useValidatedForm(schema, () => ({ fuel: fuelForm(fuel, locale) }));

  return (
    <ValidatedSheetForm form={form} onSave={(edited) => onSave(edited.fuel)} onClose={onClose}>
      <FuelFields />
    </ValidatedSheetForm>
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
