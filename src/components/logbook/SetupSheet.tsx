import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import type { Setup } from '../../modules/logbook/setup';
import { selectSetupsMatching } from '../../modules/logbook/setupSearch';
import { dotted } from '../../utils/text';
import { SearchList } from '../fields/SearchList';
import { ListRow, Sheet } from '../ui';

interface Props {
  label: string;
  onChoose: (setup: Setup) => void;
  onClose: () => void;
}

function Setups({ onChoose, onClose }: Props): ReactNode {
  const { t, format } = useLocale();
  const [query, setQuery] = useState('');
  const setups = useAppSelector((state) => selectSetupsMatching(state, query));
  const engines = useAppSelector((state) => state.logbook.engines);

  return (
    <SearchList
      query={query}
      onQuery={setQuery}
      items={setups}
      renderItem={(setup) => (
        <ListRow
          title={setup.name}
          detail={dotted(
            setup.id === engines[setup.engineId]?.referenceId && t('common.reference'),
            engines[setup.engineId]?.name,
            format.air(setup.air.density),
            format.date(setup.createdAt),
          )}
          onPress={() => {
            onChoose(setup);
            onClose();
          }}
        />
      )}
    />
  );
}

export function SetupSheet(props: Props): ReactNode {
  return (
    <Sheet holdsList label={props.label} onClose={props.onClose}>
      <Setups {...props} />
    </Sheet>
  );
}
