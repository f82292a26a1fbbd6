import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { switchEngine } from '../../modules/logbook/engineEdits';
import { selectEngines } from '../../modules/logbook/selectors';
import { FilterButton, Heading, Row, Text } from '../ui';

/**
 * Switches the current engine, among those that have a reference. With nothing to switch to, it
 * shows only as a title.
 */
export function EngineSelect({ isTitle }: { isTitle?: boolean }): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const currentId = useAppSelector((state) => state.logbook.currentEngineId);
  const setups = useAppSelector((state) => state.logbook.setups);
  const options = useAppSelector(selectEngines).flatMap(({ id, name, referenceId }) =>
    referenceId === null ? [] : { value: id, label: name, detail: setups[referenceId]?.name },
  );
  if (currentId === null || options.length < 2)
    return isTitle && <Heading>{options[0]?.label}</Heading>;

  const choice = {
    options,
    value: currentId,
    onChange: (id: string) => dispatch(switchEngine(id)),
  };
  if (isTitle) return <FilterButton kind="heading" label={t('simulation.engine')} {...choice} />;
  return (
    <Row gap="md">
      <Text aria-hidden tone="muted">
        {t('adapt.base')}
      </Text>
      <FilterButton grow label={t('adapt.base')} {...choice} />
    </Row>
  );
}
