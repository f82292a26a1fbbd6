import { minBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { FilterButton, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import type { RunFilter } from '../../modules/history/runFilter';
import { SURFACES } from '../../modules/logbook/run';
import { selectEngines, selectTracks } from '../../modules/logbook/selectors';

interface OneOfProps<T> {
  label: string;
  allLabel: string;
  choices: readonly { id: T; name: string }[];
  value: T | null;
  onChange: (value: T | null) => void;
}

function OneOf<T extends string>({ allLabel, choices, ...props }: OneOfProps<T>): ReactNode {
  if (choices.length < 2 && props.value === null) return null;
  const options = choices.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FilterButton
      {...props}
      grow
      // While it hides nothing, it takes as little of a phone's width as it can.
      text={
        props.value === null ? minBy([props.label, allLabel], (text) => text.length) : undefined
      }
      isActive={props.value !== null}
      options={[{ value: null, label: allLabel }, ...options]}
    />
  );
}

interface Props {
  filter: RunFilter;
  onFilter: (filter: RunFilter) => void;
}

export function Filters({ filter, onFilter }: Props): ReactNode {
  const { t } = useLocale();
  const engines = useAppSelector(selectEngines);
  const tracks = useAppSelector(selectTracks);

  return (
    <Row wrap align="stretch">
      <View style={styles.search}>
        <SearchField
          label={t('logbook.search')}
          query={filter.query}
          onQuery={(query) => onFilter({ ...filter, query })}
        />
      </View>
      <OneOf
        label={t('simulation.engine')}
        allLabel={t('simulation.allEngines')}
        choices={engines}
        value={filter.engineId}
        onChange={(engineId) => onFilter({ ...filter, engineId })}
      />
      <OneOf
        label={t('track.title')}
        allLabel={t('logbook.allTracks')}
        choices={tracks}
        value={filter.trackId}
        onChange={(trackId) => onFilter({ ...filter, trackId })}
      />
      <OneOf
        label={t('note.surface')}
        allLabel={t('logbook.allSurfaces')}
        choices={SURFACES.map((id) => ({ id, name: t(`note.surfaces.${id}`) }))}
        value={filter.surface}
        onChange={(surface) => onFilter({ ...filter, surface })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 99, flexBasis: 290 } });
