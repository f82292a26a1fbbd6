import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLocale } from '../../context/locale';
import type { Jetting } from '../../modules/jetting/carb';
import { curveOf, type GraphView } from '../../modules/jetting/curve';
import { NEUTRAL_PCT } from '../../modules/jetting/deltas';
import { clamp } from '../../utils/numbers';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { useSize } from '../hooks/useSize';
import { toneOf } from '../jetting/toneOf';
import { onKeys } from '../ui/onKeys';
import { DrawingMessage } from './Drawing';
import { GraphAxes } from './GraphAxes';
import { type Curve, GraphCanvas, valueAt } from './GraphCanvas';
import { createPlot, type GraphLine } from './plot';
import { type LineReading, Readout } from './Readout';
import { useScrub } from './useScrub';

const THROTTLE = { min: 0, max: 100 };
const READ_STEP_PCT = 5;
const MIN_SPANS: Record<GraphView, number> = { index: 0.1, delta: 10 };

export const FIRST_READ_PCT = 50;

export interface ThrottleReading {
  throttlePct: number;
  onRead: (throttlePct: number) => void;
}

function valuesInView(curves: readonly Curve[], view: GraphView): number[] {
  const drawn = curves.flatMap(({ values }) => values);
  if (view === 'delta') return [...drawn, -NEUTRAL_PCT, NEUTRAL_PCT];
  return drawn.length > 0 ? drawn : [1];
}

interface Props extends ThrottleReading {
  lines: readonly GraphLine[];
  /** Shows the lines in % against this, and not as the index. */
  against?: Jetting;
  /** Says, over the graph, why a line is missing. */
  message?: string;
  /** It grows beyond this where its parent has room. */
  minHeight: number;
  hasReadout?: boolean;
}

export function RichnessGraph({
  lines,
  against,
  message,
  minHeight,
  hasReadout = true,
  throttlePct,
  onRead,
}: Props): ReactNode {
  const { t, format } = useLocale();
  const [size, onLayout] = useSize();
  const view = against ? 'delta' : 'index';

  const curves = useMemo(
    () => lines.map((line) => ({ ...line, values: curveOf(line.jetting, against) })),
    [lines, against],
  );
  const plot = useMemo(
    () => size && createPlot(size, THROTTLE, valuesInView(curves, view), MIN_SPANS[view]),
    [size, curves, view],
  );

  const read = (pct: number): void =>
    onRead(clamp(Math.round(pct / READ_STEP_PCT) * READ_STEP_PCT, THROTTLE));
  const step = (steps: number): void => read(throttlePct + steps * READ_STEP_PCT);
  const scrub = useScrub(useLatestCallback((x: number) => plot && read(plot.x.invert(x))));

  const readings = curves.map((curve): LineReading => {
    const { key, label, color, stroke } = curve;
    const value = valueAt(curve, throttlePct);
    const text = against ? `${format.signed(value)} %` : format.fixed(value, 3);
    return { key, label, color, stroke, text, tone: against ? toneOf(value) : 'text' };
  });

  return (
    <>
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={t('graph.title')}
          aria-valuemin={THROTTLE.min}
          aria-valuemax={THROTTLE.max}
          aria-valuenow={throttlePct}
          aria-valuetext={[
            `${throttlePct} %`,
            ...readings.map(({ label, text }) => `${label} ${text}`),
          ].join('; ')}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          {...onKeys({ ArrowLeft: () => step(-1), ArrowRight: () => step(1) })}
          onLayout={onLayout}
          style={{ flexGrow: 1, minHeight }}
        >
          {plot && (
            <GraphCanvas plot={plot} curves={curves} view={view} throttlePct={throttlePct} />
          )}
          {plot && <GraphAxes plot={plot} view={view} />}
          {message !== undefined && <DrawingMessage text={message} />}
        </View>
      </GestureDetector>
      {hasReadout && <Readout throttlePct={throttlePct} readings={readings} />}
    </>
  );
}
