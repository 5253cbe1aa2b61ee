import { and, eq, inArray } from 'drizzle-orm';

import { markerSuggestions } from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import {
  excludeMarkedStates,
  type DetectedState
} from '@/features/marker-detection/detected-state';
import { findDraft } from '@/features/video/draft.repository';
import { getMarkers } from '@/features/video/marker.repository';
import { getExtractedStates } from '@/features/video/video-source.repository';
import type { Database } from '@/platform/services/database';

/** Returns the times of the draft's markers and of the states extracted by earlier drafts. */
export function getMarkedTimes(database: Database, draftId: string): number[] {
  const draft = findDraft(database, draftId);
  const extractedStates = draft ? getExtractedStates(database, draft.videoSourceId) : [];
  return [...getMarkers(database, draftId), ...extractedStates].map(({ timeMs }) => timeMs);
}

/** Returns the times, in ascending order, of the suggestions whose state is not marked. */
export function getSuggestionTimes(database: Database, draftId: string): number[] {
  const suggestions = database
    .select()
    .from(markerSuggestions)
    .where(eq(markerSuggestions.draftId, draftId))
    .orderBy(markerSuggestions.timeMs)
    .all();
  if (suggestions.length === 0) {
    return [];
  }
  const unmarkedStates = excludeMarkedStates(suggestions, getMarkedTimes(database, draftId));
  return unmarkedStates.map(state => state.timeMs);
}

/** Skips the times that are already suggested, and does nothing once the draft is closed. */
export function insertSuggestions(
  transaction: Transaction,
  draftId: string,
  suggestions: DetectedState[]
): void {
  if (findDraft(transaction, draftId)?.status !== 'open') {
    return;
  }
  for (const { timeMs, intervals } of suggestions) {
    transaction
      .insert(markerSuggestions)
      .values({ draftId, timeMs, intervals })
      .onConflictDoNothing()
      .run();
  }
}

export function deleteSuggestions(
  transaction: Transaction,
  draftId: string,
  timesMs: number[]
): void {
  transaction
    .delete(markerSuggestions)
    .where(and(eq(markerSuggestions.draftId, draftId), inArray(markerSuggestions.timeMs, timesMs)))
    .run();
}
