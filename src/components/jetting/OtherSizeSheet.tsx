import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/locale';
import { useAppDispatch } from '../../context/store';
import { SPACE } from '../../context/theme';
import { jetTicked } from '../../modules/preferences/partsListSlice';
import { Caption, Column, Sheet } from '../ui';
import { SizeGrid } from './SizeGrid';

interface Props {
  label: string;
  sizes: readonly number[];
  onChoose: (size: number) => void;
  onClose: () => void;
}

/** The jets that the box lacks. Picking one also ticks it. */
export function OtherSizeSheet({ label, sizes, onChoose, onClose }: Props): ReactNode {
  const { t } = useLocale();
  const dispatch = useAppDispatch();

  function choose(size: number): void {
    dispatch(jetTicked(size));
    onChoose(size);
    onClose();
  }

  return (
    <Sheet label={label} onClose={onClose}>
      <Column style={styles.content}>
        <Caption>{t('carb.otherSizeHint')}</Caption>
        <SizeGrid label={label} sizes={sizes} ticked={[]} onPress={choose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.md } });
