import { Skia, StrokeCap, type SkCanvas } from '@shopify/react-native-skia';

import type { Markup } from '@/db/schema/state-tables';
import { createPaint, setFill, setStroke } from '@/features/markup/drawing/paint';
import { getBoundingRect, type Rect } from '@/features/markup/geometry/primitives';
import { getHandlePoints, getSelectionCorners } from '@/features/markup/geometry/selection';
import { LIGHT_CONTRAST_COLOR } from '@/features/markup/markup-colors';
import { THEME_COLORS } from '@/theme/colors';

const SELECTION_COLOR = THEME_COLORS.dark.primary;
const BOX_LINE_WIDTH_PX = 1.5;
const BOX_DASH_PATTERN_PX = [5, 4];
const HANDLE_RADIUS_PX = 11;
const HANDLE_BORDER_WIDTH_PX = 3.5;

/** An arrow has handles only. */
export function drawSelectionBox(canvas: SkCanvas, mark: Markup, frame: Rect): void {
  'worklet';
  if (mark.kind === 'arrow') {
    return;
  }
  const [first, second] = getSelectionCorners(mark, frame);
  const box = getBoundingRect(first, second);
  const paint = createPaint();
  const dashEffect = Skia.PathEffect.MakeDash(BOX_DASH_PATTERN_PX);
  canvas.drawRect(box, setStroke(paint, LIGHT_CONTRAST_COLOR, BOX_LINE_WIDTH_PX));
  paint.setStrokeCap(StrokeCap.Butt);
  paint.setPathEffect(dashEffect);
  canvas.drawRect(box, setStroke(paint, SELECTION_COLOR, BOX_LINE_WIDTH_PX));
  dashEffect.dispose();
  paint.dispose();
}

/** Handles have the same size at every zoom. */
export function drawHandles(canvas: SkCanvas, mark: Markup, frame: Rect): void {
  'worklet';
  const paint = createPaint();
  const innerRadius = HANDLE_RADIUS_PX - HANDLE_BORDER_WIDTH_PX;
  for (const { x, y } of getHandlePoints(mark, frame)) {
    canvas.drawCircle(x, y, HANDLE_RADIUS_PX, setFill(paint, SELECTION_COLOR));
    canvas.drawCircle(x, y, innerRadius, setFill(paint, LIGHT_CONTRAST_COLOR));
  }
  paint.dispose();
}
