import type { Markup, PartRow } from '@/db/schema/state-tables';

import type { Position } from '../drawings/shapes';
import type { SamplePhoto } from './sample-photos';
import type { SampleMark } from './sample-project';

/** As a fraction of the photo's width. */
const PIN_RADIUS = 0.034;

/** Moves each position by (`x`, `y`), so that a pin sits beside a small part and not over it. */
export function offsetPositions(positions: Position[], x: number, y: number): Position[] {
  return positions.map(position => ({ x: position.x + x, y: position.y + y }));
}

/** Returns points 1 and 2 of each markup row that `mark` describes, in drawing units. */
function getPointPairs(mark: SampleMark, photoWidth: number): [Position, Position][] {
  switch (mark.kind) {
    case 'arrow':
      return [[mark.tail, mark.head]];
    case 'circle':
      return mark.centers.map(({ x, y }) => [
        { x: x - mark.radius, y: y - mark.radius },
        { x: x + mark.radius, y: y + mark.radius }
      ]);
    case 'pin':
      return mark.centers.map(({ x, y }) => [
        { x, y },
        { x: x + PIN_RADIUS * photoWidth, y }
      ]);
  }
}

export function createMarkupRows(
  marks: SampleMark[],
  { canvas, viewport }: SamplePhoto,
  parts: PartRow[]
): Omit<Markup, 'photoId'>[] {
  const viewportHeight = (viewport.width * canvas.height) / canvas.width;
  let pinCount = 0;

  return marks
    .flatMap(mark => getPointPairs(mark, viewport.width).map(points => ({ mark, points })))
    .map(({ mark, points: [point1, point2] }, index) => ({
      id: crypto.randomUUID(),
      kind: mark.kind,
      color: mark.color,
      x1: 0.5 + (point1.x - viewport.x) / viewport.width,
      y1: 0.5 + (point1.y - viewport.y) / viewportHeight,
      x2: 0.5 + (point2.x - viewport.x) / viewport.width,
      y2: 0.5 + (point2.y - viewport.y) / viewportHeight,
      pinNumber: mark.kind === 'pin' ? ++pinCount : null,
      partId: parts.find(part => mark.kind === 'pin' && part.name === mark.partName)?.id ?? null,
      z: index
    }));
}
