import type { LineStyle } from '../../components/graph/plot';
import type { Palette } from '../../context/theme';
import type { Setup } from '../../modules/logbook/setup';

export function lineStyleOf(setup: Setup, isReference: boolean, palette: Palette): LineStyle {
  return isReference
    ? { color: palette.text, stroke: 'bold' }
    : { color: palette.graphLines[setup.lineColor] ?? palette.muted, stroke: 'plain' };
}
