import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { WorkerMessage } from './messages';

type SkiaState =
  { status: 'absent' | 'loading' | 'slow' | 'failed' } | { status: 'ready'; painter: Worker };

/** A wait shorter than this needs no explanation. */
const SLOW_AFTER_MS = 1500;

let state: SkiaState = { status: 'absent' };
const listeners = new Set<() => void>();

function enter(next: SkiaState): void {
  state = next;
  for (const listener of listeners) listener();
}

async function downloadCanvasKit(): Promise<Blob> {
  const response = await fetch(canvasKitUrl);
  if (!response.ok) throw new Error(`CanvasKit: HTTP ${response.status}`);
  return new Blob([await response.blob()], { type: 'application/wasm' });
}

/** Any fault ends the worker, so that Retry starts afresh. */
function load(): void {
  const painter = new Worker(new URL('./painter.worker.ts', import.meta.url), { type: 'module' });
  const timer = setTimeout(() => enter({ status: 'slow' }), SLOW_AFTER_MS);

  function fail(): void {
    clearTimeout(timer);
    painter.terminate();
    enter({ status: 'failed' });
  }

  enter({ status: 'loading' });
  painter.onmessage = () => {
    clearTimeout(timer);
    enter({ status: 'ready', painter });
  };
  const crash = new Promise((_, reject) => (painter.onerror = reject));
  const start = downloadCanvasKit().then((canvasKit) =>
    painter.postMessage({ kind: 'start', canvasKit } satisfies WorkerMessage),
  );
  Promise.all([start, crash]).catch(fail);
}

/**
 * Brings Skia into a browser, once for all drawings. It weighs several times the rest of the app,
 * and runs in a worker, where it holds up no tap.
 */
export const skiaLoader = {
  getState: (): SkiaState => state,

  subscribe: (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  request: (): void => {
    if (state.status === 'absent') load();
  },

  retry: (): void => {
    if (state.status === 'failed') load();
  },
};
