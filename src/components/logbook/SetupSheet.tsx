import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectSetupsMatching } from '../../modules/logbook/selectors';
import { engineName, type Setup } from '../../modules/logbook/setup';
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
  const referenceId = useAppSelector((state) => state.logbook.referenceId);

  return (
    <SearchList
      query={query}
      onQuery={setQuery}
      items={setups}
      keyOf={(setup) => setup.id}
      renderItem={(setup) => (
        <ListRow
          title={setup.name}
          detail={dotted(
            setup.id === referenceId && t('common.reference'),
            engineName(setup),
            format.measure('airDensity', setup.airDensity),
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
