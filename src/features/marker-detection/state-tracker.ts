import type { DetectedState } from '@/features/marker-detection/detected-state';
import {
  compareIntervals,
  hasMotionBetween,
  type IntervalChange
} from '@/features/marker-detection/interval-change';
import type { StableInterval } from '@/features/marker-detection/stable-intervals';

/** A change at the border that lasts longer than this is a state, not an occlusion. */
const OCCLUSION_TIMEOUT_MS = 30_000;
/** Bounds the retained images and the comparisons that one frame can cause. */
const MAX_PENDING_COUNT = 6;
/** Below one half, because an arm that withdraws gradually records motion on few of its pixels. */
const MIN_REVERTED_FRACTION = 0.35;

/** An interval and its change from the reference. */
interface Candidate extends IntervalChange {
  interval: StableInterval;
}

export interface StateTracker {
  states: DetectedState[];
  /** The last interval of the last state. */
  reference: StableInterval | null;
  /**
   * Intervals that await a decision, oldest first. A change at the border is a resting hand when
   * it reverts and a state when it persists, which only later intervals show.
   */
  pending: Candidate[];
}

export function createStateTracker(): StateTracker {
  return { states: [], reference: null, pending: [] };
}

function appendState(states: DetectedState[], interval: StableInterval): DetectedState[] {
  const { startMs, endMs, sharpestSample } = interval;
  return [...states, { timeMs: sharpestSample.timeMs, intervals: [{ startMs, endMs }] }];
}

function extendLastState(
  states: DetectedState[],
  { startMs, endMs }: StableInterval
): DetectedState[] {
  const { timeMs, intervals } = states[states.length - 1];
  return [...states.slice(0, -1), { timeMs, intervals: [...intervals, { startMs, endMs }] }];
}

/** True when the border change of `earlier` has moved since and is absent in `later`. */
function isBorderChangeReverted(earlier: Candidate, later: Candidate): boolean {
  const revertedIndices = earlier.borderIndices.filter(
    index =>
      hasMotionBetween(earlier.interval, later.interval, index) && !later.changedIndices.has(index)
  );
  return revertedIndices.length > earlier.borderIndices.length * MIN_REVERTED_FRACTION;
}

/** Makes the oldest pending interval the reference, and compares the others with it. */
function acceptOldestCandidate({ states, pending }: StateTracker): StateTracker {
  const [{ interval, changedIndices }, ...laterCandidates] = pending;
  const isChanged = changedIndices.size > 0;
  const tracker: StateTracker = {
    states: isChanged ? appendState(states, interval) : extendLastState(states, interval),
    reference: interval,
    pending: []
  };
  return laterCandidates.map(candidate => candidate.interval).reduce(addInterval, tracker);
}

export function addInterval(tracker: StateTracker, interval: StableInterval): StateTracker {
  if (!tracker.reference) {
    return { states: appendState([], interval), reference: interval, pending: [] };
  }

  const candidate = { interval, ...compareIntervals(tracker.reference, interval) };
  const pending = [
    ...tracker.pending.filter(earlier => !isBorderChangeReverted(earlier, candidate)),
    candidate
  ];
  const [oldest] = pending;
  const isOldestDecided =
    oldest.borderIndices.length === 0 ||
    interval.startMs - oldest.interval.endMs > OCCLUSION_TIMEOUT_MS ||
    pending.length > MAX_PENDING_COUNT;
  const nextTracker = { ...tracker, pending };
  return isOldestDecided ? acceptOldestCandidate(nextTracker) : nextTracker;
}

/** At the end of the video, a change that has not reverted is a state. */
export function acceptPendingIntervals(tracker: StateTracker): StateTracker {
  return tracker.pending.length === 0
    ? tracker
    : acceptPendingIntervals(acceptOldestCandidate(tracker));
}
