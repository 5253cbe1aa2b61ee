import { and, eq, sql } from 'drizzle-orm';

import { markers, type Marker, type VideoSegment } from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import { findDraft, findOpenDraft, updateOpenDraft } from '@/features/video/draft.repository';
import { locateTime } from '@/features/video/timeline';
import { getTimeline } from '@/features/video/video-source.repository';
import type { Database } from '@/platform/services/database';

/** Markers that are closer together than this merge into one. */
const MARKER_MERGE_THRESHOLD_MS = 200;

export interface TimelineMarker extends Marker {
  timeMs: number;
}

type NewMarker = Pick<TimelineMarker, 'id' | 'draftId' | 'timeMs'> &
  Partial<Pick<Marker, 'usesExactFrame' | 'sharpestDeltaMs'>>;

interface MarkerPlacement {
  /** The placed marker, or the existing marker into which it merged. */
  markerId: string;
  isMerged: boolean;
}

function isWithinMergeThreshold(firstMs: number, secondMs: number): boolean {
  return Math.abs(firstMs - secondMs) < MARKER_MERGE_THRESHOLD_MS;
}

function getMarkerRows(database: Database, draftId: string): Marker[] {
  return database
    .select()
    .from(markers)
    .where(eq(markers.draftId, draftId))
    .orderBy(markers.offsetMs)
    .all();
}

function insertUnlessMerged(
  transaction: Transaction,
  marker: typeof markers.$inferInsert,
  neighbor: Marker | undefined
): MarkerPlacement {
  if (neighbor) {
    return { markerId: neighbor.id, isMerged: true };
  }
  transaction.insert(markers).values(marker).run();
  return { markerId: marker.id, isMerged: false };
}

/** Returns the draft's markers in playable segments, in time order. */
export function getMarkers(database: Database, draftId: string): TimelineMarker[] {
  const draft = findDraft(database, draftId);
  if (draft === undefined) {
    return [];
  }
  const rows = getMarkerRows(database, draftId);
  return getTimeline(database, draft.videoSourceId).segments.flatMap(segment =>
    rows
      .filter(row => row.segmentId === segment.id)
      .map(row => ({ ...row, timeMs: segment.startMs + row.offsetMs }))
  );
}

/** Adds a marker on the timeline. A `timeMs` past the end snaps to `durationMs` − 1. */
export function addMarker(
  transaction: Transaction,
  { timeMs, ...marker }: NewMarker
): MarkerPlacement {
  const { videoSourceId } = updateOpenDraft(transaction, marker.draftId);
  const { segment, offsetMs } = locateTime(getTimeline(transaction, videoSourceId), timeMs);
  const neighbor = getMarkers(transaction, marker.draftId).find(other =>
    isWithinMergeThreshold(other.timeMs, segment.startMs + offsetMs)
  );
  return insertUnlessMerged(transaction, { ...marker, segmentId: segment.id, offsetMs }, neighbor);
}

/** Adds a marker to a pending segment, whose duration is not known yet. */
export function addRecordingMarker(
  transaction: Transaction,
  marker: Pick<Marker, 'id' | 'draftId' | 'segmentId' | 'offsetMs'>
): MarkerPlacement {
  updateOpenDraft(transaction, marker.draftId);
  const offsetMs = Math.round(marker.offsetMs);
  const neighbor = getMarkerRows(transaction, marker.draftId).find(
    other =>
      other.segmentId === marker.segmentId && isWithinMergeThreshold(other.offsetMs, offsetMs)
  );
  return insertUnlessMerged(transaction, { ...marker, offsetMs }, neighbor);
}

export function deleteMarker(transaction: Transaction, marker: Marker): void {
  updateOpenDraft(transaction, marker.draftId);
  transaction.delete(markers).where(eq(markers.id, marker.id)).run();
}

/** Moves the marker to `timeMs` under the rules of `addMarker`, and discards its score. */
export function moveMarker(
  transaction: Transaction,
  marker: Marker,
  timeMs: number
): MarkerPlacement {
  deleteMarker(transaction, marker);
  return addMarker(transaction, { ...marker, timeMs, sharpestDeltaMs: null });
}

export function setUsesExactFrame(
  transaction: Transaction,
  marker: Marker,
  usesExactFrame: boolean
): void {
  updateOpenDraft(transaction, marker.draftId);
  transaction.update(markers).set({ usesExactFrame }).where(eq(markers.id, marker.id)).run();
}

/** Does nothing when the marker was moved or deleted while it was being scored. */
export function saveMarkerScore(
  transaction: Transaction,
  { id, segmentId, offsetMs }: Marker,
  sharpestDeltaMs: number
): void {
  transaction
    .update(markers)
    .set({ sharpestDeltaMs })
    .where(
      and(eq(markers.id, id), eq(markers.segmentId, segmentId), eq(markers.offsetMs, offsetMs))
    )
    .run();
}

/** Shifts the markers of a measured segment, snaps them into it and merges those that collide. */
export function fitMarkersToSegment(
  transaction: Transaction,
  segment: VideoSegment,
  startLatencyMs: number
): void {
  const shiftedOffsetMs = sql`${markers.offsetMs} - ${Math.round(startLatencyMs)}`;
  transaction
    .update(markers)
    .set({ offsetMs: sql`max(0, min(${shiftedOffsetMs}, ${segment.durationMs - 1}))` })
    .where(eq(markers.segmentId, segment.id))
    .run();

  const draft = findOpenDraft(transaction, segment.videoSourceId);
  let previousTimeMs = -Infinity;
  for (const marker of draft ? getMarkers(transaction, draft.id) : []) {
    if (isWithinMergeThreshold(marker.timeMs, previousTimeMs)) {
      deleteMarker(transaction, marker);
    } else {
      previousTimeMs = marker.timeMs;
    }
  }
}
