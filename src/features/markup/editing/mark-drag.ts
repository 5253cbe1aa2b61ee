import type { Markup } from '@/db/schema/state-tables';
import {
  findDraggedMark,
  findHandleIndex,
  type EditorScene
} from '@/features/markup/editing/touch-targets';
import {
  getMarkCenter,
  moveHandle,
  moveMark,
  resizePin,
  type HandleIndex
} from '@/features/markup/geometry/mark-transform';
import {
  getMarkCoordinates,
  getMarkPoints,
  type PhotoFrame
} from '@/features/markup/geometry/photo-frame';
import { getDistance, getEdgeDistance, type Point } from '@/features/markup/geometry/primitives';

/** The id of a mark that is being drawn and has no row yet. */
export const DRAFT_MARK_ID = 'draft';

export interface MarkDrag {
  /** The mark as it was when the drag began. */
  mark: Markup;
  /** Null when the whole mark moves. */
  handleIndex: HandleIndex | null;
  origin: Point;
}

/** Drawing is a drag of the second handle of a mark without a size. */
function beginDrawing({ tool, color }: EditorScene, point: Point, frame: PhotoFrame): MarkDrag {
  'worklet';
  const mark = {
    id: DRAFT_MARK_ID,
    photoId: '',
    kind: tool,
    color,
    ...getMarkCoordinates(point, point, frame),
    pinNumber: null,
    partId: null,
    z: 0
  };
  return { mark, handleIndex: 1, origin: getMarkPoints(mark, frame)[1] };
}

/** Returns what a drag from `origin` resizes, moves or draws; null when it does none of these. */
export function beginDrag(scene: EditorScene, origin: Point, frame: PhotoFrame): MarkDrag | null {
  'worklet';
  const selectedMark = scene.marks.find(mark => mark.id === scene.selectedMarkId);
  const handleIndex = selectedMark ? findHandleIndex(selectedMark, origin, frame) : null;
  const mark = handleIndex === null ? findDraggedMark(scene, origin, frame) : selectedMark;
  if (mark) {
    return { mark, handleIndex, origin };
  }
  return scene.tool === 'pin' ? null : beginDrawing(scene, origin, frame);
}

/** Returns the mark with the finger at `point`; null when it has collapsed onto the photo's edge. */
export function applyDrag(
  { mark, handleIndex, origin }: MarkDrag,
  point: Point,
  frame: PhotoFrame
): Markup | null {
  'worklet';
  const offset = { x: point.x - origin.x, y: point.y - origin.y };
  if (handleIndex === null) {
    return moveMark(mark, offset, frame);
  }
  if (mark.kind === 'pin') {
    const center = getMarkCenter(mark, frame);
    return resizePin(mark, getDistance(center, point) - getDistance(center, origin), frame);
  }
  const resizedMark = moveHandle(mark, handleIndex, offset, frame);
  return getEdgeDistance(getMarkCenter(resizedMark, frame), frame) < 1 ? null : resizedMark;
}

/** Returns `scene` with `draggedMark` selected, in place of its stored version or on top. */
export function previewDraggedMark(scene: EditorScene, draggedMark: Markup): EditorScene {
  'worklet';
  const marks =
    draggedMark.id === DRAFT_MARK_ID
      ? [...scene.marks, draggedMark]
      : scene.marks.map(mark => (mark.id === draggedMark.id ? draggedMark : mark));
  return { ...scene, marks, selectedMarkId: draggedMark.id };
}
