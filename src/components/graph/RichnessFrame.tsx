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
import { MARGIN, type Plot } from './plot';
import { COMMON_INDEX } from './richnessCurves';

const THROTTLE_TICKS_PCT = [0, 25, 50, 75, 100];
const THROTTLE_AXIS: AxisWording = { format: (pct) => `${pct} %` };

/** The shading runs on under the lowest line, to hold its dot. */
const OVERHANG = 5;

function ThrottleLabels({ plot }: { plot: Plot }): ReactNode {
  const { t } = useLocale();
  const { x, top } = plot;
  return (
    <>
      {BANDS.map((band) => {
        const { min, max } = BAND_SPANS[band];
        const place = { x: x((min + max) / 2), y: top / 2, width: x(max) - x(min) + 16 };
        return <AxisLabel key={band} text={t(`bands.${band}`)} {...place} />;
      })}
      <XAxis plot={plot} axis={THROTTLE_AXIS} ticks={THROTTLE_TICKS_PCT} />
    </>
  );
}

function IndexAxis({ plot }: { plot: Plot }): ReactNode {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { y, left, right, bottom } = plot;
  const formatIndex = (index: number): string => format.fixed(index, 2);
  const level = Math.floor(y(COMMON_INDEX));
  return (
    <>
      <YAxis plot={plot} axis={{ format: formatIndex, showsMixture: true }} />
      <Patch left={left} right={right} top={level} bottom={level + 1} color={palette.outline} />
      <AxisLabel
        text={t('graph.common', { index: formatIndex(COMMON_INDEX) })}
        x={(left + right) / 2}
        y={bottom - 3}
        width={right - left}
      />
    </>
  );
}

function DeltaAxis({ plot }: { plot: Plot }): ReactNode {
  const { format } = useLocale();
  const palette = usePalette();
  const { y, left, right } = plot;
  const neutral = { left, right, top: y(NEUTRAL_PCT), bottom: y(-NEUTRAL_PCT) };
  const formatPct = (pct: number): string => `${format.signed(pct, 0)} %`;
  return (
    <>
      <Patch {...neutral} color={palette.neutralZone} />
      <YAxis plot={plot} axis={{ format: formatPct, isWhole: true, showsMixture: true }} />
    </>
  );
}

interface Props {
  plot: Plot;
  view: GraphView;
}

/** What stands behind the richness graph's lines: the three bands, and the axes. */
export const RichnessFrame = memo(function RichnessFrame({ plot, view }: Props): ReactNode {
  const palette = usePalette();
  const { x, top, bottom } = plot;
  const shade = { top: 0, bottom: bottom + OVERHANG, color: palette.inset };
  return (
    <>
      {[BAND_SPANS.idle, BAND_SPANS.main].map(({ min, max }) => (
        <Patch key={min} left={x(min)} right={x(max)} {...shade} />
      ))}
      {top >= MARGIN.row && <ThrottleLabels plot={plot} />}
      {view === 'index' ? <IndexAxis plot={plot} /> : <DeltaAxis plot={plot} />}
    </>
  );
});
