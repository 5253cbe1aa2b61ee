import type { Markup } from '@/db/schema/state-tables';
import { clampNumber, type Point, type Rect } from '@/features/markup/geometry/primitives';

/** The rectangle, in canvas pixels, that the whole photo covers at magnification `zoom`. */
export interface PhotoFrame extends Rect {
  zoom: number;
}

export type MarkCoordinates = Pick<Markup, 'x1' | 'y1' | 'x2' | 'y2'>;

/**
 * Returns the size of one unit: 1% of the photo's long edge without zoom. Strokes and badges are
 * sized in units, so they scale with the view but cover less of the photo as it is magnified.
 */
export function getUnitPx(frame: PhotoFrame): number {
  'worklet';
  return Math.max(frame.width, frame.height) / frame.zoom / 100;
}

/** Returns points 1 and 2 of `mark` in canvas pixels. */
export function getMarkPoints(mark: MarkCoordinates, frame: Rect): [Point, Point] {
  'worklet';
  return [
    { x: frame.x + mark.x1 * frame.width, y: frame.y + mark.y1 * frame.height },
    { x: frame.x + mark.x2 * frame.width, y: frame.y + mark.y2 * frame.height }
  ];
}

/** The inverse of `getMarkPoints`. A point outside the photo is clamped to its edge. */
export function getMarkCoordinates(first: Point, second: Point, frame: Rect): MarkCoordinates {
  'worklet';
  return {
    x1: clampNumber((first.x - frame.x) / frame.width, 0, 1),
    y1: clampNumber((first.y - frame.y) / frame.height, 0, 1),
    x2: clampNumber((second.x - frame.x) / frame.width, 0, 1),
    y2: clampNumber((second.y - frame.y) / frame.height, 0, 1)
  };
}
