import {
  clampToDuration,
  locateTime,
  type Timeline,
  type TimelineSegment
} from '@/features/video/timeline';

// Between two frames Android decodes the nearer one and iOS the earlier one. They agree here.
const DECODE_PHASE = 0.25;
// Absorbs the floating-point error at a frame that starts on a whole millisecond.
const EPSILON = 1e-6;

interface FrameLocation {
  segment: TimelineSegment;
  frameIndex: number;
}

function getLastFrameIndex({ durationMs, frameRate }: TimelineSegment): number {
  return Math.max(0, Math.round((durationMs * frameRate) / 1000) - 1);
}

function locateFrame(timeline: Timeline, timeMs: number): FrameLocation {
  const { segment, offsetMs } = locateTime(timeline, timeMs);
  const frameIndex = Math.floor((offsetMs * segment.frameRate) / 1000 + EPSILON);
  return { segment, frameIndex: Math.min(frameIndex, getLastFrameIndex(segment)) };
}

function calculateStartMs({ segment, frameIndex }: FrameLocation): number {
  return segment.startMs + Math.ceil((frameIndex * 1000) / segment.frameRate - EPSILON);
}

/** Returns the first whole millisecond of the frame that is displayed at `timeMs`. */
export function getFrameStartMs(timeline: Timeline, timeMs: number): number {
  return calculateStartMs(locateFrame(timeline, timeMs));
}

/** Returns the time at which every platform decodes the frame that is displayed at `timeMs`. */
export function getFrameDecodeMs(timeline: Timeline, timeMs: number): number {
  const { segment, frameIndex } = locateFrame(timeline, timeMs);
  const offsetMs = ((frameIndex + DECODE_PHASE) * 1000) / segment.frameRate;
  return segment.startMs + clampToDuration(offsetMs, segment.durationMs);
}

/** Returns the start of the adjacent frame, across segments. Stops at either end of `timeline`. */
export function getAdjacentFrameMs(timeline: Timeline, timeMs: number, direction: 1 | -1): number {
  const { segment, frameIndex } = locateFrame(timeline, timeMs);
  const adjacentIndex = frameIndex + direction;
  if (adjacentIndex < 0) {
    return getFrameStartMs(timeline, segment.startMs - 1);
  }
  if (adjacentIndex > getLastFrameIndex(segment)) {
    return getFrameStartMs(timeline, segment.startMs + segment.durationMs);
  }
  return calculateStartMs({ segment, frameIndex: adjacentIndex });
}
