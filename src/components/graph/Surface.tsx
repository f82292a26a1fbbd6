import {
  Canvas,
  createPicture,
  PaintStyle,
  Picture,
  Skia,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { paintShapes } from './paintShapes';
import type { Sketch } from './shapes';

/** A phone has Skia built in, and draws at once. */
export function Surface({ shapes, size }: Sketch): ReactNode {
  const picture = useMemo(
    () =>
      createPicture(
        (canvas) => paintShapes({ Skia, PaintStyle, StrokeJoin }, canvas, shapes),
        size,
      ),
    [shapes, size],
  );
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
