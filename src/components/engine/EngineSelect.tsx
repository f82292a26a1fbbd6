import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { switchEngine } from '../../modules/logbook/engineEdits';
import { selectEngines } from '../../modules/logbook/selectors';
import { FilterButton } from '../ui';

/** Switches the current engine. With only one that has a reference, it shows nothing. */
export function EngineSelect({ kind }: { kind?: 'outlined' | 'quiet' }): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const currentId = useAppSelector((state) => state.logbook.currentEngineId);
  const setups = useAppSelector((state) => state.logbook.setups);
  const options = useAppSelector(selectEngines).flatMap(({ id, name, referenceId }) =>
    referenceId === null ? [] : { value: id, label: name, detail: setups[referenceId]?.name },
  );
  if (currentId === null || options.length < 2) return null;

  return (
    <FilterButton
      kind={kind}
      label={t('adapt.base')}
      options={options}
      value={currentId}
      onChange={(id) => dispatch(switchEngine(id))}
    />
  );
}
