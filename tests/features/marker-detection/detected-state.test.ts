import { excludeMarkedStates } from '@/features/marker-detection/detected-state';

const STATE = {
  timeMs: 2400,
  intervals: [
    { startMs: 2000, endMs: 3600 },
    { startMs: 9200, endMs: 10_000 }
  ]
};

it('excludes a state with a marker in any of its intervals', () => {
  expect(excludeMarkedStates([STATE], [9500])).toEqual([]);
});

it('excludes a state with a marker just before its first sampled frame', () => {
  expect(excludeMarkedStates([STATE], [1300])).toEqual([]);
});

it('keeps a state with a marker a whole sample interval away', () => {
  expect(excludeMarkedStates([STATE], [1200])).toEqual([STATE]);
});
