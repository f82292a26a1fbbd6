import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectSetupsMatching } from '../../modules/logbook/selectors';
import { engineName, type Setup } from '../../modules/logbook/setup';
import { dotted } from '../../utils/text';
import { SearchSheet } from '../fields/SearchSheet';
import { ListRow } from '../ui';

interface Props {
  label: string;
  onChoose: (setup: Setup) => void;
  onClose: () => void;
}

export function SetupSheet({ label, onChoose, onClose }: Props): ReactNode {
  const { t, format } = useLocale();
  const [query, setQuery] = useState('');
  const setups = useAppSelector((state) => selectSetupsMatching(state, query));
  const referenceId = useAppSelector((state) => state.logbook.referenceId);

  return (
    <SearchSheet
      label={label}
      onClose={onClose}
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
