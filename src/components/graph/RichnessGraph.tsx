import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { usePalette } from '../../context/theme';
import type { Jetting } from '../../modules/jetting/carb';
import { curveOf } from '../../modules/jetting/curve';
import { seriesOf } from '../../modules/jetting/parts';
import { clamp } from '../../utils/numbers';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { useSize } from '../hooks/useSize';
import { toneOf } from '../jetting/toneOf';
import { Caption } from '../ui';
import { adjustable } from './adjustable';
import { Drawing } from './Drawing';
import { DrawingMessage } from './DrawingMessage';
import type { GraphLine } from './plot';
import { type LineReading, Readout } from './Readout';
import { curveShapes, plotOf, rangeOf, THROTTLE, valueAt } from './richnessCurves';
import { RichnessFrame } from './RichnessFrame';
import { ScrubArea } from './ScrubArea';

const READ_STEP_PCT = 5;

export const FIRST_READ_PCT = 50;

export interface ThrottleReading {
  throttlePct: number;
  onRead: (throttlePct: number) => void;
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
  const palette = usePalette();
  const [size, onLayout] = useSize();
  const view = against ? 'delta' : 'index';

  const curves = useMemo(
    () => lines.map((line) => ({ ...line, values: curveOf(line.jetting, against) })),
    [lines, against],
  );
  const { min, max } = useMemo(() => rangeOf(curves, view), [curves, view]);
  const plot = useMemo(() => size && plotOf(size, { min, max }), [size, min, max]);
  const title = useMemo(() => t('graph.title'), [t]);

  const read = (pct: number): void =>
    onRead(clamp(Math.round(pct / READ_STEP_PCT) * READ_STEP_PCT, THROTTLE));
  const scrub = useLatestCallback((x: number) => plot && read(plot.x.invert(x)));

  const readings = curves.map((curve): LineReading => {
    const { key, label, color, stroke } = curve;
    const value = valueAt(curve, throttlePct);
    const text = against ? `${format.signed(value)} %` : format.fixed(value, 3);
    return { key, label, color, stroke, text, tone: against ? toneOf(value) : 'text' };
  });
  const spoken = readings.map(({ label, text }) => `${label} ${text}`);

  const explainsDq =
    !against && lines.some(({ jetting }) => seriesOf(jetting.carb.atomiser) === 'DQ');

  return (
    <>
      <View onLayout={onLayout} style={{ flexGrow: 1, minHeight }}>
        {plot && <RichnessFrame plot={plot} view={view} />}
        {size && plot && curves.length > 0 && (
          <Drawing size={size} shapes={curveShapes(curves, plot, throttlePct, palette.muted)} />
        )}
        <View
          {...adjustable({
            label: title,
            range: THROTTLE,
            value: throttlePct,
            valueText: [`${throttlePct} %`, ...spoken].join('; '),
            onStep: (steps) => read(throttlePct + steps * READ_STEP_PCT),
          })}
          style={StyleSheet.absoluteFill}
        >
          <ScrubArea onScrub={scrub} />
        </View>
        {message !== undefined && <DrawingMessage text={message} />}
      </View>
      {hasReadout && <Readout throttlePct={throttlePct} readings={readings} />}
      {hasReadout && explainsDq && <Caption>{t('graph.dq')}</Caption>}
    </>
  );
}
