import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Shape } from './shapes';

export function SkiaCanvas({ shapes }: { shapes: readonly Shape[] }): ReactNode {
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      {shapes.map(({ path, color, strokeWidth, dash }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          style={strokeWidth ? 'stroke' : 'fill'}
          strokeWidth={strokeWidth}
          strokeJoin="round"
        >
          {dash && <DashPathEffect intervals={[...dash]} />}
        </Path>
      ))}
    </Canvas>
  );
}
