import { getFrameStartMs } from '@/features/video/frame-times';
import type { Timeline } from '@/features/video/timeline';

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns, for example, "4:12" or "1:04:12", rounded down to a whole second. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60, 2);
  return hours > 0 ? `${hours}:${padNumber(minutes, 2)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the start of the frame that is displayed at `timeMs`, for example "3:06.467". */
export function formatFrameTime(timeline: Timeline, timeMs: number): string {
  const startMs = getFrameStartMs(timeline, timeMs);
  return `${formatDuration(startMs)}.${padNumber(startMs % 1000, 3)}`;
}
