import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { Markup } from '@/db/schema/state-tables';
import { getMarkPoints, type PhotoFrame } from '@/features/markup/geometry/photo-frame';
import { getPinTarget, layOutPins } from '@/features/markup/geometry/pin-layout';
import {
  getBoundingRect,
  type Circle,
  type Point,
  type Rect
} from '@/features/markup/geometry/primitives';
import {
  getPhotoFrame,
  INITIAL_VIEWPORT,
  type PhotoLayout
} from '@/features/markup/geometry/viewport';
import type { Size } from '@/lib/image-size';

const EDGE_MARGIN_PX = 8;
/** A pin is often beside the screw that it identifies. */
const PIN_CLEARANCE_PX = 12;

/** The corners of the container, then the midpoints of its edges, as fractions of its size. */
export const ANCHORS = {
  topRight: { x: 1, y: 0 },
  bottomLeft: { x: 0, y: 1 },
  bottomRight: { x: 1, y: 1 },
  topLeft: { x: 0, y: 0 },
  top: { x: 0.5, y: 0 },
  bottom: { x: 0.5, y: 1 },
  left: { x: 0, y: 0.5 },
  right: { x: 1, y: 0.5 }
};

export interface AnchoredButton extends Size {
  preferredAnchor: Point;
}

function getCircleBounds({ x, y, radius }: Circle): Rect {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

function listMarkBounds(marks: Markup[], frame: PhotoFrame): Rect[] {
  const shapeBounds = marks
    .filter(mark => mark.kind !== 'pin')
    .map(mark => getBoundingRect(...getMarkPoints(mark, frame)));
  const pinBounds = layOutPins(marks, frame)
    .flatMap(({ pin, badge }) => [getPinTarget(pin, frame), badge])
    .map(circle => getCircleBounds({ ...circle, radius: circle.radius + PIN_CLEARANCE_PX }));
  return [...shapeBounds, ...pinBounds];
}

function getOverlapArea(first: Rect, second: Rect): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Uses each button's `preferredAnchor`, unless another covers less of the marks and buttons. */
export function layOutPhotoButtons(
  buttons: AnchoredButton[],
  marks: Markup[],
  layout: PhotoLayout
): Rect[] {
  const { container } = layout;
  const markBounds = listMarkBounds(marks, getPhotoFrame(layout, INITIAL_VIEWPORT));
  const buttonBounds: Rect[] = [];

  for (const { preferredAnchor, width, height } of buttons) {
    const obstacles = [...markBounds, ...buttonBounds];
    const [preferred, ...alternatives] = [preferredAnchor, ...Object.values(ANCHORS)].map(
      anchor => ({
        x: EDGE_MARGIN_PX + anchor.x * (container.width - width - 2 * EDGE_MARGIN_PX),
        y: EDGE_MARGIN_PX + anchor.y * (container.height - height - 2 * EDGE_MARGIN_PX),
        width,
        height
      })
    );
    buttonBounds.push(
      minBy([preferred, ...alternatives], bounds =>
        sumBy(obstacles, obstacle => getOverlapArea(bounds, obstacle))
      )
    );
  }
  return buttonBounds;
}
