import { type ReactNode, useMemo } from 'react';
import { NumberFields } from '../../components/fields/NumberFields';
import { TextField } from '../../components/fields/TextField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormSheet } from '../../components/fields/SheetForm';
import { ValidatedSheetForm } from '../../components/fields/ValidatedSheetForm';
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

  return (
    <ValidatedSheetForm
      form={form}
      onSave={(fields) => dispatch(editEngine(engine.id, fields))}
      onClose={onClose}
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
    </ValidatedSheetForm>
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
