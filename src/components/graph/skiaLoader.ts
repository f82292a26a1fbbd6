import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { rasterise } from './rasterise';

type SkiaState =
  | { status: 'absent' | 'loading' | 'slow' | 'failed' }
  | { status: 'ready'; draw: typeof rasterise };

/** A wait shorter than this needs no explanation. */
const SLOW_AFTER_MS = 1500;

let state: SkiaState = { status: 'absent' };
let hasFailedToStart = false;
const listeners = new Set<() => void>();

function enter(next: SkiaState): void {
  state = next;
  for (const listener of listeners) listener();
}

/** Skia would fetch this file itself, but never a second time after a failure. */
async function downloadCanvasKit(): Promise<Blob> {
  const response = await fetch(canvasKitUrl);
  if (!response.ok) throw new Error(`CanvasKit: HTTP ${response.status}`);
  return new Blob([await response.blob()], { type: 'application/wasm' });
}

async function start(canvasKit: Blob): Promise<typeof rasterise> {
  const address = URL.createObjectURL(canvasKit);
  try {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: () => address });
    return (await import('./rasterise')).rasterise;
  } catch (error) {
    hasFailedToStart = true;
    throw error;
  } finally {
    URL.revokeObjectURL(address);
  }
}

async function load(): Promise<void> {
  enter({ status: 'loading' });
  const timer = setTimeout(() => enter({ status: 'slow' }), SLOW_AFTER_MS);
  try {
    const canvasKit = await downloadCanvasKit();
    // A page remembers a script that failed. The download shows that a new page can be had.
    if (hasFailedToStart) {
      enter({ status: 'failed' });
      location.reload();
    } else {
      enter({ status: 'ready', draw: await start(canvasKit) });
    }
  } catch {
    enter({ status: 'failed' });
  } finally {
    clearTimeout(timer);
  }
}

/** Brings Skia into a browser, once for all drawings. It weighs several times the rest of the app. */
export const skiaLoader = {
  getState: (): SkiaState => state,

  subscribe: (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  request: (): void => {
    if (state.status === 'absent') void load();
  },

  retry: (): void => {
    if (state.status === 'failed') void load();
  },
};
