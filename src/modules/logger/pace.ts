import { delay } from 'es-toolkit';
import { LoggerError } from './loggerError';

export interface ReadOptions {
  /** Takes the share read so far, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
  /** Hands the thread back between slices of work. By default, for one turn of the timers. */
  pause?: () => Promise<void>;
}

/** To be awaited between small steps of work, with the share done. */
export type Pace = (share: number) => Promise<void>;

const SLICE_MS = 12;

/** Slices go by the clock, so a slow phone holds the screen no longer than a fast one. */
export function createPace({ onProgress, signal, pause = () => delay(0) }: ReadOptions): Pace {
  let sliceStart = performance.now();
  return async (share) => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      onProgress?.(share);
      await pause();
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new LoggerError('cancelled');
  };
}
