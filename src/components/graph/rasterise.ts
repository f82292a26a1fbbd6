import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { paintShapes } from './paintShapes';
import type { Sketch } from './shapes';

/** A finer grain costs time with every tap, and no eye sees it in a line. */
const MAX_PIXEL_RATIO = 2;

const FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/**
 * Has Skia paint a browser's canvas on the CPU. Its own `Canvas` would make a WebGL context and
 * compile shaders for each chart that appears, which costs far more than these few lines do.
 */
export function rasterise(target: HTMLCanvasElement, { shapes, size }: Sketch): void {
  const ratio = Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
  const width = Math.ceil(size.width * ratio);
  const height = Math.ceil(size.height * ratio);
  if (target.width !== width || target.height !== height) Object.assign(target, { width, height });

  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia has no room for ${width} by ${height} pixels`);
  const canvas = surface.getCanvas();
  canvas.scale(ratio, ratio);
  paintShapes(canvas, shapes);
  const pixels = canvas.readPixels(0, 0, { width, height, ...FORMAT });
  surface.dispose();

  const context = target.getContext('2d');
  if (!pixels || !context) throw new Error('The drawing cannot be shown');
  const image = new ImageData(new Uint8ClampedArray(pixels.buffer as ArrayBuffer), width, height);
  context.putImageData(image, 0, 0);
}
