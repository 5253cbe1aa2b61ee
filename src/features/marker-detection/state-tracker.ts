import type { DetectedState } from '@/features/marker-detection/detected-state';
import { compareIntervals, type IntervalChange } from '@/features/marker-detection/interval-change';
import type { StableInterval } from '@/features/marker-detection/stable-intervals';

/** A change at the border that lasts longer than this is a state, not an occlusion. */
const OCCLUSION_TIMEOUT_MS = 30_000;
/** Bounds the retained images and the comparisons that one frame can cause. */
const MAX_PENDING_COUNT = 4;
const MIN_PERSISTENT_FRACTION = 0.5;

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

function isBorderChangePersistent(earlier: Candidate, later: Candidate): boolean {
  const persistentIndices = [...earlier.borderIndices].filter(index =>
    later.borderIndices.has(index)
  );
  return persistentIndices.length >= earlier.borderIndices.size * MIN_PERSISTENT_FRACTION;
}

/** Makes the oldest pending interval the reference, and compares the others with it. */
function acceptOldestCandidate({ states, pending }: StateTracker): StateTracker {
  const [{ interval, isChanged }, ...laterCandidates] = pending;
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
    ...tracker.pending.filter(earlier => isBorderChangePersistent(earlier, candidate)),
    candidate
  ];
  const [oldest] = pending;
  const isOldestDecided =
    oldest.borderIndices.size === 0 ||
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
