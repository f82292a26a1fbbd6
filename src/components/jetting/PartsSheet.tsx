import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { canBeAssembled, type Carb } from '../../modules/jetting/carb';
import { CarbControls } from './CarbControls';
import { FormSheet, SheetForm } from '../fields/SheetForm';

interface Props {
  label: string;
  carb: Carb;
  confirmLabel: string;
  onConfirm: (carb: Carb) => void;
  onClose: () => void;
}

function PartsForm({ carb, confirmLabel, onConfirm, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const [edited, setEdited] = useState(carb);

  function confirm(): void {
    onConfirm(edited);
    onClose();
  }

  return (
    <SheetForm
      isEdited={!isEqual(edited, carb)}
      confirmLabel={confirmLabel}
      fault={canBeAssembled(edited) ? null : t('carb.doesNotAssemble')}
      onConfirm={confirm}
    >
      <CarbControls carb={edited} saved={carb} onChange={setEdited} />
    </SheetForm>
  );
}

/** Corrects the parts of a carburettor. Nothing changes until they are confirmed. */
export function PartsSheet(props: Props): ReactNode {
  return (
    <FormSheet label={props.label} onClose={props.onClose}>
      <PartsForm {...props} />
    </FormSheet>
  );
}
