import type { Sketch } from '../shapes';

export interface PaintOrder extends Sketch {
  pixelRatio: number;
}

/** The worker answers `start` once it can paint. Each canvas gets its orders on a port of its own. */
export type WorkerMessage =
  | { kind: 'start'; canvasKit: Blob }
  | { kind: 'adopt'; canvas: OffscreenCanvas; orders: MessagePort };
