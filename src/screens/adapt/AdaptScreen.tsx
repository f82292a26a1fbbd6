import type { ReactNode } from 'react';
import { NeedsReference } from '../../components/logbook/NeedsReference';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { selectCurrentEngine, selectReference } from '../../modules/logbook/selectors';
import type { ScreenProps } from '../routes';
import { Adapter } from './Adapter';

export function AdaptScreen({ route }: ScreenProps<'Adapt'>): ReactNode {
  const { t } = useLocale();
  const engine = useAppSelector(selectCurrentEngine);
  const reference = useAppSelector(selectReference);

  if (!engine || !reference) return <NeedsReference title={t('adapt.title')} help="adapt" />;
  return (
    <Adapter engine={engine} reference={reference} forecastHour={route.params?.forecastHour} />
  );
}
