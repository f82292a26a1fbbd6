import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { debounce } from 'es-toolkit';
import type { PaintOrder, WorkerMessage } from './messages';
import { rasterise } from './rasterise';

async function start(canvasKit: Blob): Promise<void> {
  const address = URL.createObjectURL(canvasKit);
  await LoadSkiaWeb({ locateFile: () => address });
  URL.revokeObjectURL(address);
  postMessage('started');
}

/** Of the orders that arrive while it paints, only the last is painted. */
function adopt(canvas: OffscreenCanvas, orders: MessagePort): void {
  orders.onmessage = debounce(({ data }: MessageEvent<PaintOrder>) => rasterise(canvas, data), 0);
}

addEventListener('message', ({ data }: MessageEvent<WorkerMessage>) => {
  if (data.kind === 'start') start(data.canvasKit).catch(reportError);
  else adopt(data.canvas, data.orders);
});
