import { delay } from 'es-toolkit/promise';

import type { AppServices } from '@/db/app-services';
import type { VideoSegment } from '@/db/schema/video-tables';
import { collectCameraVideos, getCameraMutex } from '@/features/recording/camera-files.service';
import {
  findSegment,
  getUnverifiedSegments,
  moveMarkersToOpenDraft
} from '@/features/recording/recording.repository';
import { findVideoProblem, type VideoProblem } from '@/features/recording/video-list.repository';
import { markSegmentPlayable, markSegmentUnplayable } from '@/features/video/segment.repository';
import { probeVideo, type VideoMeasurements } from '@/features/video/video-probe.service';
import { AbortError } from '@/lib/long-task';
import { resolveDocumentUri } from '@/platform/file-locations';
import { assertFreeSpace } from '@/platform/free-space';

const PROBE_ATTEMPT_COUNT = 3;
const PROBE_RETRY_DELAY_MS = 400;
/** A file that is shorter than its clock by more than this has lost its end, not its start. */
export const MAX_START_LATENCY_MS = 3000;

function calculateStartLatencyMs({ clockDurationMs }: VideoSegment, durationMs: number): number {
  const latencyMs = (clockDurationMs ?? durationMs) - durationMs;
  return latencyMs > 0 && latencyMs <= MAX_START_LATENCY_MS ? latencyMs : 0;
}

/**
 * Resolves with null when the file is unplayable. Player errors carry no code, so that takes
 * repeated failures with free storage.
 */
async function probeRecording(
  services: AppServices,
  uri: string
): Promise<VideoMeasurements | null> {
  for (let attemptIndex = 0; attemptIndex < PROBE_ATTEMPT_COUNT; attemptIndex += 1) {
    if (attemptIndex > 0) {
      await delay(PROBE_RETRY_DELAY_MS);
    }
    if (getCameraMutex(services).isLocked) {
      throw new AbortError(`Cannot probe ${uri} during a recording: a player takes its audio`);
    }
    try {
      return await probeVideo(services.video, uri);
    } catch {
      await assertFreeSpace(services.files);
    }
  }
  return null;
}

async function verifySegment(services: AppServices, segment: VideoSegment): Promise<void> {
  const { crypto, files, store } = services;
  const uri = resolveDocumentUri(files, segment.path);
  const bytes = (await files.getFileInfo(uri))?.sizeBytes ?? 0;
  const measurements = bytes === 0 ? null : await probeRecording(services, uri);

  // The segment may have been deleted, or verified by another call, during the probe.
  const status = findSegment(store.database, segment.id)?.status;
  if (measurements !== null && (status === 'pending' || status === 'unplayable')) {
    const startLatencyMs = calculateStartLatencyMs(segment, measurements.durationMs);
    store.runTransaction(transaction => {
      moveMarkersToOpenDraft(transaction, segment, crypto.createUuid());
      markSegmentPlayable(transaction, segment.id, { ...measurements, bytes, startLatencyMs });
    });
  } else if (status === 'pending') {
    store.runTransaction(transaction => markSegmentUnplayable(transaction, segment.id, bytes));
  }
}

/**
 * Stores and probes the segments that are not playable yet, of one source or of all. It deletes
 * nothing and is idempotent, so a later call completes one that failed or was killed. It does
 * nothing while the camera is recording.
 */
export async function recoverRecordings(
  services: AppServices,
  videoSourceId?: string
): Promise<void> {
  const mutex = getCameraMutex(services);
  if (mutex.isLocked) {
    return;
  }
  await mutex.acquire();
  const segments = await collectCameraVideos(services)
    .then(() => getUnverifiedSegments(services.store.database))
    .finally(() => mutex.release());

  for (const segment of segments) {
    if (videoSourceId === undefined || segment.videoSourceId === videoSourceId) {
      await verifySegment(services, segment);
    }
  }
}

/** Recovers one source and returns the problem that remains, if any. */
export async function recoverVideo(
  services: AppServices,
  projectId: string,
  videoSourceId: string
): Promise<VideoProblem | null> {
  await recoverRecordings(services, videoSourceId);
  return findVideoProblem(services.store.database, projectId, videoSourceId);
}
