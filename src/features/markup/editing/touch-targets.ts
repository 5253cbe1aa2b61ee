import type { MarkupColor, MarkupKind } from '@/db/schema/enums';
import type { Markup } from '@/db/schema/state-tables';
import { measureHits, type MarkHit } from '@/features/markup/geometry/hit-test';
import { getMarkCenter, type HandleIndex } from '@/features/markup/geometry/mark-transform';
import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import { getDistance, type Point } from '@/features/markup/geometry/primitives';
import { getHandlePoints } from '@/features/markup/geometry/selection';

const TOUCH_TARGET_RADIUS_PX = 24;
const DIRECT_PIN_HIT_RADIUS_PX = 12;
const DIRECT_LINE_HIT_RADIUS_PX = 6;

/** What the editor's canvas draws and what a touch on it is resolved against. */
export interface EditorScene {
  marks: Markup[];
  selectedMarkId: string | null;
  tool: MarkupKind;
  /** The colour of the next mark. */
  color: MarkupColor;
}

function isDirectHit({ mark, distancePx }: MarkHit): boolean {
  'worklet';
  return distancePx <= (mark.kind === 'pin' ? DIRECT_PIN_HIT_RADIUS_PX : DIRECT_LINE_HIT_RADIUS_PX);
}

function isInTouchTarget({ distancePx, isInside }: MarkHit): boolean {
  'worklet';
  return isInside || distancePx <= TOUCH_TARGET_RADIUS_PX;
}

/**
 * Returns the mark that a tap selects. Repeated taps cycle through overlapping marks. The pin tool
 * needs a direct hit, so that a tap beside a pin or inside a circle adds a pin.
 */
export function findTappedMark(
  { marks, selectedMarkId, tool }: EditorScene,
  point: Point,
  frame: PhotoFrame
): Markup | undefined {
  const isCandidate = tool === 'pin' ? isDirectHit : isInTouchTarget;
  const hits = measureHits(marks, point, frame).filter(isCandidate);
  const selectedIndex = hits.findIndex(hit => hit.mark.id === selectedMarkId);
  return (hits[selectedIndex + 1] ?? hits[0])?.mark;
}

/**
 * Returns the mark that a drag from `point` moves. The arrow and circle tools draw beside an
 * unselected mark, so they need a direct hit on it.
 */
export function findDraggedMark(
  { marks, selectedMarkId, tool }: EditorScene,
  point: Point,
  frame: PhotoFrame
): Markup | undefined {
  'worklet';
  const hits = measureHits(marks, point, frame).filter(isInTouchTarget);
  const selectedHit = hits.find(hit => hit.mark.id === selectedMarkId);
  if (selectedHit && isDirectHit(selectedHit)) {
    return selectedHit.mark;
  }
  const pinHit = hits.find(hit => hit.mark.kind === 'pin' && (tool === 'pin' || hit.isInside));
  return (hits.find(isDirectHit) ?? selectedHit ?? pinHit)?.mark;
}

/** Returns null nearer to the centre than to a handle, so that a small mark can still be moved. */
export function findHandleIndex(mark: Markup, point: Point, frame: PhotoFrame): HandleIndex | null {
  'worklet';
  const distances = getHandlePoints(mark, frame).map(handle => getDistance(point, handle));
  const distance = Math.min(...distances);
  const centerDistance = getDistance(point, getMarkCenter(mark, frame));
  if (distance > TOUCH_TARGET_RADIUS_PX || distance >= centerDistance) {
    return null;
  }
  return distance === distances[0] ? 0 : 1;
}
