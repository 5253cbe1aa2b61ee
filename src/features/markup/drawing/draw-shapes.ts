import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Markup } from '@/db/schema/state-tables';
import { drawNumber } from '@/features/markup/drawing/draw-number';
import { setFill, setStroke } from '@/features/markup/drawing/paint';
import { getMarkPoints, getUnitPx, type PhotoFrame } from '@/features/markup/geometry/photo-frame';
import type { PinLayout } from '@/features/markup/geometry/pin-layout';
import { getBoundingRect, getDistance, offsetPoint } from '@/features/markup/geometry/primitives';
import {
  DARK_CONTRAST_COLOR,
  LIGHT_CONTRAST_COLOR,
  MARKUP_COLOR_STYLES
} from '@/features/markup/markup-colors';

const LINE_WIDTH_UNITS = 1.1;
const CALLOUT_LINE_WIDTH_UNITS = 0.7;
const OUTLINE_WIDTH_UNITS = 0.25;
const HALO_WIDTH_UNITS = 2.2;
const ARROWHEAD_LENGTH_UNITS = 6;
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6.5;
/** The fraction of a badge's radius that lies inside its white rim. */
const BADGE_FILL_RATIO = 0.87;
const HALO_OPACITY = 0.4;

interface DrawingContext {
  canvas: SkCanvas;
  paint: SkPaint;
  frame: PhotoFrame;
}

/** Calls `drawLines` twice: with a wide contrasting stroke, then in the mark's colour. */
function drawWithOutline(
  { paint, frame }: DrawingContext,
  mark: Markup,
  widthUnits: number,
  drawLines: () => void
): void {
  'worklet';
  const unitPx = getUnitPx(frame);
  const { fill, text } = MARKUP_COLOR_STYLES[mark.color];
  setStroke(paint, text, (widthUnits + 2 * OUTLINE_WIDTH_UNITS) * unitPx);
  drawLines();
  setStroke(paint, fill, widthUnits * unitPx);
  drawLines();
}

export function drawArrow(context: DrawingContext, arrow: Markup): void {
  'worklet';
  const { canvas, paint, frame } = context;
  const [tail, head] = getMarkPoints(arrow, frame);
  const angle = Math.atan2(tail.y - head.y, tail.x - head.x);
  const length = Math.min(ARROWHEAD_LENGTH_UNITS * getUnitPx(frame), getDistance(tail, head) / 2);
  const lineEnds = [
    tail,
    offsetPoint(head, angle - ARROWHEAD_ANGLE_RADIANS, length),
    offsetPoint(head, angle + ARROWHEAD_ANGLE_RADIANS, length)
  ];

  drawWithOutline(context, arrow, LINE_WIDTH_UNITS, () => {
    lineEnds.forEach(end => canvas.drawLine(head.x, head.y, end.x, end.y, paint));
  });
}

export function drawEllipse(context: DrawingContext, circle: Markup): void {
  'worklet';
  const { canvas, paint, frame } = context;
  const [first, second] = getMarkPoints(circle, frame);

  drawWithOutline(context, circle, LINE_WIDTH_UNITS, () => {
    canvas.drawOval(getBoundingRect(first, second), paint);
  });
}

/** Draws the ring around a callout's target and the line from the ring to its badge. */
export function drawCalloutRing(context: DrawingContext, { pin, target, badge }: PinLayout): void {
  'worklet';
  const { canvas, paint } = context;
  const angle = Math.atan2(badge.y - target.y, badge.x - target.x);
  const rimPoint = offsetPoint(target, angle, target.radius);

  drawWithOutline(context, pin, CALLOUT_LINE_WIDTH_UNITS, () => {
    canvas.drawCircle(target.x, target.y, target.radius, paint);
    canvas.drawLine(rimPoint.x, rimPoint.y, badge.x, badge.y, paint);
  });
}

export function drawPinHalo(context: DrawingContext, { pin, badge }: PinLayout): void {
  'worklet';
  const { canvas, paint, frame } = context;
  const radius = badge.radius + HALO_WIDTH_UNITS * getUnitPx(frame);

  setFill(paint, MARKUP_COLOR_STYLES[pin.color].fill).setAlphaf(HALO_OPACITY);
  canvas.drawCircle(badge.x, badge.y, radius, paint);
  drawWithOutline(context, pin, CALLOUT_LINE_WIDTH_UNITS, () => {
    canvas.drawCircle(badge.x, badge.y, radius, paint);
  });
}

export function drawPinBadge(
  { canvas, paint, frame }: DrawingContext,
  { pin, badge }: PinLayout
): void {
  'worklet';
  const { x, y, radius } = badge;
  const { fill, text } = MARKUP_COLOR_STYLES[pin.color];
  const outlineRadius = radius + OUTLINE_WIDTH_UNITS * getUnitPx(frame);

  canvas.drawCircle(x, y, outlineRadius, setFill(paint, DARK_CONTRAST_COLOR));
  canvas.drawCircle(x, y, radius, setFill(paint, LIGHT_CONTRAST_COLOR));
  canvas.drawCircle(x, y, radius * BADGE_FILL_RATIO, setFill(paint, fill));
  if (pin.pinNumber !== null) {
    drawNumber(canvas, paint, pin.pinNumber, badge, text);
  }
}
