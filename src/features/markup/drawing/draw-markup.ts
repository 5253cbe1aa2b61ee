import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { Markup } from '@/db/schema/state-tables';
import {
  drawArrow,
  drawCalloutRing,
  drawEllipse,
  drawPinBadge,
  drawPinHalo
} from '@/features/markup/drawing/draw-shapes';
import { createPaint } from '@/features/markup/drawing/paint';
import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import { layOutPins } from '@/features/markup/geometry/pin-layout';

/**
 * Draws `marks` over a photo that covers `frame`, on either thread and on any canvas. Pins are
 * drawn last, so that no line crosses a number.
 */
export function drawMarkup(
  canvas: SkCanvas,
  marks: Markup[],
  frame: PhotoFrame,
  highlightedPartId?: string | null
): void {
  'worklet';
  const context = { canvas, paint: createPaint(), frame };
  const pinLayouts = layOutPins(marks, frame);
  canvas.save();
  canvas.clipRect(frame, ClipOp.Intersect, true);

  for (const mark of marks) {
    if (mark.kind === 'arrow') {
      drawArrow(context, mark);
    } else if (mark.kind === 'circle') {
      drawEllipse(context, mark);
    }
  }
  for (const layout of pinLayouts) {
    if (highlightedPartId && layout.pin.partId === highlightedPartId) {
      drawPinHalo(context, layout);
    }
    if (layout.isCallout) {
      drawCalloutRing(context, layout);
    }
  }
  for (const layout of pinLayouts) {
    drawPinBadge(context, layout);
  }

  canvas.restore();
  context.paint.dispose();
}
