import { and, eq } from 'drizzle-orm';

import { markerSuggestions, reviewDrafts, type ReviewDraft } from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import type { Database } from '@/platform/services/database';

const IS_OPEN = eq(reviewDrafts.status, 'open');

export function findDraft(database: Database, draftId: string): ReviewDraft | undefined {
  return database.select().from(reviewDrafts).where(eq(reviewDrafts.id, draftId)).get();
}

export function findOpenDraft(database: Database, videoSourceId: string): ReviewDraft | undefined {
  return database
    .select()
    .from(reviewDrafts)
    .where(and(eq(reviewDrafts.videoSourceId, videoSourceId), IS_OPEN))
    .get();
}

/** Returns the id of the source's open draft, and inserts `newDraft` when it has none. */
export function openDraft(
  transaction: Transaction,
  newDraft: Pick<ReviewDraft, 'id' | 'videoSourceId' | 'sharpen'>
): string {
  const existingDraft = findOpenDraft(transaction, newDraft.videoSourceId);
  if (existingDraft) {
    return existingDraft.id;
  }
  transaction
    .insert(reviewDrafts)
    .values({ ...newDraft, status: 'open', updatedAt: new Date() })
    .run();
  return newDraft.id;
}

/** Sets `updatedAt` and `changes`. Throws unless the draft is open, so it is extracted only once. */
export function updateOpenDraft(
  transaction: Transaction,
  draftId: string,
  changes: Partial<Pick<ReviewDraft, 'sharpen' | 'status'>> = {}
): ReviewDraft {
  const [draft] = transaction
    .update(reviewDrafts)
    .set({ ...changes, updatedAt: new Date() })
    .where(and(eq(reviewDrafts.id, draftId), IS_OPEN))
    .returning()
    .all();
  if (draft === undefined) {
    throw new Error(`No open draft has draftId ${draftId}`);
  }
  return draft;
}

/** Deletes the draft with its markers and keeps its source. */
export function deleteDraft(transaction: Transaction, draftId: string): void {
  transaction.delete(reviewDrafts).where(eq(reviewDrafts.id, draftId)).run();
}

export function deleteAllSuggestions(transaction: Transaction, draftId: string): void {
  transaction.delete(markerSuggestions).where(eq(markerSuggestions.draftId, draftId)).run();
}
