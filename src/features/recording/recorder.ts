import { delay, Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand/vanilla';

import type { AppServices } from '@/db/app-services';
import { createNewVideo, type NewVideo } from '@/features/recording/new-video';
import {
  INITIAL_RECORDER_STATE,
  type RecorderState,
  type RecorderStatus,
  type StopReason
} from '@/features/recording/recorder-state';
import { addLowStorageListener, assertRecordingSpace } from '@/features/recording/recording-space';
import { recoverVideo } from '@/features/recording/recovery.service';
import {
  setSegmentPaused,
  startSegmentRecording,
  stopSegmentRecording,
  type SegmentRecording
} from '@/features/recording/segment-recording.service';
import { addRecordingMarker } from '@/features/video/marker.repository';
import type { CameraHandle } from '@/platform/services/camera';

/** No event confirms a start or a toggle, and until then Android toggles in the wrong direction. */
const TOGGLE_LOCK_MS = 1000;
const ACTIVE_STATUSES: RecorderStatus[] = ['recording', 'paused'];

/** The state machine of one recording session. */
export class Recorder {
  readonly store = createStore(() => INITIAL_RECORDER_STATE);
  private readonly commandMutex = new Mutex();
  private readonly video: NewVideo;
  /** Stays set during the camera's own pause. */
  private segment: SegmentRecording | null = null;
  private earlierSegmentsMs = 0;
  private toggleLock = Promise.resolve();
  private removeStorageListener?: () => void;

  constructor(
    private readonly services: AppServices,
    projectId: string
  ) {
    this.video = createNewVideo(services, projectId, 'recorded');
  }

  /** Excludes paused time. */
  getElapsedMs(): number {
    return this.earlierSegmentsMs + (this.segment?.stopwatch.getElapsedMs() ?? 0);
  }

  /** `hasAudio` must match the camera view's `isAudioEnabled`. */
  startRecording(camera: CameraHandle, hasAudio: boolean): Promise<void> {
    return this.runCommand(['idle'], async () => {
      await assertRecordingSpace(this.services.files);
      this.video.hasAudio = hasAudio;
      await this.enterRecording(camera);
    });
  }

  pauseRecording(): Promise<void> {
    return this.runCommand(['recording'], async ({ isToggleLocked }) => {
      if (!isToggleLocked) {
        this.setStatus('paused');
        this.lockToggle();
        await this.toggleOrEndSegment(true);
      }
    });
  }

  resumeRecording(camera: CameraHandle): Promise<void> {
    return this.runCommand(['paused'], async ({ isToggleLocked }) => {
      if (!isToggleLocked) {
        await this.toggleOrEndSegment(false);
        await this.enterRecording(camera);
      }
    });
  }

  /** Pauses and finalizes the file, for when the app loses the camera. */
  interruptRecording(): Promise<void> {
    return this.runCommand(ACTIVE_STATUSES, state => this.handleInterruption(state));
  }

  stopRecording(stopReason: StopReason = 'user'): Promise<void> {
    return this.runCommand(ACTIVE_STATUSES, async () => {
      const { projectId, videoSourceId, draftId } = this.video;
      this.setStatus('saving');
      // iOS ignores a stop that arrives before the recording has started.
      await this.toggleLock;
      await this.endSegment();
      if (this.store.getState().status === 'saving') {
        const problem = await recoverVideo(this.services, projectId, videoSourceId).catch(
          () => 'unsaved' as const
        );
        this.setStatus('finished', { outcome: { draftId, stopReason, problem } });
      }
    });
  }

  /** Commits a marker at the current time. Returns false unless the camera is recording. */
  addMarker(): boolean {
    const { status, markerTimesMs } = this.store.getState();
    if (status !== 'recording' || this.segment === null) {
      return false;
    }
    const { store, crypto } = this.services;
    const { segmentId, stopwatch } = this.segment;
    const offsetMs = stopwatch.getElapsedMs();
    const marker = { id: crypto.createUuid(), draftId: this.video.draftId, segmentId, offsetMs };
    if (!store.runTransaction(transaction => addRecordingMarker(transaction, marker)).isMerged) {
      this.store.setState({ markerTimesMs: [...markerTimesMs, this.earlierSegmentsMs + offsetMs] });
    }
    return true;
  }

  /** Commands run one at a time, and do nothing unless the status is one of `statuses` by then. */
  private async runCommand(
    statuses: RecorderStatus[],
    command: (state: RecorderState) => Promise<void>
  ): Promise<void> {
    await this.commandMutex.acquire();
    try {
      const state = this.store.getState();
      if (statuses.includes(state.status)) {
        await command(state);
      }
    } finally {
      this.commandMutex.release();
    }
  }

  private setStatus(status: RecorderStatus, changes?: Partial<RecorderState>): void {
    this.removeStorageListener?.();
    this.removeStorageListener = ACTIVE_STATUSES.includes(status)
      ? addLowStorageListener(this.services.files, () => void this.stopRecording('lowStorage'))
      : undefined;
    this.store.setState({ status, ...changes });
  }

  private lockToggle(): void {
    const { setState } = this.store;
    setState({ isToggleLocked: true });
    this.toggleLock = delay(TOGGLE_LOCK_MS).then(() => setState({ isToggleLocked: false }));
  }

  private async enterRecording(camera: CameraHandle): Promise<void> {
    if (this.segment === null) {
      const segment = await startSegmentRecording(this.services, camera, this.video);
      this.segment = segment;
      void segment.result.then(() =>
        this.runCommand(ACTIVE_STATUSES, async state => {
          // Still the current segment, so no command ended it.
          if (this.segment === segment) {
            await this.handleInterruption(state);
          }
        })
      );
    }
    this.setStatus('recording', { interruption: null });
    this.lockToggle();
  }

  private async handleInterruption({ status }: RecorderState): Promise<void> {
    if (status === 'recording') {
      this.setStatus('paused', { interruption: 'complete' });
    }
    await this.endSegment();
  }

  /** Where the camera cannot pause, the segment ends, and Resume starts another. */
  private async toggleOrEndSegment(isPaused: boolean): Promise<void> {
    if (this.segment !== null && !(await setSegmentPaused(this.segment, isPaused))) {
      await this.endSegment();
    }
  }

  private async endSegment(): Promise<void> {
    const result = this.segment && (await stopSegmentRecording(this.segment));
    if (result === 'notStarted') {
      this.rollBackSegment();
    } else {
      this.earlierSegmentsMs = this.getElapsedMs();
    }
    this.segment = null;
    if (result === 'notStarted' || result === 'failed') {
      this.store.setState({ interruption: result });
    }
  }

  /** The rows of a segment that never started were deleted, its markers included. */
  private rollBackSegment(): void {
    if (this.earlierSegmentsMs === 0) {
      this.setStatus('idle', { markerTimesMs: [] });
    } else {
      this.store.setState(({ markerTimesMs }) => ({
        markerTimesMs: markerTimesMs.filter(timeMs => timeMs <= this.earlierSegmentsMs)
      }));
    }
  }
}
