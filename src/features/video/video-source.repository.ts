import { and, desc, eq, getTableColumns, sql, sum } from 'drizzle-orm';

import { markFilesObsolete } from '@/db/pending-deletions';
import { states } from '@/db/schema/state-tables';
import {
  markers,
  reviewDrafts,
  videoSegments,
  videoSources,
  type VideoSegment,
  type VideoSource
} from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import { createTimeline, type Timeline } from '@/features/video/timeline';
import type { Database } from '@/platform/services/database';

export interface VideoSourceSummary extends VideoSource {
  sizeBytes: number;
  stateCount: number;
  pendingSegmentCount: number;
  unplayableSegmentCount: number;
  openDraftId: string | null;
  /** Counts the markers of the open draft. */
  markerCount: number;
}

export interface ExtractedState {
  id: string;
  position: number;
  timeMs: number;
}

export function findVideoSource(
  database: Database,
  videoSourceId: string
): VideoSource | undefined {
  return database.select().from(videoSources).where(eq(videoSources.id, videoSourceId)).get();
}

/** Returns the source's segments of every status, in `position` order. */
export function getSegments(database: Database, videoSourceId: string): VideoSegment[] {
  return database
    .select()
    .from(videoSegments)
    .where(eq(videoSegments.videoSourceId, videoSourceId))
    .orderBy(videoSegments.position)
    .all();
}

export function getTimeline(database: Database, videoSourceId: string): Timeline {
  return createTimeline(getSegments(database, videoSourceId));
}

/** Returns the states that came from the source, in time order. */
export function getExtractedStates(database: Database, videoSourceId: string): ExtractedState[] {
  return database
    .select({
      id: states.id,
      position: states.position,
      timeMs: sql<number>`${states.sourceTimeMs}`
    })
    .from(states)
    .where(eq(states.sourceVideoId, videoSourceId))
    .orderBy(states.sourceTimeMs, states.position)
    .all();
}

/** Returns the project's sources, newest first, in one statement. */
export function getVideoSourceSummaries(
  database: Database,
  projectId: string
): VideoSourceSummary[] {
  const isOwnSegment = eq(videoSegments.videoSourceId, videoSources.id);
  const sizeQuery = database
    .select({ bytes: sum(videoSegments.bytes) })
    .from(videoSegments)
    .where(isOwnSegment);
  const isPending = and(isOwnSegment, eq(videoSegments.status, 'pending'));
  const isUnplayable = and(isOwnSegment, eq(videoSegments.status, 'unplayable'));

  return database
    .select({
      ...getTableColumns(videoSources),
      sizeBytes: sql<number>`coalesce(${sizeQuery}, 0)`,
      stateCount: database.$count(states, eq(states.sourceVideoId, videoSources.id)),
      pendingSegmentCount: database.$count(videoSegments, isPending),
      unplayableSegmentCount: database.$count(videoSegments, isUnplayable),
      openDraftId: reviewDrafts.id,
      markerCount: database.$count(markers, eq(markers.draftId, reviewDrafts.id))
    })
    .from(videoSources)
    .leftJoin(
      reviewDrafts,
      and(eq(reviewDrafts.videoSourceId, videoSources.id), eq(reviewDrafts.status, 'open'))
    )
    .where(eq(videoSources.projectId, projectId))
    .orderBy(desc(videoSources.createdAt))
    .all();
}

/** The source starts with no segment and a duration of 0. */
export function insertVideoSource(
  transaction: Transaction,
  source: Pick<VideoSource, 'id' | 'projectId' | 'hasAudio' | 'origin'>
): void {
  transaction
    .insert(videoSources)
    .values({ ...source, durationMs: 0, createdAt: new Date() })
    .run();
}

/** Adds a clockwise quarter turn. The states that were already extracted keep their photos. */
export function rotateVideoSource(transaction: Transaction, videoSourceId: string): void {
  transaction
    .update(videoSources)
    .set({ rotationDegrees: sql`(${videoSources.rotationDegrees} + 90) % 360` })
    .where(eq(videoSources.id, videoSourceId))
    .run();
}

/**
 * Deletes the source with its files, drafts and markers, and keeps the states that came from it.
 * Run it through `commitDeletion`.
 */
export function deleteVideoSource(transaction: Transaction, videoSourceId: string): void {
  const paths = getSegments(transaction, videoSourceId).map(segment => segment.path);
  markFilesObsolete(transaction, paths);
  transaction
    .update(states)
    .set({ sourceVideoId: null, sourceTimeMs: null })
    .where(eq(states.sourceVideoId, videoSourceId))
    .run();
  transaction.delete(videoSources).where(eq(videoSources.id, videoSourceId)).run();
}
