import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Drawing } from '../../components/graph/Drawing';
import { pathThrough, type Point, type Shape, uprightAt } from '../../components/graph/shapes';
import { useSize } from '../../components/hooks/useSize';
import { usePalette } from '../../context/theme';
import { type Carb, needleOf } from '../../modules/jetting/carb';
import { meteringDepthMm } from '../../modules/jetting/metering';
import { diameterAtMm, type Needle } from '../../modules/jetting/needle';
import { boreMm, seriesOf } from '../../modules/jetting/parts';
import { sequence } from '../../utils/numbers';

const HEIGHT = 112;
const AXIS = HEIGHT / 2;
const WALL = 9;
const SHOWN_LENGTH_MM = 56;

/** Diameters are drawn far larger than lengths, or no taper could be seen. */
const DP_PER_MM = 32;

interface Props {
  needle: Needle;
  atomiser: string;
  other: Carb;
  throttlePct: number;
}

/** The needle lies with its tip to the right. The marked end of the atomiser is where it meters. */
export const NeedleDrawing = memo(function NeedleDrawing({
  needle,
  atomiser,
  other,
  throttlePct,
}: Props): ReactNode {
  const palette = usePalette();
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const x = scaleLinear([SHOWN_LENGTH_MM, -4], [0, width]);
  const depthMm = meteringDepthMm(needle, seriesOf(atomiser), throttlePct);
  const mouth = x(depthMm);
  const boreRadius = (boreMm(atomiser) / 2) * DP_PER_MM;

  /** Shifted so that both needles meter at the same place in the drawing. */
  function outline(drawn: Needle, inAtomiser: string): string {
    const shiftMm = depthMm - meteringDepthMm(drawn, seriesOf(inAtomiser), throttlePct);
    const side = (sign: number): Point[] =>
      sequence({ min: 0, max: SHOWN_LENGTH_MM + 4 }).map((mm) => [
        x(mm + shiftMm),
        AXIS + (sign * diameterAtMm(drawn, mm) * DP_PER_MM) / 2,
      ]);
    return pathThrough([...side(1).reverse(), ...side(-1)]);
  }

  const wall = (sign: number): string =>
    pathThrough([mouth, width].map((end) => [end, AXIS + sign * (boreRadius + WALL / 2)]));

  const shapes: Shape[] = [
    { path: wall(1) + wall(-1), color: palette.outline, strokeWidth: WALL },
    { path: outline(needle, atomiser), color: palette.brass },
    {
      path: outline(needleOf(other), other.atomiser),
      color: palette.text,
      strokeWidth: 1.25,
      dash: [5, 4],
    },
    { path: uprightAt(mouth, 0, HEIGHT), color: palette.edited, strokeWidth: 3 },
  ];

  return (
    <View onLayout={onLayout} style={{ height: HEIGHT }}>
      {size && <Drawing size={size} shapes={shapes} />}
    </View>
  );
});
