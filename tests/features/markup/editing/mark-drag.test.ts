import fc from 'fast-check';

import { MARKUP_KINDS } from '@/db/schema/enums';
import { applyDrag, beginDrag, DRAFT_MARK_ID } from '@/features/markup/editing/mark-drag';
import type { EditorScene } from '@/features/markup/editing/touch-targets';
import type { Point } from '@/features/markup/geometry/primitives';
import { buildCircle, buildMark, buildPin, FRAME } from '@tests/features/markup/markup-fixtures';

function dragOnScene(values: Partial<EditorScene>, start: Point, end: Point, frame = FRAME) {
  const scene: EditorScene = {
    marks: [],
    selectedMarkId: null,
    tool: 'arrow',
    color: 'red',
    ...values
  };

  return applyDrag(beginDrag(scene, start, frame)!, end, frame);
}

const SELECTED_ARROW = { marks: [buildMark()], selectedMarkId: 'mark' };

it('stops a moved arrow at the edge of the photo without shortening it', () => {
  const arrow = dragOnScene(SELECTED_ARROW, { x: 200, y: 150 }, { x: 900, y: 150 });

  expect(arrow).toMatchObject({ x1: 0.5, x2: 1 });
});

it.each([1, 8])('gives a handle a 48 px target at %s× zoom', zoom => {
  const frame = { x: 0, y: 0, width: 400 * zoom, height: 300 * zoom, zoom };
  const start = { x: 300 * zoom, y: 150 * zoom + 23 };

  const arrow = dragOnScene(SELECTED_ARROW, start, { ...start, x: 400 * zoom }, frame);

  expect(arrow).toMatchObject({ id: 'mark', x1: 0.25, x2: 1 });
});

it('moves a mark that is smaller than the targets of its handles', () => {
  const scene = { marks: [buildMark({ x1: 0.475, x2: 0.525 })], selectedMarkId: 'mark' };

  const arrow = dragOnScene(scene, { x: 200, y: 150 }, { x: 200, y: 225 });

  expect(arrow).toMatchObject({ y1: 0.75, y2: 0.75 });
});

it('moves the selected mark when another lies on top of it', () => {
  const scene = { ...SELECTED_ARROW, marks: [buildMark(), buildMark({ id: 'top', z: 1 })] };

  expect(dragOnScene(scene, { x: 200, y: 150 }, { x: 200, y: 50 })?.id).toBe('mark');
});

it('moves an unselected pin', () => {
  const pin = dragOnScene({ marks: [buildPin()] }, { x: 200, y: 150 }, { x: 100, y: 75 });

  expect(pin).toMatchObject({ id: 'pin', x1: 0.25, y1: 0.25 });
});

it('keeps the radius of a pin that is moved into a corner', () => {
  const pin = dragOnScene({ marks: [buildPin()] }, { x: 200, y: 150 }, { x: 900, y: 900 });

  expect(pin).toMatchObject({ x1: 1, y1: 1, x2: expect.closeTo(0.96), y2: 1 });
});

it('draws from inside an unselected circle', () => {
  const mark = dragOnScene({ marks: [buildCircle()] }, { x: 200, y: 150 }, { x: 20, y: 20 });

  expect(mark?.id).toBe(DRAFT_MARK_ID);
});

it('gives a height to a circle that is drawn along a horizontal line', () => {
  const circle = dragOnScene({ tool: 'circle' }, { x: 100, y: 150 }, { x: 300, y: 150 })!;

  expect((circle.y2 - circle.y1) * FRAME.height).toBeCloseTo(16);
});

it('draws nothing for a drag beside the photo', () => {
  expect(dragOnScene({}, { x: 100, y: -80 }, { x: 300, y: -40 })).toBeNull();
});

it('keeps every coordinate inside the photo for any drag', () => {
  const fraction = fc.integer({ min: 0, max: 997 }).map(value => value / 997);
  const position = fc.integer({ min: -500, max: 900 });
  const point = fc.record({ x: position, y: position });
  const mark = fc
    .record({
      kind: fc.constantFrom(...MARKUP_KINDS),
      x1: fraction,
      y1: fraction,
      x2: fraction,
      y2: fraction
    })
    .map(buildMark);
  const drag = fc.record({ mark, handleIndex: fc.constantFrom(null, 0, 1), origin: point });

  fc.assert(
    fc.property(drag, point, (markDrag, end) => {
      const { x1, y1, x2, y2 } = applyDrag(markDrag, end, FRAME) ?? markDrag.mark;

      return [x1, y1, x2, y2].every(value => value >= 0 && value <= 1);
    }),
    { seed: 1, numRuns: 5000 }
  );
});
