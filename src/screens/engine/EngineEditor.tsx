import { type ReactNode, useMemo } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { NumberFields } from '../../components/fields/NumberFields';
import { TextField } from '../../components/fields/TextField';
import { useValidatedForm, validated } from '../../components/fields/useValidatedForm';
import { FormSheet, SheetForm } from '../../components/fields/SheetForm';
import { Caption, Grid } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { engineForm, engineFormSchema, LIMIT_SPECS } from '../../modules/forms/engineForm';
import type { Engine } from '../../modules/logbook/engine';
import { editEngine } from '../../modules/logbook/engineEdits';
import { selectEngines } from '../../modules/logbook/selectors';

interface Props {
  engine: Engine;
  onClose: () => void;
}

function EngineFields({ engine, onClose }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const engines = useAppSelector(selectEngines);
  const schema = useMemo(() => {
    const names = engines.map(({ name }) => name).filter((name) => name !== engine.name);
    return engineFormSchema(names, locale);
  }, [engines, engine.name, locale]);
  const form = useValidatedForm(schema, () => engineForm(engine, locale));
  const { errors, isDirty } = useFormState({ control: form.control });

  async function save(): Promise<void> {
    const fields = await validated(form);
    if (!fields) return;
    dispatch(editEngine(engine.id, fields));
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
        <TextField name="name" label={t('engines.name')} />
        <Grid>
          <TextField name="brand" label={t('engine.brand')} />
          <TextField name="model" label={t('engine.model')} />
        </Grid>
        <NumberFields
          section="limitHours"
          specs={LIMIT_SPECS}
          labelOf={(part) => t(`engines.limits.${part}`)}
        />
        <Caption>{t('engines.limits.hint')}</Caption>
      </SheetForm>
    </FormProvider>
  );
}

export function EngineEditor(props: Props): ReactNode {
  const { t } = useLocale();
  return (
    <FormSheet label={t('engines.edit')} onClose={props.onClose}>
      <EngineFields {...props} />
    </FormSheet>
  );
}
