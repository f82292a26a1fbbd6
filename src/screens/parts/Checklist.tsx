import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { useSize } from '../../components/hooks/useSize';
import { Button, Caption, Heading, Row } from '../../components/ui';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import { SPACE } from '../../context/theme';
import { useFeedback } from '../../context/feedback';
import {
  type BoxedPart,
  CATALOGUE,
  COMMONLY_SOLD_MAIN_JETS,
  isInBox,
  LIST_OF,
  type Size,
} from '../../modules/jetting/parts';
import { enableOnly, selectParts } from '../../modules/preferences/partsListSlice';
import { PartChip } from './PartChip';
import { RangePicker } from './RangePicker';

const MIN_CHIP_WIDTHS: Record<BoxedPart, number> = {
  mainJet: 54,
  idleJet: 54,
  needle: 140,
  atomiser: 70,
};

/** Every size of one part, as a grid to tick. */
export function Checklist({ part }: { part: BoxedPart }): ReactNode {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const { fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const parts = useAppSelector(selectParts);
  const [grid, onLayout] = useSize();
  const [showsRange, setShowsRange] = useState(false);

  const all: readonly Size[] = CATALOGUE[LIST_OF[part]];
  const enabled = all.filter((size) => isInBox(parts, part, size));
  const enable = (sizes: readonly Size[]): void => dispatch(enableOnly(part, sizes));
  const toggle = useLatestCallback((size: Size) =>
    enable(enabled.includes(size) ? enabled.filter((each) => each !== size) : [...enabled, size]),
  );

  /** One slip would wipe out a list that was ticked by hand, so it can be undone. */
  function replaceWith(sizes: readonly Size[]): void {
    enable(sizes);
    const wasPicked = enabled.length > 0 && enabled.length < all.length;
    if (wasPicked)
      notify({
        message: t('parts.replaced'),
        action: { label: t('common.undo'), onPress: () => enable(enabled) },
      });
  }

  const room = (grid?.width ?? 0) + SPACE.xs;
  const columns = Math.max(1, Math.floor(room / (MIN_CHIP_WIDTHS[part] * fontScale + SPACE.xs)));
  const width = Math.floor(room / columns) - SPACE.xs;

  return (
    <>
      <Row spread align="baseline">
        <Heading>{t(`parts.lists.${part}`)}</Heading>
        <Caption role="status">
          {t('parts.tally', { enabled: enabled.length, total: all.length })}
        </Caption>
      </Row>
      <Row wrap gap="xs">
        <Button grow label={t('parts.all')} onPress={() => replaceWith(all)} />
        <Button grow label={t('parts.none')} onPress={() => replaceWith([])} />
        {part === 'mainJet' && (
          <Button
            grow
            label={t('parts.common')}
            onPress={() => replaceWith(COMMONLY_SOLD_MAIN_JETS)}
          />
        )}
        {part !== 'needle' && (
          <Button
            grow
            label={t('parts.range')}
            aria-expanded={showsRange}
            onPress={() => setShowsRange(!showsRange)}
          />
        )}
      </Row>
      {showsRange && (
        <RangePicker
          sizes={all}
          onReplace={replaceWith}
          onAdd={(sizes) => enable([...enabled, ...sizes])}
        />
      )}
      <Row
        role="group"
        aria-label={t(`parts.lists.${part}`)}
        wrap
        gap="xs"
        align="stretch"
        onLayout={onLayout}
      >
        {all.map((size) => (
          <PartChip
            key={size}
            size={size}
            width={grid ? width : MIN_CHIP_WIDTHS[part]}
            isChecked={enabled.includes(size)}
            onToggle={toggle}
          />
        ))}
      </Row>
    </>
  );
}
