import { eq, ne } from 'drizzle-orm';

import { videoSegments, type VideoSegment } from '@/db/schema/video-tables';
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
