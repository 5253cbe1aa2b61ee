import type { SegmentResult } from '@/features/recording/segment-recording.service';
import type { VideoProblem } from '@/features/recording/video-list.repository';

/** idle → recording ⇄ paused → saving → finished. A camera that never started returns to idle. */
export type RecorderStatus = 'idle' | 'recording' | 'paused' | 'saving' | 'finished';

export type StopReason = 'user' | 'lowStorage';

export interface RecordingOutcome {
  draftId: string;
  stopReason: StopReason;
  problem: VideoProblem | null;
}

export interface RecorderState {
  status: RecorderStatus;
  /** Pause and Resume do nothing while this is true. */
  isToggleLocked: boolean;
  /** On the recorder's clock, before the correction for start latency. */
  markerTimesMs: number[];
  /** How the last segment ended, unless the user paused it and it is complete. */
  interruption: SegmentResult | null;
  /** Set when `status` is `finished`. */
  outcome: RecordingOutcome | null;
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  status: 'idle',
  isToggleLocked: false,
  markerTimesMs: [],
  interruption: null,
  outcome: null
};
