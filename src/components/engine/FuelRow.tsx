import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { editEngine } from '../../modules/logbook/engineEdits';
import { selectFuelOf } from '../../modules/logbook/selectors';
import { describeFuel } from '../../modules/wording/describeJetting';
import { FuelSheet } from '../jetting/FuelSheet';
import { ListRow } from '../ui';

/** Shows and changes the fuel that an engine's answers and new runs use. */
export function FuelRow({ engineId }: { engineId: string }): ReactNode {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const fuel = useAppSelector((state) => selectFuelOf(state, engineId));
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <ListRow
        leadsOn
        icon="gas-station-outline"
        title={locale.t('fuel.title')}
        detail={describeFuel(fuel, locale)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FuelSheet
          fuel={fuel}
          onSave={(changed) =>
            !isEqual(changed, fuel) && dispatch(editEngine(engineId, { fuel: changed }))
          }
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
