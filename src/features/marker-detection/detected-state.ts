import { SAMPLE_INTERVAL_MS } from '@/features/marker-detection/sampling';

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface DetectedState {
  /** The suggested marker time. It never changes once the state is reported. */
  timeMs: number;
  /** The intervals in which the state is unobstructed, from first to last sampled frame. */
  intervals: TimeInterval[];
}

// The true interval extends by less than one sample interval beyond its sampled frames.
function isNearInterval(timeMs: number, { startMs, endMs }: TimeInterval): boolean {
  return timeMs > startMs - SAMPLE_INTERVAL_MS && timeMs < endMs + SAMPLE_INTERVAL_MS;
}

export function excludeMarkedStates(
  states: readonly DetectedState[],
  markerTimesMs: readonly number[]
): DetectedState[] {
  const hasMarker = (interval: TimeInterval): boolean =>
    markerTimesMs.some(timeMs => isNearInterval(timeMs, interval));
  return states.filter(state => !state.intervals.some(hasMarker));
}
