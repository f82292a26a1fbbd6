import type { ReactNode } from 'react';
import { useLocale } from '../../context/locale';
import { BAND_SPANS, BANDS } from '../../modules/jetting/bands';
import type { GraphView } from '../../modules/jetting/curve';
import { AxisLabel } from './AxisLabel';
import type { Plot } from './plot';

const THROTTLE_TICKS_PCT = [0, 25, 50, 75, 100];

export function GraphAxes({ plot, view }: { plot: Plot; view: GraphView }): ReactNode {
  const { t, format } = useLocale();
  const { x, y, yTicks, left, bottom } = plot;
  return (
    <>
      {BANDS.map((band) => {
        const { min, max } = BAND_SPANS[band];
        return (
          <AxisLabel
            key={band}
            text={t(`bands.${band}`)}
            x={x((min + max) / 2)}
            y={12}
            width={x(max) - x(min) + 16}
          />
        );
      })}
      {yTicks.map((tick) => (
        <AxisLabel
          key={tick}
          text={view === 'index' ? format.fixed(tick, 2) : `${format.signed(tick, 0)} %`}
          x={left - 6}
          y={y(tick)}
          align="right"
        />
      ))}
      {THROTTLE_TICKS_PCT.map((tick) => (
        <AxisLabel
          key={tick}
          text={`${tick} %`}
          x={x(tick) + (tick === 100 ? 6 : 0)}
          y={bottom + 13}
          align={tick === 100 ? 'right' : 'center'}
        />
      ))}
    </>
  );
}
