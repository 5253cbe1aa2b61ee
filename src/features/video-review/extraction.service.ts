import { sortBy } from 'es-toolkit/array';

import type { AppServices } from '@/db/app-services';
import { commitWithFiles } from '@/db/file-transactions';
import {
  createPhotoPaths,
  listPhotoPaths,
  writePhotoFiles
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

/**
 * Saves one state per marker and closes the draft in one commit, and returns the number of states.
 * After a failure or a cancellation there is no new state or file, and the draft is still open.
 */
export async function extractDraft(
  services: Pick<AppServices, 'store' | 'files' | 'crypto'>,
  frameSource: FrameSource,
  draftId: string,
  options: TaskOptions & { signal: AbortSignal }
): Promise<number> {
  const { store, crypto } = services;
  const { signal } = options;
  const draft = findDraft(store.database, draftId);
  const source = draft && findVideoSource(store.database, draft.videoSourceId);
  if (draft === undefined || source === undefined) {
    throw new Error(`No draft has draftId ${draftId}`);
  }
  const { sharpen } = draft;
  const { rotationDegrees } = source;
  const markers = getMarkers(store.database, draftId);
  const photoPaths = markers.map(() => createPhotoPaths(crypto));

  async function writeFrame(marker: TimelineMarker, index: number): Promise<ExtractedFrame> {
    const scoredMarker = needsScore(marker, sharpen)
      ? await scoreMarker(services, frameSource, marker, signal)
      : marker;
    const { timeMs, decodeMs } = getMarkerFrame(frameSource.timeline, scoredMarker, sharpen);
    const [frame] = await frameSource.generateFrames({ timesMs: [decodeMs], signal });
    if (frame === undefined) {
      throw new UnreadableFrameError(marker.timeMs);
    }
    const file = await writePhotoFiles(services, frame, photoPaths[index], rotationDegrees);
    return { stateId: crypto.createUuid(), photoId: crypto.createUuid(), file, timeMs };
  }

  await commitWithFiles(services, {
    paths: photoPaths.flatMap(listPhotoPaths),
    writeFiles: () => mapSequentially(markers, writeFrame, options),
    writeRows(transaction, frames) {
      updateOpenDraft(transaction, draftId, { status: 'extracted' });
      // Sharpening can reverse the order of two markers that are close together.
      insertExtractedStates(transaction, source, sortBy(frames, ['timeMs']));
    }
  });
  return markers.length;
}
