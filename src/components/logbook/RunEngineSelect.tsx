import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectEngines } from '../../modules/logbook/selectors';
import { Select } from '../fields/Select';

interface Props {
  engineId: string;
  onChange: (engineId: string) => void;
}

/** Shows only where there is more than one engine. */
export function RunEngineSelect({ engineId, onChange }: Props): ReactNode {
  const { t } = useLocale();
  const engines = useAppSelector(selectEngines);
  if (engines.length < 2) return null;
  return (
    <Select
      label={t('run.engine')}
      options={engines.map(({ id, name }) => ({ value: id, label: name }))}
      value={engineId}
      onChange={(id) => id !== engineId && onChange(id)}
    />
  );
}
