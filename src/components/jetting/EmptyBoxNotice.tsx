import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { useAppSelector } from '../../context/store';
import { BOXED_PARTS, LIST_OF } from '../../modules/jetting/parts';
import { selectParts } from '../../modules/preferences/partsListSlice';
import { Button, Notice } from '../ui';

/** Leads to the parts list when one of its lists is empty. */
export function EmptyBoxNotice(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const parts = useAppSelector(selectParts);
  const part = BOXED_PARTS.find((each) => parts[LIST_OF[each]].length === 0);
  if (!part) return null;

  return (
    <Notice kind="caution" message={t('parts.emptyList', { list: t(`parts.lists.${part}`) })}>
      <Button grow label={t('parts.open')} onPress={() => navigation.navigate('Parts', { part })} />
    </Notice>
  );
}
