import { memo, type ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';
import { BAND_SPANS, BANDS } from '../../modules/jetting/bands';
import type { GraphView } from '../../modules/jetting/curve';
import { NEUTRAL_PCT } from '../../modules/jetting/deltas';
import { XAxis, YAxis } from './Axes';
import { AxisLabel } from './AxisLabel';
import type { AxisWording } from './chartData';
import { Patch } from './Patch';
import type { Plot } from './plot';

const THROTTLE_TICKS_PCT = [0, 25, 50, 75, 100];
const THROTTLE_AXIS: AxisWording = { format: (pct) => `${pct} %` };

interface Props {
  plot: Plot;
  view: GraphView;
}

/** What stands behind the richness graph's lines: the three bands, and the axes. */
export const RichnessFrame = memo(function RichnessFrame({ plot, view }: Props): ReactNode {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { x, y, left, right, bottom } = plot;
  const axes: Record<GraphView, AxisWording> = {
    index: { format: (index) => format.fixed(index, 2) },
    delta: { format: (pct) => `${format.signed(pct, 0)} %`, isWhole: true },
  };

  return (
    <>
      {[BAND_SPANS.idle, BAND_SPANS.main].map(({ min, max }) => (
        <Patch
          key={min}
          left={x(min)}
          right={x(max)}
          top={0}
          bottom={bottom + 4}
          color={palette.inset}
        />
      ))}
      {BANDS.map((band) => {
        const { min, max } = BAND_SPANS[band];
        const width = x(max) - x(min) + 16;
        return (
          <AxisLabel
            key={band}
            text={t(`bands.${band}`)}
            x={x((min + max) / 2)}
            y={11}
            width={width}
          />
        );
      })}
      {view === 'delta' && (
        <Patch
          left={left}
          right={right}
          top={y(NEUTRAL_PCT)}
          bottom={y(-NEUTRAL_PCT)}
          color={palette.neutralZone}
        />
      )}
      <YAxis plot={plot} axis={{ ...axes[view], showsMixture: true }} />
      <XAxis plot={plot} axis={THROTTLE_AXIS} ticks={THROTTLE_TICKS_PCT} />
    </>
  );
});
