import { chunk } from 'es-toolkit/array';

import {
  excludeMarkedStates,
  type DetectedState
} from '@/features/marker-detection/detected-state';
import {
  addFrame,
  createDetector,
  getConfirmedStates,
  getFinalStates
} from '@/features/marker-detection/detector';
import { getSampleTimesMs, SAMPLE_MAX_EDGE_PX } from '@/features/marker-detection/sampling';
import type { RgbaFrame } from '@/features/video/frame-analysis/luma';
import { throwIfAborted, yieldToEventLoop } from '@/lib/long-task';

/** A batch cannot be cancelled, and it delays the frames that the review requests meanwhile. */
const BATCH_SIZE = 8;

interface MarkerScanOptions {
  durationMs: number;
  /** Resolves with the frames in the order of `timesMs`, without those that fail to decode. */
  readFrames: (timesMs: number[], maxEdgePx: number) => Promise<RgbaFrame[]>;
  markerTimesMs: readonly number[];
  signal?: AbortSignal;
  /** Receives the scanned fraction of the video, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Receives all suggestions so far. */
  onSuggestions?: (suggestions: DetectedState[]) => void;
}

interface MarkerScanResult {
  outcome: 'completed' | 'cancelled' | 'no-stable-intervals';
  suggestions: DetectedState[];
}

/** Suggests a marker for each unmarked state. A cancelled scan resolves with what it found. */
export async function scanVideoForMarkers({
  durationMs,
  readFrames,
  markerTimesMs,
  signal,
  onProgress,
  onSuggestions
}: MarkerScanOptions): Promise<MarkerScanResult> {
  const batches = chunk(getSampleTimesMs(durationMs), BATCH_SIZE);
  let detector = createDetector();
  let suggestions: DetectedState[] = [];
  let decodedFrameCount = 0;

  for (const [batchIndex, timesMs] of batches.entries()) {
    let frames: RgbaFrame[];
    try {
      throwIfAborted(signal);
      frames = await readFrames(timesMs, SAMPLE_MAX_EDGE_PX);
    } catch (error) {
      if (signal?.aborted) return { outcome: 'cancelled', suggestions };
      throw error;
    }

    const previousStates = getConfirmedStates(detector);
    for (const frame of frames) {
      detector = addFrame(detector, frame);
      decodedFrameCount++;
      await yieldToEventLoop();
    }
    if (getConfirmedStates(detector) !== previousStates) {
      suggestions = excludeMarkedStates(getConfirmedStates(detector), markerTimesMs);
      onSuggestions?.(suggestions);
    }
    onProgress?.((batchIndex + 1) / batches.length);
  }

  if (batches.length > 0 && decodedFrameCount === 0) {
    throw new Error(`readFrames decoded no frame of a video with durationMs ${durationMs}`);
  }
  const states = getFinalStates(detector);
  return {
    outcome: states.length > 0 ? 'completed' : 'no-stable-intervals',
    suggestions: excludeMarkedStates(states, markerTimesMs)
  };
}
