import type { Range } from '../../utils/numbers';
import type { LineStyle } from './plot';
import type { Point } from './shapes';

export interface AxisWording {
  format: (value: number) => string;
  /** Written at the end of the axis. */
  unit?: string;
  /** Has ticks at whole numbers only. */
  isWhole?: boolean;
  /** Says at its ends which way is leaner and which richer. */
  showsMixture?: boolean;
}

export interface Axis extends AxisWording {
  /** The axis fits the data over at least this, so that noise never looks large. */
  minSpan: number;
  /** Always in view, whatever the data. */
  range?: Range;
}

export interface ChartLine {
  points: readonly Point[];
  color: string;
  stroke?: LineStyle['stroke'];
  /** Its name in the key. */
  label?: string;
  hasDots?: boolean;
  /** Is drawn in the lane of `lowerY`. */
  isLower?: boolean;
}

export interface BandPoint {
  x: number;
  low: number;
  high: number;
}

export interface Mark {
  id: string;
  x: number;
  y: number;
  verdict: 'lean' | 'good' | 'rich' | null;
}

/** What a chart shows, in the units that its axes are written in. */
export interface ChartData {
  x: Axis;
  y: Axis;
  /** A second lane under the first, for lines whose range is far from the others'. */
  lowerY?: Axis;
  lines?: readonly ChartLine[];
  band?: readonly BandPoint[];
  rule?: { x: number; label: string };
  marks?: readonly Mark[];
}
