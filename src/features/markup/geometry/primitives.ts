export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export interface Circle extends Point {
  radius: number;
}

/** es-toolkit's `clamp` is not a worklet, and importing Reanimated's needs its native module. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** `angleRadians` runs clockwise from the positive x axis. */
export function offsetPoint(origin: Point, angleRadians: number, distance: number): Point {
  'worklet';
  return {
    x: origin.x + Math.cos(angleRadians) * distance,
    y: origin.y + Math.sin(angleRadians) * distance
  };
}

export function getBoundingRect(first: Point, second: Point): Rect {
  'worklet';
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y)
  };
}

/** Returns the distance from `point` to the nearest edge of `rect`; negative outside `rect`. */
export function getEdgeDistance(point: Point, rect: Rect): number {
  'worklet';
  const x = point.x - rect.x;
  const y = point.y - rect.y;
  return Math.min(x, y, rect.width - x, rect.height - y);
}
