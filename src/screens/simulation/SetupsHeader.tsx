import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const hasEngines = engines.length > 1;

  return (
    <Column gap="xs" style={[styles.header, !hasSearch && !hasEngines && styles.tight]}>
      <Row spread>
        <Heading style={styles.title}>{t('simulation.setups')}</Heading>
        <Button
          kind="quiet"
          icon="plus"
          label={t('setup.new')}
          onPress={() => navigation.navigate('Setup')}
        />
      </Row>
      {(hasSearch || hasEngines) && (
        <Row wrap>
          {hasSearch && (
            <View style={styles.search}>
              <SearchField
                label={t('simulation.search')}
                query={filter.query}
                onQuery={(query) => onFilter({ ...filter, query })}
              />
            </View>
          )}
          {hasEngines && (
            <FilterButton
              grow
              label={t('simulation.setupsOf')}
              options={[
                { value: null, label: t('simulation.allEngines') },
                ...engines.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={filter.engineId}
              isActive={filter.engineId !== null}
              onChange={(engineId) => onFilter({ ...filter, engineId })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACE.sm },
  tight: { marginBottom: -SPACE.sm },
  title: { paddingLeft: SPACE.xs },
  search: { flexGrow: 99, flexBasis: 280 },
});
