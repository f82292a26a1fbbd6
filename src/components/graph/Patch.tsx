import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Frame } from './plot';

/** A plain rectangle behind a chart's lines. It is a view, so it shows before Skia has loaded. */
export const Patch = memo(function Patch({
  left,
  right,
  top,
  bottom,
  color,
}: Frame & { color: string }): ReactNode {
  const size = { width: right - left, height: bottom - top };
  return <View style={{ position: 'absolute', left, top, ...size, backgroundColor: color }} />;
});
