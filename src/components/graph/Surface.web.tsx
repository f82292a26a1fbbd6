import { type ReactNode, useEffect, useRef, useSyncExternalStore } from 'react';
import { useLocale } from '../../context/locale';
import { Button } from '../ui';
import { DrawingMessage } from './DrawingMessage';
import type { Sketch } from './shapes';
import { skiaLoader } from './skiaLoader';

/** A browser downloads Skia when the first drawing appears, and the screen works meanwhile. */
export function Surface({ shapes, size }: Sketch): ReactNode {
  const { t } = useLocale();
  const skia = useSyncExternalStore(skiaLoader.subscribe, skiaLoader.getState);
  const canvas = useRef<HTMLCanvasElement>(null);

  useEffect(() => skiaLoader.request(), []);
  useEffect(() => {
    if (skia.status === 'ready' && canvas.current) skia.draw(canvas.current, { shapes, size });
  }, [skia, shapes, size]);

  if (skia.status === 'ready')
    return <canvas aria-hidden ref={canvas} style={{ position: 'absolute', ...size }} />;
  if (skia.status === 'slow') return <DrawingMessage text={t('graph.loading')} />;
  if (skia.status !== 'failed') return null;
  return (
    <DrawingMessage text={t('graph.notLoaded')}>
      <Button kind="quiet" label={t('common.retry')} onPress={skiaLoader.retry} />
    </DrawingMessage>
  );
}
