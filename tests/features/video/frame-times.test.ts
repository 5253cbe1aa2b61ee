import {
  getAdjacentFrameMs,
  getFrameDecodeMs,
  getFrameStartMs
} from '@/features/video/frame-times';
import { formatDuration, formatFrameTime } from '@/features/video/time-format';
import { locateTime } from '@/features/video/timeline';

import { createVideoFixture } from './video-fixture';

const TWO_SEGMENTS = [
  { durationMs: 1000, frameRate: 25 },
  { durationMs: 2000, frameRate: 50 }
];

describe('timeline', () => {
  it.each([
    { timeMs: 999, segmentIndex: 0, offsetMs: 999 },
    { timeMs: 1000, segmentIndex: 1, offsetMs: 0 },
    { timeMs: -5, segmentIndex: 0, offsetMs: 0 },
    { timeMs: 9000, segmentIndex: 1, offsetMs: 1999 }
  ])(
    'maps $timeMs ms to $offsetMs ms in segment $segmentIndex',
    ({ timeMs, segmentIndex, offsetMs }) => {
      const { timeline } = createVideoFixture({ segments: TWO_SEGMENTS });

      expect(locateTime(timeline, timeMs)).toEqual({
        segment: timeline.segments[segmentIndex],
        offsetMs
      });
    }
  );

  it('assumes 30 frames a second when the file states no rate', () => {
    const { timeline } = createVideoFixture({ segments: [{ frameRate: null }] });

    expect(getAdjacentFrameMs(timeline, 67, 1)).toBe(100);
  });
});

describe('frame times', () => {
  it('rounds a time down to the start of its frame', () => {
    const { timeline } = createVideoFixture({ segments: TWO_SEGMENTS });

    expect(getFrameStartMs(timeline, 1039)).toBe(1020);
  });

  it('decodes a quarter of a frame after its start', () => {
    const { timeline } = createVideoFixture({ segments: TWO_SEGMENTS });

    expect(getFrameDecodeMs(timeline, 79)).toBe(50);
  });

  it.each([
    { name: 'forward into the next segment', timeMs: 960, direction: 1, expectedMs: 1000 },
    { name: 'back into the previous segment', timeMs: 1000, direction: -1, expectedMs: 960 },
    { name: 'no further than the first frame', timeMs: 0, direction: -1, expectedMs: 0 },
    { name: 'no further than the last frame', timeMs: 2980, direction: 1, expectedMs: 2980 }
  ] as const)('steps $name', ({ timeMs, direction, expectedMs }) => {
    const { timeline } = createVideoFixture({ segments: TWO_SEGMENTS });

    expect(getAdjacentFrameMs(timeline, timeMs, direction)).toBe(expectedMs);
  });

  it.each([23.976, 29.97, 30, 60, 240])(
    'visits each frame once at %d frames a second',
    frameRate => {
      const { timeline } = createVideoFixture({ segments: [{ frameRate }] });
      const frameIndexes = [];

      for (
        let timeMs = 0;
        frameIndexes.length < 1000;
        timeMs = getAdjacentFrameMs(timeline, timeMs, 1)
      ) {
        frameIndexes.push(Math.floor((getFrameDecodeMs(timeline, timeMs) * frameRate) / 1000));
      }

      expect(frameIndexes).toEqual([...Array(1000).keys()]);
    }
  );
});

describe('time formats', () => {
  it('shows hours only from one hour', () => {
    expect([252_900, 3_852_000].map(formatDuration)).toEqual(['4:12', '1:04:12']);
  });

  it('shows a time as the start of its frame', () => {
    expect(formatFrameTime(createVideoFixture().timeline, 6050)).toBe('0:06.034');
  });
});
