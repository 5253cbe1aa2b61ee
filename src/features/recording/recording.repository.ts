import { eq, ne } from 'drizzle-orm';

import { markers, reviewDrafts, videoSegments, type VideoSegment } from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import type { NewVideo } from '@/features/recording/new-video';
import { openDraft } from '@/features/video/draft.repository';
import { appendPendingSegment, deleteSegment } from '@/features/video/segment.repository';
import {
  deleteVideoSource,
  findVideoSource,
  getSegments,
  insertVideoSource
} from '@/features/video/video-source.repository';
import type { Database } from '@/platform/services/database';

export function findSegment(database: Database, segmentId: string): VideoSegment | undefined {
  return database.select().from(videoSegments).where(eq(videoSegments.id, segmentId)).get();
}

/** Returns the pending segments of every project, then the unplayable ones. */
export function getUnverifiedSegments(database: Database): VideoSegment[] {
  return database
    .select()
    .from(videoSegments)
    .where(ne(videoSegments.status, 'playable'))
    .orderBy(eq(videoSegments.status, 'unplayable'), videoSegments.position)
    .all();
}

/** Appends a pending segment to `video`, after inserting its source and draft if they are absent. */
export function appendVideoSegment(
  transaction: Transaction,
  { videoSourceId, draftId, sharpen, ...details }: NewVideo,
  segment: Pick<VideoSegment, 'id' | 'path'>
): void {
  if (findVideoSource(transaction, videoSourceId) === undefined) {
    insertVideoSource(transaction, { id: videoSourceId, ...details });
    openDraft(transaction, { id: draftId, videoSourceId, sharpen });
  }
  appendPendingSegment(transaction, { ...segment, videoSourceId });
}

/**
 * Moves the segment's markers to the source's open draft, which gets `newDraftId` if there is none.
 * Their own draft may have been extracted without them while the segment was unplayable.
 */
export function moveMarkersToOpenDraft(
  transaction: Transaction,
  { id: segmentId, videoSourceId }: VideoSegment,
  newDraftId: string
): void {
  const isInSegment = eq(markers.segmentId, segmentId);
  const settings = transaction
    .select({ sharpen: reviewDrafts.sharpen })
    .from(markers)
    .innerJoin(reviewDrafts, eq(reviewDrafts.id, markers.draftId))
    .where(isInSegment)
    .get();
  if (settings !== undefined) {
    const draftId = openDraft(transaction, { id: newDraftId, videoSourceId, ...settings });
    transaction.update(markers).set({ draftId }).where(isInSegment).run();
  }
}

/**
 * Deletes the source's segments that satisfy `predicate`, and the source if no segment remains.
 * Run it through `commitDeletion`.
 */
export function deleteSegmentsWhere(
  transaction: Transaction,
  videoSourceId: string,
  predicate: (segment: VideoSegment) => boolean
): void {
  const segments = getSegments(transaction, videoSourceId);
  if (segments.every(predicate)) {
    deleteVideoSource(transaction, videoSourceId);
    return;
  }
  for (const segment of segments.filter(predicate)) {
    deleteSegment(transaction, segment);
  }
}
