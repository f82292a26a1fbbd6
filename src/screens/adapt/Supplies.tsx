import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FuelRow } from '../../components/engine/FuelRow';
import { Card, Divider, ListRow } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';

/** The fuel that the answer is for and, until the user has been through it, the jet box. */
export function Supplies({ engineId }: { engineId: string }): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isBoxEdited = useAppSelector((state) => state.partsList.isEdited);

  return (
    <Card isFlush>
      <FuelRow engineId={engineId} />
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
    </Card>
  );
}
