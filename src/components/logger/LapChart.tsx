import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';
import type { LoggerLap } from '../../modules/logger/session';
import { Chart } from '../graph/Chart';
import type { Point } from '../graph/shapes';

const PROBES = [
  { role: 'exhaust', peak: 'peakExhaustC', color: 'former', minSpan: 40 },
  { role: 'water', peak: 'peakWaterC', color: 'edited', minSpan: 6 },
] as const;

/** Exhaust and water by lap, each in a lane of its own. */
export function LapChart({ laps }: { laps: readonly LoggerLap[] }): ReactNode {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { symbol, fromMetric } = format.unit('temperature');

  const lanes = PROBES.flatMap(({ role, peak, color, minSpan }) => {
    const points = laps.flatMap((lap, index): Point[] => {
      const value = lap[peak];
      return value === null ? [] : [[index + 1, fromMetric(value)]];
    });
    if (points.length < 2) return [];
    const label = `${t(`logger.channels.${role}`)}, ${symbol}`;
    const values = points.map(([, value]) => value);
    return {
      line: { label, points, color: palette[color], hasDots: true },
      axis: { format: String, minSpan, isWhole: true },
      summary: t('logger.laps.range', {
        label,
        min: format.number(Math.min(...values), 0),
        max: format.number(Math.max(...values), 0),
      }),
    };
  });
  const [upper, lower] = lanes;
  if (!upper) return null;

  return (
    <Chart
      summary={lanes.map(({ summary }) => summary).join(' ')}
      height={lower ? 190 : 130}
      x={{ format: String, minSpan: 2, isWhole: true, unit: t('graph.lap') }}
      y={upper.axis}
      lowerY={lower?.axis}
      lines={lanes.map(({ line }, index) => ({ ...line, isLower: index > 0 }))}
    />
  );
}
