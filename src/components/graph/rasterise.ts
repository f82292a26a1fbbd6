import { Skia } from '@shopify/react-native-skia';
import { paintShapes } from './paintShapes';
import type { Sketch } from './shapes';

/** A finer grain costs time with every tap, and no eye sees it in a line. */
const MAX_PIXEL_RATIO = 2;

function pictureBytesOf({ shapes, size }: Sketch): Uint8Array | null {
  const recorder = Skia.PictureRecorder();
  paintShapes(recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height)), shapes);
  const picture = recorder.finishRecordingAsPicture();
  const bytes = picture.serialize();
  for (const used of [picture, recorder]) used.dispose();
  return bytes;
}

/**
 * Has Skia paint a browser's canvas on the CPU. Its own `Canvas` would make a WebGL context and
 * compile shaders for each chart that appears, which costs far more than these few lines do.
 */
export function rasterise(target: HTMLCanvasElement, { shapes, size }: Sketch): void {
  const ratio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
  const width = Math.ceil(size.width * ratio);
  const height = Math.ceil(size.height * ratio);
  if (target.width !== width || target.height !== height) Object.assign(target, { width, height });

  // Only CanvasKit's own surface shows its pixels without copying them twice first.
  const surface = CanvasKit.MakeSWCanvasSurface(target);
  const bytes = pictureBytesOf({ shapes, size });
  const picture = bytes && CanvasKit.MakePicture(bytes);
  if (!surface || !picture) throw new Error(`Skia cannot draw ${width} by ${height} pixels`);
  const canvas = surface.getCanvas();
  canvas.scale(ratio, ratio);
  canvas.drawPicture(picture);
  surface.flush();
  picture.delete();
  surface.dispose();
}
