import type { TimeInterval } from '@/features/marker-detection/detected-state';
import {
  createAnalysisImage,
  PIXEL_COUNT,
  type RgbImage
} from '@/features/marker-detection/image-comparison/analysis-image';
import { isCameraStill } from '@/features/marker-detection/image-comparison/camera-motion';
import { findChangedPixels } from '@/features/marker-detection/image-comparison/changed-pixels';
import {
  calculateSharpness,
  equalizeFocus
} from '@/features/marker-detection/image-comparison/focus';
import { equalizeLighting } from '@/features/marker-detection/image-comparison/lighting';
import type { RgbaFrame } from '@/features/video/frame-analysis/luma';

/** The weight of the latest frame pair in the moving average of camera stillness. */
const STILLNESS_WEIGHT = 0.2;
/** Higher than `STILLNESS_WEIGHT`: a hand-held camera can be still for one pair by chance. */
const MIN_FIXED_CAMERA_STILLNESS = 0.3;

interface Sample {
  timeMs: number;
  image: RgbImage;
  sharpness: number;
}

/** Two or more consecutive samples with the same content. */
export interface StableInterval extends TimeInterval {
  sharpestSample: Sample;
  isCameraFixed: boolean;
  /** For each pixel, the last time up to `startMs` at which it differed from the sample before. */
  motionTimesMs: Uint32Array;
}

export interface IntervalFinder {
  previousSample: Sample | null;
  /** The interval that ends at `previousSample`, if any. */
  openInterval: StableInterval | null;
  /** From 0 to 1: a moving average of whether the camera was still between two samples. */
  cameraStillness: number;
  motionTimesMs: Uint32Array;
}

export function createIntervalFinder(): IntervalFinder {
  return {
    previousSample: null,
    openInterval: null,
    cameraStillness: 0,
    motionTimesMs: new Uint32Array(PIXEL_COUNT)
  };
}

/**
 * The marker time is the midpoint of two equal samples, because a hand may be entering the
 * picture just after the second or leaving it just before the first.
 */
function mergeSamples(first: Sample, second: Sample): Sample {
  return {
    timeMs: Math.round((first.timeMs + second.timeMs) / 2),
    image: first.sharpness > second.sharpness ? first.image : second.image,
    sharpness: Math.min(first.sharpness, second.sharpness)
  };
}

function extendInterval(finder: IntervalFinder, first: Sample, second: Sample): StableInterval {
  const candidate = mergeSamples(first, second);
  const interval = finder.openInterval ?? {
    startMs: first.timeMs,
    sharpestSample: candidate,
    isCameraFixed: false
  };
  const isSharpest = candidate.sharpness > interval.sharpestSample.sharpness;
  return {
    startMs: interval.startMs,
    endMs: second.timeMs,
    sharpestSample: isSharpest ? candidate : interval.sharpestSample,
    isCameraFixed: interval.isCameraFixed || finder.cameraStillness >= MIN_FIXED_CAMERA_STILLNESS,
    motionTimesMs: finder.motionTimesMs
  };
}

/** Extends `openInterval` when `frame` equals the frame before it, and otherwise clears it. */
export function advanceIntervalFinder(finder: IntervalFinder, frame: RgbaFrame): IntervalFinder {
  const image = createAnalysisImage(frame);
  const sample = { timeMs: frame.timeMs, image, sharpness: calculateSharpness(image) };
  const { previousSample } = finder;
  if (!previousSample) return { ...finder, previousSample: sample };

  const [before, after] = equalizeFocus(...equalizeLighting(previousSample.image, image));
  const stillness = isCameraStill(before.green, after.green) ? 1 : 0;
  const nextFinder = {
    ...finder,
    previousSample: sample,
    cameraStillness: STILLNESS_WEIGHT * stillness + (1 - STILLNESS_WEIGHT) * finder.cameraStillness
  };

  const changedIndices = findChangedPixels(before, after);
  if (changedIndices.length === 0) {
    return { ...nextFinder, openInterval: extendInterval(nextFinder, previousSample, sample) };
  }
  const motionTimesMs = finder.motionTimesMs.slice();
  for (const index of changedIndices) motionTimesMs[index] = sample.timeMs;
  return { ...nextFinder, openInterval: null, motionTimesMs };
}
