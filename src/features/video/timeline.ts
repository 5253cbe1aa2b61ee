import { clamp } from 'es-toolkit/math';

import type { VideoSegment } from '@/db/schema/video-tables';

const DEFAULT_FRAME_RATE = 30;

export interface TimelineSegment extends Pick<
  VideoSegment,
  'id' | 'path' | 'durationMs' | 'aspectRatio'
> {
  /** The timeline time of the segment's first frame. */
  startMs: number;
  frameRate: number;
}

/** The playable segments of a source, end to end. */
export interface Timeline {
  segments: TimelineSegment[];
  durationMs: number;
}

/** `segments` must be in `position` order. Those that are not playable are left out. */
export function createTimeline(segments: VideoSegment[]): Timeline {
  const timeline: Timeline = { segments: [], durationMs: 0 };
  for (const { id, path, durationMs, aspectRatio, frameRate, status } of segments) {
    if (status === 'playable') {
      timeline.segments.push({
        id,
        path,
        durationMs,
        aspectRatio,
        startMs: timeline.durationMs,
        frameRate: frameRate ?? DEFAULT_FRAME_RATE
      });
      timeline.durationMs += durationMs;
    }
  }
  return timeline;
}

/** Rounds `timeMs` to a whole millisecond from 0 to `durationMs` − 1. */
export function clampToDuration(timeMs: number, durationMs: number): number {
  return clamp(Math.round(timeMs), 0, durationMs - 1);
}

/** Maps `timeMs`, clamped to the timeline, to a segment. A boundary belongs to the later one. */
export function locateTime(
  timeline: Timeline,
  timeMs: number
): { segment: TimelineSegment; offsetMs: number } {
  const clampedMs = clampToDuration(timeMs, timeline.durationMs);
  const segment = timeline.segments.find(
    ({ startMs, durationMs }) => clampedMs < startMs + durationMs
  );
  if (segment === undefined) {
    throw new Error(`No playable segment contains timeMs ${timeMs}`);
  }
  return { segment, offsetMs: clampedMs - segment.startMs };
}
