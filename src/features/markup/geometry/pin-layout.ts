import type { Markup } from '@/db/schema/state-tables';
import { getMarkPoints, getUnitPx, type PhotoFrame } from '@/features/markup/geometry/photo-frame';
import {
  getDistance,
  getEdgeDistance,
  offsetPoint,
  type Circle,
  type Rect
} from '@/features/markup/geometry/primitives';

const CALLOUT_MIN_ZOOM = 1.5;
const MIN_LEGIBLE_RADIUS_UNITS = 2.2;
const CALLOUT_BADGE_RADIUS_UNITS = 2.8;
const CALLOUT_GAP_UNITS = 1.5;
/** In order of preference. The lower right is last, because the resize handle is there. */
const CALLOUT_ANGLES_DEGREES = [-45, -135, -90, 135, 180, 0, 90, 45];

export interface PinLayout {
  pin: Markup;
  /** The stored centre and radius. */
  target: Circle;
  /** The disc with the number: `target` itself, or a disc beside it when `isCallout` is true. */
  badge: Circle;
  /** A callout is a ring that leaves its target visible. */
  isCallout: boolean;
}

export function getPinTarget(pin: Markup, frame: Rect): Circle {
  'worklet';
  const [center, rimPoint] = getMarkPoints(pin, frame);
  return { x: center.x, y: center.y, radius: getDistance(center, rimPoint) };
}

/** True when the user has zoomed in, or a number on `target` would be too small or clipped. */
function needsCallout(target: Circle, frame: PhotoFrame): boolean {
  'worklet';
  return (
    frame.zoom >= CALLOUT_MIN_ZOOM ||
    target.radius < MIN_LEGIBLE_RADIUS_UNITS * getUnitPx(frame) ||
    getEdgeDistance(target, frame) < target.radius / 2
  );
}

/** Returns the summed depth by which `badge` crosses `obstacles` and the photo's edge. */
function measureOverlapPx(badge: Circle, obstacles: Circle[], frame: Rect): number {
  'worklet';
  let overlapPx = Math.max(0, badge.radius - getEdgeDistance(badge, frame));
  for (const obstacle of obstacles) {
    overlapPx += Math.max(0, badge.radius + obstacle.radius - getDistance(badge, obstacle));
  }
  return overlapPx;
}

function positionCalloutBadge(target: Circle, obstacles: Circle[], frame: PhotoFrame): Circle {
  'worklet';
  const radius = CALLOUT_BADGE_RADIUS_UNITS * getUnitPx(frame);
  const distance = target.radius + CALLOUT_GAP_UNITS * getUnitPx(frame) + radius;
  let best = { badge: target, overlapPx: Infinity };

  for (const angleDegrees of CALLOUT_ANGLES_DEGREES) {
    const { x, y } = offsetPoint(target, (angleDegrees * Math.PI) / 180, distance);
    const badge = { x, y, radius };
    const overlapPx = measureOverlapPx(badge, obstacles, frame);
    if (overlapPx === 0) {
      return badge;
    }
    if (overlapPx < best.overlapPx) {
      best = { badge, overlapPx };
    }
  }
  return best.badge;
}

/** Returns the layout of each pin in `marks`, in drawing order. */
export function layOutPins(marks: Markup[], frame: PhotoFrame): PinLayout[] {
  'worklet';
  const pins = marks.filter(mark => mark.kind === 'pin');
  const obstacles = pins.map(pin => getPinTarget(pin, frame));

  return pins.map(pin => {
    const target = getPinTarget(pin, frame);
    if (!needsCallout(target, frame)) {
      return { pin, target, badge: target, isCallout: false };
    }
    const badge = positionCalloutBadge(target, obstacles, frame);
    obstacles.push(badge);
    return { pin, target, badge, isCallout: true };
  });
}
