import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { useLocale } from '../../context/locale';
import { Button } from '../ui';
import { PaintedCanvas } from './browser/PaintedCanvas';
import { skiaLoader } from './browser/skiaLoader';
import { DrawingMessage } from './DrawingMessage';
import type { Sketch } from './shapes';

/** A browser downloads Skia when the first drawing appears, and the screen works meanwhile. */
export function Surface(sketch: Sketch): ReactNode {
  const { t } = useLocale();
  const skia = useSyncExternalStore(skiaLoader.subscribe, skiaLoader.getState);
  useEffect(() => skiaLoader.request(), []);

  if (skia.status === 'ready') return <PaintedCanvas painter={skia.painter} {...sketch} />;
  if (skia.status === 'slow') return <DrawingMessage text={t('graph.loading')} />;
  if (skia.status !== 'failed') return null;
  return (
    <DrawingMessage text={t('graph.notLoaded')}>
      <Button kind="quiet" label={t('common.retry')} onPress={skiaLoader.retry} />
    </DrawingMessage>
  );
}
