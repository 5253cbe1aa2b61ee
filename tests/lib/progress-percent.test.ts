import { calculateProgressPercent } from '@/lib/progress-percent';

it.each([
  [2, 3, 66],
  [999, 1000, 99],
  [29, 100, 29],
  [0, 0, 0]
])('reports %i of %i as %i percent', (completedCount, totalCount, expectedPercent) => {
  expect(calculateProgressPercent(completedCount, totalCount)).toBe(expectedPercent);
});
