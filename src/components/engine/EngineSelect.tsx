import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { switchEngine } from '../../modules/logbook/engineEdits';
import { selectEngines } from '../../modules/logbook/selectors';
import { FilterButton } from '../ui';

interface Props {
  kind?: 'outlined' | 'quiet' | 'heading';
  label?: string;
  /** Shown instead while there is no other engine to switch to. */
  alone?: ReactNode;
}

/** Switches the current engine, among those that have a reference. */
export function EngineSelect({ kind, label, alone }: Props): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const currentId = useAppSelector((state) => state.logbook.currentEngineId);
  const setups = useAppSelector((state) => state.logbook.setups);
  const options = useAppSelector(selectEngines).flatMap(({ id, name, referenceId }) =>
    referenceId === null ? [] : { value: id, label: name, detail: setups[referenceId]?.name },
  );
  if (currentId === null || options.length < 2) return alone;

  return (
    <FilterButton
      kind={kind}
      label={label ?? t('adapt.base')}
      options={options}
      value={currentId}
      onChange={(id) => dispatch(switchEngine(id))}
    />
  );
}
