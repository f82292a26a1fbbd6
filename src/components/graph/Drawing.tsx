import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLocale } from '../../context/locale';
import { DrawingMessage } from './DrawingMessage';
import type { Sketch } from './shapes';
import { Surface } from './Surface';

function Unavailable(): ReactNode {
  return <DrawingMessage text={useLocale().t('graph.unavailable')} />;
}

/** Draws over the whole of its parent. Where Skia cannot run it says so, and the screen lives on. */
export const Drawing = memo(function Drawing(sketch: Sketch): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={Unavailable}>
      <Surface {...sketch} />
    </ErrorBoundary>
  );
}, isEqual);
