import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPaint } from '@shopify/react-native-skia';

/** The caller disposes the paint. A canvas copies it on each call, so one paint can be reused. */
export function createPaint(): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function setFill(paint: SkPaint, color: string): SkPaint {
  'worklet';
  paint.setStyle(PaintStyle.Fill);
  paint.setColor(Skia.Color(color));
  return paint;
}

export function setStroke(paint: SkPaint, color: string, width: number): SkPaint {
  'worklet';
  paint.setStyle(PaintStyle.Stroke);
  paint.setColor(Skia.Color(color));
  paint.setStrokeWidth(width);
  return paint;
}
