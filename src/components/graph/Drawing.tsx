import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLocale } from '../../context/locale';
import { DrawingMessage } from './DrawingMessage';
import type { Shape } from './shapes';
import { SkiaCanvas } from './SkiaCanvas';

function Unavailable(): ReactNode {
  return <DrawingMessage text={useLocale().t('graph.unavailable')} />;
}

/** Draws over the whole of its parent. Where Skia cannot run it says so, and the screen lives on. */
export const Drawing = memo(function Drawing({ shapes }: { shapes: readonly Shape[] }): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={Unavailable}>
      <SkiaCanvas shapes={shapes} />
    </ErrorBoundary>
  );
}, isEqual);
