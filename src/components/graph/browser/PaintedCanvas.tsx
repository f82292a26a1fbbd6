import { type ReactNode, useLayoutEffect, useRef } from 'react';
import type { Sketch } from '../shapes';
import type { PaintOrder, WorkerMessage } from './messages';

/** A finer grain costs time with every tap, and no eye sees it in a line. */
const MAX_PIXEL_RATIO = 2;

/** A canvas that `painter` keeps up to date. */
export function PaintedCanvas({ painter, shapes, size }: Sketch & { painter: Worker }): ReactNode {
  const holder = useRef<HTMLDivElement>(null);
  const port = useRef<MessagePort>(null);

  // A canvas can be handed over only once, so the effect that does so makes its own.
  useLayoutEffect(() => {
    const element = document.createElement('canvas');
    Object.assign(element.style, { display: 'block', width: '100%', height: '100%' });
    const canvas = element.transferControlToOffscreen();
    const { port1, port2: orders } = new MessageChannel();
    const message: WorkerMessage = { kind: 'adopt', canvas, orders };
    painter.postMessage(message, [canvas, orders]);
    port.current = port1;
    holder.current?.append(element);
    return () => {
      port1.close();
      element.remove();
    };
  }, [painter]);

  // The worker paints while the browser lays out the figures around it.
  useLayoutEffect(() => {
    const pixelRatio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
    port.current?.postMessage({ shapes, size, pixelRatio } satisfies PaintOrder);
  }, [painter, shapes, size]);

  return <div aria-hidden ref={holder} style={{ position: 'absolute', ...size }} />;
}
