import { getFrameDecodeMs } from '@/features/video/frame-times';
import type { TimelineMarker } from '@/features/video/marker.repository';
import type { Timeline } from '@/features/video/timeline';
import { NO_BREAK_SPACE } from '@/lib/text';

interface MarkerFrame {
  /** Becomes the state's `sourceTimeMs`. */
  timeMs: number;
  /** The time to request from the decoder. */
  decodeMs: number;
}

function usesSharpestFrame(marker: TimelineMarker, sharpen: boolean): boolean {
  return sharpen && !marker.usesExactFrame;
}

export function needsScore(marker: TimelineMarker, sharpen: boolean): boolean {
  return usesSharpestFrame(marker, sharpen) && marker.sharpestDeltaMs === null;
}

/** Returns the frame that extraction saves, or the exact frame while `needsScore` is true. */
export function getMarkerFrame(
  timeline: Timeline,
  marker: TimelineMarker,
  sharpen: boolean
): MarkerFrame {
  if (usesSharpestFrame(marker, sharpen) && marker.sharpestDeltaMs !== null) {
    // Only the time that was scored is certain to decode to the same frame again.
    const timeMs = marker.timeMs + marker.sharpestDeltaMs;
    return { timeMs, decodeMs: timeMs };
  }
  return { timeMs: marker.timeMs, decodeMs: getFrameDecodeMs(timeline, marker.timeMs) };
}

export function describeMarkerFrame(
  marker: TimelineMarker,
  { sharpen, hasScoringFailed }: { sharpen: boolean; hasScoringFailed: boolean }
): string {
  const deltaMs = marker.sharpestDeltaMs;
  if (!usesSharpestFrame(marker, sharpen)) {
    return 'Exact frame';
  }
  if (deltaMs === null) {
    return hasScoringFailed ? 'Could not check this frame' : 'Comparing frames…';
  }
  if (deltaMs === 0) {
    return 'Sharpest frame';
  }
  const offset = [Math.abs(deltaMs), 'ms', deltaMs > 0 ? 'later' : 'earlier'];
  return `Sharper frame, ${offset.join(NO_BREAK_SPACE)}`;
}
