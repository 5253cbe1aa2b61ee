import { layOutPins } from '@/features/markup/geometry/pin-layout';
import { getDistance, getEdgeDistance } from '@/features/markup/geometry/primitives';
import { buildPin, FRAME } from '@tests/features/markup/markup-fixtures';

it('puts the number on a pin of the default size', () => {
  const [{ badge, target }] = layOutPins([buildPin()], FRAME);

  expect(badge).toEqual(target);
});

it('gives a tiny pin a legible badge beside its target', () => {
  const [{ badge, target }] = layOutPins([buildPin({ x2: 0.505 })], FRAME);

  expect(badge.radius).toBeGreaterThan(10);
  expect(getDistance(badge, target)).toBeGreaterThan(badge.radius + target.radius);
});

it('keeps the badge of a pin in a corner inside the photo', () => {
  const [{ badge }] = layOutPins([buildPin({ x1: 1, y1: 0, x2: 0.96 })], FRAME);

  expect(getEdgeDistance(badge, FRAME)).toBeGreaterThanOrEqual(badge.radius);
});

it('keeps the badges of adjacent tiny pins apart', () => {
  const pins = [buildPin({ x2: 0.505 }), buildPin({ x1: 0.52, x2: 0.525 })];

  const [first, second] = layOutPins(pins, FRAME).map(({ badge }) => badge);

  expect(getDistance(first, second)).toBeGreaterThanOrEqual(first.radius + second.radius);
});
