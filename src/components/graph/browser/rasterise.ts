import {
  getSkiaExports,
  PaintStyle,
  StrokeJoin,
} from '@shopify/react-native-skia/lib/module/headless';
import { paintShapes } from '../paintShapes';
import type { Sketch } from '../shapes';
import type { PaintOrder } from './messages';

function pictureBytesOf({ shapes, size }: Sketch): Uint8Array | null {
  const { Skia } = getSkiaExports();
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height));
  paintShapes({ Skia, PaintStyle, StrokeJoin }, canvas, shapes);
  const picture = recorder.finishRecordingAsPicture();
  const bytes = picture.serialize();
  for (const used of [picture, recorder]) used.dispose();
  return bytes;
}

/**
 * Has Skia paint a browser's canvas on the CPU. Its own `Canvas` would make a WebGL context and
 * compile shaders for each chart that appears, which costs far more than these few lines do.
 */
export function rasterise(target: OffscreenCanvas, { shapes, size, pixelRatio }: PaintOrder): void {
  const width = Math.ceil(size.width * pixelRatio);
  const height = Math.ceil(size.height * pixelRatio);
  if (target.width !== width || target.height !== height) Object.assign(target, { width, height });

  // Only CanvasKit's own surface shows its pixels without copying them twice first.
  const surface = CanvasKit.MakeSWCanvasSurface(target);
  const bytes = pictureBytesOf({ shapes, size });
  const picture = bytes && CanvasKit.MakePicture(bytes);
  if (!surface || !picture) throw new Error(`Skia cannot draw ${width} by ${height} pixels`);
  const canvas = surface.getCanvas();
  canvas.scale(pixelRatio, pixelRatio);
  canvas.drawPicture(picture);
  surface.flush();
  picture.delete();
  surface.dispose();
}
