import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { pathThrough } from './pathThrough';
import type { Plot } from './plot';

/** Skia draws in a tree of its own that no context reaches, so the colour is handed in. */
export function Gridlines({ plot, color }: { plot: Plot; color: string }): ReactNode {
  const { left, right, y, yTicks } = plot;
  const path = yTicks
    .map((tick) =>
      pathThrough([
        [left, y(tick)],
        [right, y(tick)],
      ]),
    )
    .join('');
  return <Path path={path} color={color} style="stroke" strokeWidth={1} />;
}
