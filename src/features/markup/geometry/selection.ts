import type { Markup } from '@/db/schema/state-tables';
import { getMarkPoints } from '@/features/markup/geometry/photo-frame';
import { getPinTarget } from '@/features/markup/geometry/pin-layout';
import type { Point, Rect } from '@/features/markup/geometry/primitives';

/** Keeps the touch target of a pin's handle off the pin itself. */
const PIN_PADDING_PX = 10;

/** Returns two opposite corners of the selection box. A pin's second corner is on the photo. */
export function getSelectionCorners(mark: Markup, frame: Rect): [Point, Point] {
  'worklet';
  if (mark.kind !== 'pin') {
    return getMarkPoints(mark, frame);
  }
  const { x, y, radius } = getPinTarget(mark, frame);
  const extent = radius + PIN_PADDING_PX;
  const offsetX = x + extent + PIN_PADDING_PX > frame.x + frame.width ? -extent : extent;
  const offsetY = y + extent + PIN_PADDING_PX > frame.y + frame.height ? -extent : extent;
  return [
    { x: x - offsetX, y: y - offsetY },
    { x: x + offsetX, y: y + offsetY }
  ];
}

/** An arrow or a circle has a handle at each of its points, and a pin has one handle. */
export function getHandlePoints(mark: Markup, frame: Rect): Point[] {
  'worklet';
  const corners = getSelectionCorners(mark, frame);
  return mark.kind === 'pin' ? [corners[1]] : corners;
}
