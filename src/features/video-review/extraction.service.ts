import { chunk, sortBy } from 'es-toolkit/array';

import type { AppServices } from '@/db/app-services';
import { commitWithFiles } from '@/db/file-transactions';
import {
  createPhotoPaths,
  listPhotoPaths,
  writePhotoFiles,
  type PhotoPaths
} from '@/features/photos/photo-file.service';
import {
  insertExtractedStates,
  type ExtractedFrame
} from '@/features/video-review/extraction.repository';
import { getMarkerFrame, needsScore } from '@/features/video-review/marker-frame';
import { scoreMarker } from '@/features/video-review/marker-scoring.service';
import { UnreadableFrameError } from '@/features/video-review/unreadable-frame-error';
import { findDraft, updateOpenDraft } from '@/features/video/draft.repository';
import type { FrameSource } from '@/features/video/frame-source';
import { getMarkers, type TimelineMarker } from '@/features/video/marker.repository';
import { findVideoSource } from '@/features/video/video-source.repository';
import { mapSequentially, type TaskOptions } from '@/lib/long-task';

type ExtractionServices = Pick<AppServices, 'store' | 'files' | 'crypto'>;

interface FrameJob {
  marker: TimelineMarker;
  paths: PhotoPaths;
}

/** Decoding one frame overlaps with encoding the others, and each holds a full-size bitmap. */
const CONCURRENT_FRAME_COUNT = 3;

/**
 * Saves one state per marker and closes the draft in one commit, and returns the number of states.
 * After a failure or a cancellation there is no new state or file, and the draft is still open.
 */
export async function extractDraft(
  services: ExtractionServices,
  frameSource: FrameSource,
  draftId: string,
  { signal, onProgress }: TaskOptions & { signal: AbortSignal }
): Promise<number> {
  const { store, crypto } = services;
  const draft = findDraft(store.database, draftId);
  const source = draft && findVideoSource(store.database, draft.videoSourceId);
  if (draft === undefined || source === undefined) {
    throw new Error(`No draft has draftId ${draftId}`);
  }
  const { sharpen } = draft;
  const jobs = getMarkers(store.database, draftId).map(marker => ({
    marker,
    paths: createPhotoPaths(crypto)
  }));
  const unscoredJobs = jobs.filter(job => needsScore(job.marker, sharpen));
  const progress = { completedCount: 0, totalCount: unscoredJobs.length + jobs.length };

  function advanceProgress(): void {
    progress.completedCount += 1;
    onProgress?.({ ...progress });
  }

  async function writeFrame({ marker, paths }: FrameJob): Promise<ExtractedFrame> {
    const { timeMs, decodeMs } = getMarkerFrame(frameSource.timeline, marker, sharpen);
    const [frame] = await frameSource.generateFrames({ timesMs: [decodeMs], signal });
    if (frame === undefined) {
      throw new UnreadableFrameError(marker.timeMs);
    }
    const file = await writePhotoFiles(services, frame, paths);
    advanceProgress();
    return { stateId: crypto.createUuid(), photoId: crypto.createUuid(), file, timeMs };
  }

  async function writeBatch(batch: FrameJob[]): Promise<ExtractedFrame[]> {
    const writes = batch.map(writeFrame);
    // A write that outlived a failed one would create its files after the rollback.
    await Promise.allSettled(writes);
    return Promise.all(writes);
  }

  await commitWithFiles(services, {
    paths: jobs.flatMap(job => listPhotoPaths(job.paths)),
    async writeFiles() {
      for (const job of unscoredJobs) {
        job.marker = await scoreMarker(services, frameSource, job.marker, signal);
        advanceProgress();
      }
      const batches = chunk(jobs, CONCURRENT_FRAME_COUNT);
      return (await mapSequentially(batches, writeBatch, { signal })).flat();
    },
    writeRows(transaction, frames) {
      updateOpenDraft(transaction, draftId, { status: 'extracted' });
      // Sharpening can reverse the order of two markers that are close together.
      insertExtractedStates(transaction, source, sortBy(frames, ['timeMs']));
    }
  });
  return jobs.length;
}
