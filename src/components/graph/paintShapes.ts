import type * as SkiaLibrary from '@shopify/react-native-skia';
import type { Shape } from './shapes';

/** A phone has these from the library's main entry, and a browser's worker from its headless one. */
interface SkiaKit extends Pick<typeof SkiaLibrary, 'PaintStyle' | 'StrokeJoin'> {
  Skia: Pick<typeof SkiaLibrary.Skia, 'Color' | 'Paint' | 'Path' | 'PathEffect'>;
}

/** Skia's objects are freed by hand, since a browser's garbage collector cannot see them. */
export function paintShapes(
  { Skia, PaintStyle, StrokeJoin }: SkiaKit,
  canvas: SkiaLibrary.SkCanvas,
  shapes: readonly Shape[],
): void {
  for (const { path, color, strokeWidth, dash } of shapes) {
    const outline = Skia.Path.MakeFromSVGString(path);
    if (!outline) continue;

    const paint = Skia.Paint();
    const dashes = dash && Skia.PathEffect.MakeDash([...dash]);
    paint.setColor(Skia.Color(color));
    if (strokeWidth) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    if (dashes) paint.setPathEffect(dashes);

    canvas.drawPath(outline, paint);
    for (const used of [outline, paint, dashes]) used?.dispose();
  }
}
