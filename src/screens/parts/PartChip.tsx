import { memo, type ReactNode } from 'react';
import { Chip } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { SPACE } from '../../context/theme';
import { describeNeedle } from '../../modules/wording/describeJetting';
import { findNeedle } from '../../modules/jetting/needle';
import type { Size } from '../../modules/jetting/parts';

interface Props {
  size: Size;
  width: number;
  isChecked: boolean;
  onToggle: (size: Size) => void;
}

export const PartChip = memo(function PartChip({
  size,
  width,
  isChecked,
  onToggle,
}: Props): ReactNode {
  const locale = useLocale();
  const needle = findNeedle(String(size));
  return (
    <Chip
      label={String(size)}
      detail={needle && describeNeedle(needle, locale).replace(' · ', '\n')}
      isChecked={isChecked}
      onPress={() => onToggle(size)}
      style={{ width, paddingHorizontal: SPACE.xs }}
    />
  );
});
