import { and, eq, gte, sql } from 'drizzle-orm';

import { markFilesObsolete } from '@/db/pending-deletions';
import { states } from '@/db/schema/state-tables';
import { videoSegments, videoSources, type VideoSegment } from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import { deleteAllSuggestions, findOpenDraft } from '@/features/video/draft.repository';
import { fitMarkersToSegment } from '@/features/video/marker.repository';
import type { VideoMeasurements } from '@/features/video/video-probe.service';
import { getSegments, getTimeline } from '@/features/video/video-source.repository';
import type { Database } from '@/platform/services/database';

function updateSourceDuration(transaction: Transaction, videoSourceId: string): void {
  const { durationMs } = getTimeline(transaction, videoSourceId);
  transaction
    .update(videoSources)
    .set({ durationMs })
    .where(eq(videoSources.id, videoSourceId))
    .run();
}

/** A segment that is recovered late moves the segments after it along the timeline. */
function shiftTimelineTimes(transaction: Transaction, { id, videoSourceId }: VideoSegment): void {
  const { segments } = getTimeline(transaction, videoSourceId);
  const [{ startMs, durationMs }] = segments.filter(segment => segment.id === id);
  transaction
    .update(states)
    .set({ sourceTimeMs: sql`${states.sourceTimeMs} + ${durationMs}` })
    .where(and(eq(states.sourceVideoId, videoSourceId), gte(states.sourceTimeMs, startMs)))
    .run();

  const draft = findOpenDraft(transaction, videoSourceId);
  if (draft) {
    deleteAllSuggestions(transaction, draft.id);
  }
}

function updateSegment(
  transaction: Transaction,
  segmentId: string,
  values: Partial<VideoSegment>
): VideoSegment {
  const [segment] = transaction
    .update(videoSegments)
    .set(values)
    .where(eq(videoSegments.id, segmentId))
    .returning()
    .all();
  if (segment === undefined) {
    throw new Error(`No segment has segmentId ${segmentId}`);
  }
  return segment;
}

/** Returns the pending segments of every project, oldest first. */
export function getPendingSegments(database: Database): VideoSegment[] {
  return database
    .select()
    .from(videoSegments)
    .where(eq(videoSegments.status, 'pending'))
    .orderBy(videoSegments.createdAt, videoSegments.position)
    .all();
}

export function appendPendingSegment(
  transaction: Transaction,
  segment: Pick<VideoSegment, 'id' | 'videoSourceId' | 'path'>
): void {
  const lastPosition = getSegments(transaction, segment.videoSourceId).at(-1)?.position ?? -1;
  transaction
    .insert(videoSegments)
    .values({
      ...segment,
      position: lastPosition + 1,
      status: 'pending',
      durationMs: 0,
      bytes: 0,
      createdAt: new Date()
    })
    .run();
}

export function updateSegmentFile(
  transaction: Transaction,
  segmentId: string,
  file: Partial<Pick<VideoSegment, 'cachePath' | 'bytes' | 'clockDurationMs'>>
): void {
  updateSegment(transaction, segmentId, file);
}

interface PlayableFile extends VideoMeasurements {
  bytes: number;
  /** Subtracted from the offset of each marker in the segment. */
  startLatencyMs?: number;
}

/** Adds the segment to the timeline, once, and applies the snap and merge rules to its markers. */
export function markSegmentPlayable(
  transaction: Transaction,
  segmentId: string,
  { startLatencyMs = 0, ...file }: PlayableFile
): void {
  const segment = updateSegment(transaction, segmentId, {
    ...file,
    status: 'playable',
    cachePath: null
  });
  updateSourceDuration(transaction, segment.videoSourceId);
  shiftTimelineTimes(transaction, segment);
  fitMarkersToSegment(transaction, segment, startLatencyMs);
}

/** The pending segment keeps its file, and neither it nor its markers join the timeline. */
export function markSegmentUnplayable(
  transaction: Transaction,
  segmentId: string,
  bytes: number
): void {
  updateSegment(transaction, segmentId, { bytes, status: 'unplayable', cachePath: null });
}

/**
 * Deletes a segment that is not on the timeline, with its file and markers. Run it through
 * `commitDeletion`.
 */
export function deleteSegment(
  transaction: Transaction,
  segment: Pick<VideoSegment, 'id' | 'path'>
): void {
  markFilesObsolete(transaction, [segment.path]);
  transaction.delete(videoSegments).where(eq(videoSegments.id, segment.id)).run();
}
