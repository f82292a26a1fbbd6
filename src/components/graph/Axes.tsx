import { Fragment, type ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';
import { clamp } from '../../utils/numbers';
import { AxisLabel } from './AxisLabel';
import type { AxisWording } from './chartData';
import { Patch } from './Patch';
import { MARGIN, type Plot, roomyTicks } from './plot';

const GRIDLINE_SPACING = 26;
const LABEL_HEIGHT = 14;
const LABEL_GAP = 6;

/** A little over the truth, and enough to keep labels apart without measuring them. */
function widthOf(text: string): number {
  return text.length * 7;
}

interface Props {
  plot: Plot;
  axis: AxisWording;
}

/** The gridlines, and their figures to the left. */
export function YAxis({ plot, axis }: Props): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  const { y, left, right, top, bottom } = plot;
  const beside = { x: left - LABEL_GAP, align: 'right', width: left + 2 } as const;
  const ends = { rich: Math.max(top / 2, LABEL_HEIGHT / 2), lean: bottom - 3 };
  const isClear = (at: number): boolean =>
    !axis.showsMixture || (at - ends.rich >= LABEL_HEIGHT && ends.lean - at >= LABEL_HEIGHT);

  return (
    <>
      {roomyTicks(y, GRIDLINE_SPACING, axis.isWhole).map((tick, index) => {
        const at = Math.floor(y(tick));
        if (!isClear(at)) return null;
        return (
          <Fragment key={index}>
            <Patch left={left} right={right} top={at} bottom={at + 1} color={palette.line} />
            <AxisLabel text={axis.format(tick)} y={at} {...beside} />
          </Fragment>
        );
      })}
      {axis.unit !== undefined && <AxisLabel text={axis.unit} y={top - LABEL_HEIGHT} {...beside} />}
      {axis.showsMixture && (
        <>
          <AxisLabel text={t('graph.richer')} tone="rich" y={ends.rich} {...beside} />
          <AxisLabel text={t('graph.leaner')} tone="lean" y={ends.lean} {...beside} />
        </>
      )}
    </>
  );
}

/** The figures under a plot: at round values, unless `ticks` names others. */
export function XAxis({ plot, axis, ticks }: Props & { ticks?: readonly number[] }): ReactNode {
  const { t } = useLocale();
  const { x, left, right, bottom } = plot;
  const { format, unit, isWhole, showsMixture } = axis;
  const edge = right + MARGIN.right;
  const y = bottom + LABEL_HEIGHT;
  const wordsY = y + MARGIN.row - 2;
  const spacing = Math.max(0, ...x.ticks(2).map((tick) => widthOf(format(tick)))) + 2 * LABEL_GAP;

  return (
    <>
      {(ticks ?? roomyTicks(x, spacing, isWhole)).map((tick) => {
        const text = format(tick);
        const reach = widthOf(text) / 2;
        if (unit && x(tick) + reach > edge - widthOf(unit) - LABEL_GAP) return null;
        const at = clamp(x(tick), { min: 0, max: edge - reach });
        return <AxisLabel key={tick} text={text} x={at} y={y} />;
      })}
      {unit !== undefined && <AxisLabel text={unit} x={edge} y={y} align="right" width={edge} />}
      {showsMixture && (
        <>
          <AxisLabel text={t('graph.leaner')} tone="lean" x={left} y={wordsY} align="left" />
          <AxisLabel text={t('graph.richer')} tone="rich" x={right} y={wordsY} align="right" />
        </>
      )}
    </>
  );
}
