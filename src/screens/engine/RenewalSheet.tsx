import { type ReactNode, useState } from 'react';
import { DayField } from '../../components/fields/DayField';
import { NumberInput } from '../../components/fields/NumberInput';
import { TimeField } from '../../components/fields/TimeField';
import { useUndoable } from '../../components/hooks/useUndoable';
import { FormSheet, SheetForm } from '../../components/fields/SheetForm';
import { Button } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useServices } from '../../context/services';
import { HOURS_ON_PART_SPEC, renewalForm, renewalOf } from '../../modules/forms/renewalForm';
import type { Renewal } from '../../modules/logbook/engine';
import { deleteRenewal, saveRenewal } from '../../modules/logbook/engineEdits';
import type { LogThunk } from '../../modules/logbook/logbook';

interface Props extends Pick<Renewal, 'engineId' | 'part'> {
  /** The one to correct. Without it, a new one is recorded. */
  renewal: Renewal | undefined;
  onClose: () => void;
}

function RenewalFields({
  engineId,
  part,
  renewal,
  onDone,
}: Omit<Props, 'onClose'> & { onDone: (edit: LogThunk, message: string) => void }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [now] = useState(useServices().now);
  const [start] = useState(() => renewalForm(renewal, now, locale));
  const [form, setForm] = useState(start);
  const fields = renewalOf(form, now, locale);

  function save(): void {
    if ('fault' in fields) return;
    onDone(saveRenewal({ engineId, part, ...fields }, renewal?.id), t(`engines.renewal.${part}`));
  }

  return (
    <SheetForm
      isEdited={form !== start}
      confirmLabel={t('common.save')}
      fault={'fault' in fields ? fields.fault : null}
      onConfirm={save}
    >
      <NumberInput
        label={t('engines.renewal.hoursOnPart')}
        hint={t('engines.renewal.hoursHint')}
        spec={HOURS_ON_PART_SPEC}
        value={form.hoursOnPart}
        onChange={(hoursOnPart) => setForm({ ...form, hoursOnPart })}
      />
      <DayField value={form.day} today={now} onChange={(day) => setForm({ ...form, day })} />
      <TimeField value={form.time} onChange={(time) => setForm({ ...form, time })} />
      {renewal && (
        <Button
          kind="quiet"
          icon="trash-can-outline"
          label={t('engines.renewal.remove')}
          onPress={() => onDone(deleteRenewal(renewal.id), t('engines.renewal.removed'))}
        />
      )}
    </SheetForm>
  );
}

export function RenewalSheet({ onClose, ...props }: Props): ReactNode {
  const { t } = useLocale();
  const doWithUndo = useUndoable();

  function finish(edit: LogThunk, message: string): void {
    onClose();
    doWithUndo(edit, message);
  }

  return (
    <FormSheet label={t(`engines.renewal.${props.part}`)} onClose={onClose}>
      <RenewalFields {...props} onDone={finish} />
    </FormSheet>
  );
}
