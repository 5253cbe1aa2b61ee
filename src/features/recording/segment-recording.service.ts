import { Platform } from 'react-native';

import type { AppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import {
  collectCameraVideos,
  getCachePath,
  getCameraMutex
} from '@/features/recording/camera-files.service';
import { createSegmentPath, type NewVideo } from '@/features/recording/new-video';
import {
  appendVideoSegment,
  deleteSegmentsWhere,
  findSegment
} from '@/features/recording/recording.repository';
import { MAX_START_LATENCY_MS } from '@/features/recording/recovery.service';
import { Stopwatch } from '@/features/recording/stopwatch';
import { updateSegmentFile } from '@/features/video/segment.repository';
import type { CameraHandle } from '@/platform/services/camera';

/** `notStarted`: the camera wrote nothing, and the segment's rows were deleted. */
export type SegmentResult = 'complete' | 'failed' | 'notStarted';

/** One `recordVideo` call. */
export interface SegmentRecording {
  segmentId: string;
  camera: CameraHandle;
  stopwatch: Stopwatch;
  /** Resolves after the camera has stopped and its file was stored. Never rejects. */
  result: Promise<SegmentResult>;
}

async function recordAndStore(
  services: AppServices,
  { segmentId, camera, stopwatch }: Omit<SegmentRecording, 'result'>
): Promise<SegmentResult> {
  const { store } = services;
  const uri = await camera.recordVideo().catch(() => null);
  stopwatch.setRunning(false);
  const clockDurationMs = stopwatch.getElapsedMs();

  try {
    if (uri !== null) {
      const file = { cachePath: getCachePath(services, uri), clockDurationMs };
      store.runTransaction(transaction => updateSegmentFile(transaction, segmentId, file));
    }
  } finally {
    await collectCameraVideos(services);
  }

  const segment = findSegment(store.database, segmentId);
  const hasNoFile = segment?.status === 'unplayable';
  if (hasNoFile && clockDurationMs <= MAX_START_LATENCY_MS) {
    await commitDeletion(services, transaction =>
      deleteSegmentsWhere(transaction, segment.videoSourceId, ({ id }) => id === segmentId)
    );
    return 'notStarted';
  }
  return uri === null ? 'failed' : 'complete';
}

/**
 * Commits a pending segment, then starts the camera. The segment stays pending until
 * `recoverRecordings` probes it, which also completes a move that failed.
 */
export async function startSegmentRecording(
  services: AppServices,
  camera: CameraHandle,
  video: NewVideo
): Promise<SegmentRecording> {
  const segmentId = services.crypto.createUuid();
  const path = createSegmentPath(segmentId, Platform.OS === 'ios' ? 'mov' : 'mp4');
  const mutex = getCameraMutex(services);

  await mutex.acquire();
  try {
    await collectCameraVideos(services);
    services.store.runTransaction(transaction =>
      appendVideoSegment(transaction, video, { id: segmentId, path })
    );
  } catch (error) {
    mutex.release();
    throw error;
  }

  const recording = { segmentId, camera, stopwatch: new Stopwatch() };
  const result = recordAndStore(services, recording)
    .catch((): SegmentResult => 'failed')
    .finally(() => mutex.release());
  return { ...recording, result };
}

/** Uses the camera's own pause. Resolves with false when it has none, or when that fails. */
export async function setSegmentPaused(
  { camera, stopwatch }: SegmentRecording,
  isPaused: boolean
): Promise<boolean> {
  if (!camera.isPauseSupported()) {
    return false;
  }
  try {
    await camera.toggleRecordingPause();
  } catch {
    return false;
  }
  stopwatch.setRunning(!isPaused);
  return true;
}

/** May be called after the camera has stopped by itself. */
export function stopSegmentRecording(recording: SegmentRecording): Promise<SegmentResult> {
  recording.stopwatch.setRunning(false);
  recording.camera.stopRecording();
  return recording.result;
}
