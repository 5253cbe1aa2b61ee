import type { DetectedState } from '@/features/marker-detection/detected-state';
import {
  advanceIntervalFinder,
  createIntervalFinder,
  type IntervalFinder
} from '@/features/marker-detection/stable-intervals';
import {
  acceptPendingIntervals,
  addInterval,
  createStateTracker,
  type StateTracker
} from '@/features/marker-detection/state-tracker';
import type { RgbaFrame } from '@/features/video/frame-analysis/luma';

/**
 * An immutable value with two stages: `finder` groups frames into stable intervals, and `tracker`
 * groups those into states. Each retains a fixed number of images.
 */
export interface Detector {
  finder: IntervalFinder;
  tracker: StateTracker;
}

export function createDetector(): Detector {
  return { finder: createIntervalFinder(), tracker: createStateTracker() };
}

function closeOpenInterval({ finder: { openInterval }, tracker }: Detector): StateTracker {
  return openInterval?.isCameraFixed ? addInterval(tracker, openInterval) : tracker;
}

/** Frames must be added in time order, about `SAMPLE_INTERVAL_MS` apart. */
export function addFrame(detector: Detector, frame: RgbaFrame): Detector {
  const finder = advanceIntervalFinder(detector.finder, frame);
  return { finder, tracker: finder.openInterval ? detector.tracker : closeOpenInterval(detector) };
}

/** Returns the states that later frames cannot retract; the same array until they change. */
export function getConfirmedStates(detector: Detector): DetectedState[] {
  return detector.tracker.states;
}

/** Returns every state, given that the last added frame is the end of the video. */
export function getFinalStates(detector: Detector): DetectedState[] {
  return acceptPendingIntervals(closeOpenInterval(detector)).states;
}
