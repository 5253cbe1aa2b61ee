import { and, eq, lte, max, or } from 'drizzle-orm';

import { photos } from '@/db/schema/project-tables';
import { states } from '@/db/schema/state-tables';
import type { VideoSource } from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import type { PhotoFile } from '@/features/photos/photo-file.service';
import { insertPhoto } from '@/features/photos/photo.repository';
import { insertStates } from '@/features/states/state.repository';
import { getExtractedStates, type ExtractedState } from '@/features/video/video-source.repository';
import type { Database } from '@/platform/services/database';

export interface ExtractedFrame {
  stateId: string;
  photoId: string;
  file: PhotoFile;
  timeMs: number;
}

/** Returns the position after the last state that was captured before `source`. */
function getCaptureOrderPosition(database: Database, source: VideoSource): number {
  // A state that was split from another is newer than its photo; a replaced photo, than its state.
  const isEarlier = or(
    lte(states.createdAt, source.createdAt),
    lte(photos.createdAt, source.createdAt)
  );
  const [{ lastPosition }] = database
    .select({ lastPosition: max(states.position) })
    .from(states)
    .innerJoin(photos, eq(photos.id, states.primaryPhotoId))
    .where(and(eq(states.projectId, source.projectId), isEarlier))
    .all();
  return (lastPosition ?? -1) + 1;
}

/** Returns undefined when `siblings`, the source's states in time order, is empty. */
function findPositionAmong(siblings: ExtractedState[], timeMs: number): number | undefined {
  const previousSibling = siblings.findLast(sibling => sibling.timeMs <= timeMs);
  return previousSibling ? previousSibling.position + 1 : siblings.at(0)?.position;
}

/**
 * Inserts one state per frame: among the earlier states of `source` by time, or else after the
 * states captured before `source`. `frames` must be in time order.
 */
export function insertExtractedStates(
  transaction: Transaction,
  source: VideoSource,
  frames: ExtractedFrame[]
): void {
  const { id: sourceVideoId, projectId, createdAt } = source;
  const siblings = getExtractedStates(transaction, sourceVideoId);
  const captureOrderPosition = getCaptureOrderPosition(transaction, source);
  const framesByPosition = new Map<number, ExtractedFrame[]>();
  for (const frame of frames) {
    insertPhoto(transaction, { id: frame.photoId, projectId, ...frame.file });
    const position = findPositionAmong(siblings, frame.timeMs) ?? captureOrderPosition;
    framesByPosition.set(position, [...(framesByPosition.get(position) ?? []), frame]);
  }

  // An insertion shifts only the positions after it, so the highest position goes first.
  const groups = [...framesByPosition].sort(([first], [second]) => second - first);
  for (const [position, groupFrames] of groups) {
    // With the source's `createdAt`, a later video is ordered correctly after this one is deleted.
    const newStates = groupFrames.map(({ stateId, photoId, timeMs }) => ({
      id: stateId,
      primaryPhotoId: photoId,
      sourceVideoId,
      sourceTimeMs: timeMs,
      createdAt
    }));
    insertStates(transaction, projectId, newStates, position);
  }
}
