import type { Markup } from '@/db/schema/state-tables';
import { getMarkPoints, type PhotoFrame } from '@/features/markup/geometry/photo-frame';
import { layOutPins } from '@/features/markup/geometry/pin-layout';
import {
  clampNumber,
  getDistance,
  getMidpoint,
  type Point
} from '@/features/markup/geometry/primitives';

const ELLIPSE_SEGMENT_COUNT = 64;

export interface MarkHit {
  mark: Markup;
  /** From the line of an arrow or a circle, or from the centre of a pin or of its badge. */
  distancePx: number;
  /** True inside a circle or a pin. */
  isInside: boolean;
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  'worklet';
  const width = end.x - start.x;
  const height = end.y - start.y;
  const squaredLength = width * width + height * height;
  const projection = (point.x - start.x) * width + (point.y - start.y) * height;
  const fraction = squaredLength === 0 ? 0 : clampNumber(projection / squaredLength, 0, 1);
  return getDistance(point, { x: start.x + fraction * width, y: start.y + fraction * height });
}

function measureEllipseHit(circle: Markup, point: Point, frame: PhotoFrame): MarkHit {
  'worklet';
  const [first, second] = getMarkPoints(circle, frame);
  const center = getMidpoint(first, second);
  const radiusX = second.x - center.x;
  const radiusY = second.y - center.y;
  let distancePx = Infinity;
  let start = { x: center.x + radiusX, y: center.y };

  for (let index = 1; index <= ELLIPSE_SEGMENT_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    const end = {
      x: center.x + radiusX * Math.cos(angle),
      y: center.y + radiusY * Math.sin(angle)
    };
    distancePx = Math.min(distancePx, getSegmentDistance(point, start, end));
    start = end;
  }
  const isInside = Math.hypot((point.x - center.x) / radiusX, (point.y - center.y) / radiusY) <= 1;
  return { mark: circle, distancePx, isInside };
}

/** Returns a hit for every mark, nearest to `point` first, and topmost first among equals. */
export function measureHits(marks: Markup[], point: Point, frame: PhotoFrame): MarkHit[] {
  'worklet';
  const hits: MarkHit[] = [];

  for (const mark of marks) {
    if (mark.kind === 'arrow') {
      const [tail, head] = getMarkPoints(mark, frame);
      hits.push({ mark, distancePx: getSegmentDistance(point, tail, head), isInside: false });
    } else if (mark.kind === 'circle') {
      hits.push(measureEllipseHit(mark, point, frame));
    }
  }
  for (const { pin, target, badge } of layOutPins(marks, frame)) {
    const distancePx = Math.min(getDistance(point, target), getDistance(point, badge));
    hits.push({ mark: pin, distancePx, isInside: getDistance(point, target) <= target.radius });
  }
  return hits.sort(
    (first, second) => first.distancePx - second.distancePx || second.mark.z - first.mark.z
  );
}
