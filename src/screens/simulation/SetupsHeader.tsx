import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { Button, Column, FilterButton, Heading, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { selectEngines, selectSetups } from '../../modules/logbook/selectors';
import type { SetupFilter } from './useSetupFilter';

/** With more setups than this, the list has a search field. */
const SEARCHABLE_ABOVE = 6;

interface Props {
  filter: SetupFilter;
  onFilter: (filter: SetupFilter) => void;
}

export function SetupsHeader({ filter, onFilter }: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const engines = useAppSelector(selectEngines);
  const isLong = useAppSelector((state) => selectSetups(state).length > SEARCHABLE_ABOVE);
  const hasSearch = isLong || filter.query !== '';

  return (
    <Column gap="xs" style={[styles.header, !hasSearch && styles.tight]}>
      <Row wrap gap="none">
        <Heading style={styles.title}>{t('simulation.setups')}</Heading>
        {engines.length > 1 && (
          <FilterButton
            kind="quiet"
            label={t('simulation.setupsOf')}
            options={[
              { value: null, label: t('simulation.allEngines') },
              ...engines.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filter.engineId}
            onChange={(engineId) => onFilter({ ...filter, engineId })}
          />
        )}
        <Button
          kind="quiet"
          icon="plus"
          label={t('setup.new')}
          onPress={() => navigation.navigate('Setup')}
        />
      </Row>
      {hasSearch && (
        <SearchField
          label={t('simulation.search')}
          query={filter.query}
          onQuery={(query) => onFilter({ ...filter, query })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACE.sm },
  tight: { marginBottom: -SPACE.sm },
  title: { flexGrow: 1, paddingLeft: SPACE.xs },
});
