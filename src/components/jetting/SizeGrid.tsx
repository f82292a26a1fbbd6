import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { findNeedle } from '../../modules/jetting/needle';
import type { Size } from '../../modules/jetting/parts';
import { describeNeedle } from '../../modules/wording/describeJetting';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { useSize } from '../hooks/useSize';
import { Chip, Row } from '../ui';

const JET_CHIP_WIDTH = 54;

interface ChipProps {
  size: Size;
  width: number;
  isChecked: boolean;
  onPress: (size: Size) => void;
}

const SizeChip = memo(function SizeChip({ size, width, isChecked, onPress }: ChipProps): ReactNode {
  const locale = useLocale();
  const needle = findNeedle(String(size));
  return (
    <Chip
      label={String(size)}
      detail={needle && describeNeedle(needle, locale).replace(' · ', '\n')}
      isChecked={isChecked}
      onPress={() => onPress(size)}
      style={{ width, paddingHorizontal: SPACE.xs }}
    />
  );
});

interface Props<T> {
  label: string;
  sizes: readonly T[];
  ticked: readonly T[];
  minWidth?: number;
  onPress: (size: T) => void;
}

/** Sizes to tick, in as many even columns as fit. */
export function SizeGrid<T extends Size>({
  label,
  sizes,
  ticked,
  minWidth = JET_CHIP_WIDTH,
  onPress,
}: Props<T>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [grid, onLayout] = useSize();
  const press = useLatestCallback((size: Size) => onPress(size as T));

  const room = (grid?.width ?? 0) + SPACE.xs;
  const columns = Math.max(1, Math.floor(room / (minWidth * fontScale + SPACE.xs)));
  const width = grid ? Math.floor(room / columns) - SPACE.xs : minWidth;

  return (
    <Row role="group" aria-label={label} wrap gap="xs" align="stretch" onLayout={onLayout}>
      {sizes.map((size) => (
        <SizeChip
          key={size}
          size={size}
          width={width}
          isChecked={ticked.includes(size)}
          onPress={press}
        />
      ))}
    </Row>
  );
}
