import type { MarkupKind } from '@/db/schema/enums';
import type { Markup } from '@/db/schema/state-tables';
import {
  getMarkCoordinates,
  getMarkPoints,
  getUnitPx,
  type MarkCoordinates,
  type PhotoFrame
} from '@/features/markup/geometry/photo-frame';
import { getPinTarget } from '@/features/markup/geometry/pin-layout';
import {
  clampNumber,
  getDistance,
  getMidpoint,
  offsetPoint,
  type Point,
  type Rect
} from '@/features/markup/geometry/primitives';

const MIN_MARK_SIZE_PX = 16;
const PIN_RADIUS_UNITS = 3.4;
/** At the maximum zoom, a ring of this size fits around a 2 mm screw. */
const ZOOMED_PIN_RADIUS_UNITS = 5.6;
const DEFAULT_SHAPE_RADIUS_UNITS = 10;

/** The handle of point 1 or point 2. */
export type HandleIndex = 0 | 1;

export function getMarkCenter(mark: Markup, frame: Rect): Point {
  'worklet';
  const [first, second] = getMarkPoints(mark, frame);
  return mark.kind === 'pin' ? first : getMidpoint(first, second);
}

/** Stores the rim point on the side that faces the photo's centre, where it is never clamped. */
function getPinCoordinates(center: Point, radiusPx: number, frame: Rect): MarkCoordinates {
  'worklet';
  const { x1, y1 } = getMarkCoordinates(center, center, frame);
  const radius = Math.min(radiusPx, frame.width / 4, frame.height / 4) / frame.width;
  return { x1, y1, x2: x1 > 0.5 ? x1 - radius : x1 + radius, y2: y1 };
}

/** Returns the coordinates of a mark of the default size around `center`. */
export function getDefaultCoordinates(
  kind: MarkupKind,
  center: Point,
  frame: PhotoFrame
): MarkCoordinates {
  if (kind === 'pin') {
    const radiusUnits = Math.min(PIN_RADIUS_UNITS * frame.zoom, ZOOMED_PIN_RADIUS_UNITS);
    return getPinCoordinates(center, radiusUnits * getUnitPx(frame), frame);
  }
  const radius = DEFAULT_SHAPE_RADIUS_UNITS * getUnitPx(frame);
  const first = { x: center.x - radius, y: center.y - radius };
  return getMarkCoordinates(first, { x: center.x + radius, y: center.y + radius }, frame);
}

/** Moves `mark` by `offset` pixels. It stops at the photo's edge and keeps its size. */
export function moveMark(mark: Markup, offset: Point, frame: Rect): Markup {
  'worklet';
  if (mark.kind === 'pin') {
    const { x, y, radius } = getPinTarget(mark, frame);
    return { ...mark, ...getPinCoordinates({ x: x + offset.x, y: y + offset.y }, radius, frame) };
  }
  const { x1, y1, x2, y2 } = mark;
  const deltaX = clampNumber(offset.x / frame.width, -Math.min(x1, x2), 1 - Math.max(x1, x2));
  const deltaY = clampNumber(offset.y / frame.height, -Math.min(y1, y2), 1 - Math.max(y1, y2));
  return { ...mark, x1: x1 + deltaX, y1: y1 + deltaY, x2: x2 + deltaX, y2: y2 + deltaY };
}

export function resizePin(pin: Markup, radiusChangePx: number, frame: Rect): Markup {
  'worklet';
  const target = getPinTarget(pin, frame);
  const minRadius = Math.min(target.radius, MIN_MARK_SIZE_PX / 2);
  const radius = Math.max(target.radius + radiusChangePx, minRadius);
  return { ...pin, ...getPinCoordinates(target, radius, frame) };
}

/** Moves `point` away from `anchor` until the shape between them has the minimum size. */
function applyMinimumSize(kind: MarkupKind, anchor: Point, point: Point): Point {
  'worklet';
  const width = point.x - anchor.x;
  const height = point.y - anchor.y;
  if (kind === 'arrow') {
    const length = Math.max(getDistance(anchor, point), MIN_MARK_SIZE_PX);
    return offsetPoint(anchor, Math.atan2(height, width), length);
  }
  return {
    x: anchor.x + Math.max(Math.abs(width), MIN_MARK_SIZE_PX) * (width < 0 ? -1 : 1),
    y: anchor.y + Math.max(Math.abs(height), MIN_MARK_SIZE_PX) * (height < 0 ? -1 : 1)
  };
}

/** Moves one point of an arrow or a circle by `offset` pixels. */
export function moveHandle(
  mark: Markup,
  handleIndex: HandleIndex,
  offset: Point,
  frame: Rect
): Markup {
  'worklet';
  const points = getMarkPoints(mark, frame);
  const anchor = points[handleIndex === 0 ? 1 : 0];
  const { x, y } = points[handleIndex];
  points[handleIndex] = applyMinimumSize(mark.kind, anchor, { x: x + offset.x, y: y + offset.y });
  return { ...mark, ...getMarkCoordinates(points[0], points[1], frame) };
}

/** Scales `mark` around its centre. It does not shrink below the minimum size. */
export function scaleMark(mark: Markup, factor: number, frame: Rect): Markup {
  if (mark.kind === 'pin') {
    return resizePin(mark, getPinTarget(mark, frame).radius * (factor - 1), frame);
  }
  const [first, second] = getMarkPoints(mark, frame);
  const x = ((second.x - first.x) * (factor - 1)) / 2;
  const y = ((second.y - first.y) * (factor - 1)) / 2;
  return moveHandle(moveHandle(mark, 0, { x: -x, y: -y }, frame), 1, { x, y }, frame);
}
