import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { Select } from '../../components/fields/Select';
import { TextField } from '../../components/fields/TextField';
import { Grid } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import type { EngineSection } from '../../modules/forms/setupEngine';
import { selectEnginesOfModel } from '../../modules/logbook/selectors';

const ANOTHER = 'another-engine';

interface Props {
  section: EngineSection;
  onChange: (change: Partial<EngineSection>) => void;
}

/** Asked only once the log has an engine of this model. */
export function WhichEngine({ section, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const engines = useAppSelector((state) => selectEnginesOfModel(state, section), shallowEqual);
  if (engines.length === 0) return null;

  return (
    <Grid minWidth={200}>
      <Select
        label={t('engine.which')}
        options={[
          ...engines.map(({ id, name }) => ({ value: id, label: name })),
          { value: ANOTHER, label: t('engine.another') },
        ]}
        value={section.engineId ?? ANOTHER}
        onChange={(id) => onChange({ engineId: id === ANOTHER ? null : id, engineName: '' })}
      />
      {section.engineId === null && (
        <TextField
          name="engine.engineName"
          label={t('engine.newName')}
          hint={t('engine.newNameHint')}
        />
      )}
    </Grid>
  );
}
