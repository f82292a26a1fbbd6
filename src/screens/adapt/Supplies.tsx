import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FuelSheet } from '../../components/jetting/FuelSheet';
import { Card, Divider, ListRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { editEngine } from '../../modules/logbook/engineEdits';
import { selectFuelOf } from '../../modules/logbook/selectors';
import { describeFuel } from '../../modules/wording/describeJetting';

/** The fuel that the answer is for and, until the user has been through it, the jet box. */
export function Supplies({ engineId }: { engineId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const fuel = useAppSelector((state) => selectFuelOf(state, engineId));
  const isBoxEdited = useAppSelector((state) => state.partsList.isEdited);
  const [isChangingFuel, setChangingFuel] = useState(false);

  return (
    <Card isFlush>
      <ListRow
        leadsOn
        icon="gas-station-outline"
        title={t('fuel.title')}
        detail={describeFuel(fuel, locale)}
        onPress={() => setChangingFuel(true)}
      />
      {!isBoxEdited && (
        <>
          <Divider />
          <ListRow
            leadsOn
            icon="toolbox-outline"
            title={t('adapt.box.title')}
            detail={t('adapt.box.detail')}
            onPress={() => navigation.navigate('Parts')}
          />
        </>
      )}
      {isChangingFuel && (
        <FuelSheet
          fuel={fuel}
          onSave={(changed) => dispatch(editEngine(engineId, { fuel: changed }))}
          onClose={() => setChangingFuel(false)}
        />
      )}
    </Card>
  );
}
