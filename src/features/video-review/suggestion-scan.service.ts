import type { AppServices } from '@/db/app-services';
import type { DetectedState } from '@/features/marker-detection/detected-state';
import { scanVideoForMarkers } from '@/features/marker-detection/marker-scan.service';
import { getMarkedTimes, insertSuggestions } from '@/features/video-review/suggestion.repository';
import { deleteAllSuggestions } from '@/features/video/draft.repository';
import { mapFramePixels } from '@/features/video/frame-pixels.service';
import type { FrameSource } from '@/features/video/frame-source';
import type { TaskOptions } from '@/lib/long-task';

/** Why a scan of the whole video gave no suggestion. */
export type EmptyScanOutcome = 'completed' | 'no-stable-intervals';

/** Saves each suggestion as it is found. Returns null if there was one, or on cancellation. */
export async function scanForSuggestions(
  { files, store }: Pick<AppServices, 'files' | 'store'>,
  frameSource: FrameSource,
  draftId: string,
  { signal, onProgress }: Required<TaskOptions>
): Promise<EmptyScanOutcome | null> {
  const { durationMs } = frameSource.timeline;
  let savedCount = 0;

  // Saving only the new suggestions keeps one that was dismissed meanwhile from returning.
  function saveNewSuggestions(suggestions: DetectedState[]): void {
    const newSuggestions = suggestions.slice(savedCount);
    savedCount += newSuggestions.length;
    if (newSuggestions.length > 0) {
      store.runTransaction(transaction => insertSuggestions(transaction, draftId, newSuggestions));
    }
  }

  const { outcome, suggestions } = await scanVideoForMarkers({
    durationMs,
    readFrames: (timesMs, maxEdgePx) =>
      mapFramePixels(files, frameSource, { timesMs, maxEdgePx, signal }, frame => frame),
    markerTimesMs: getMarkedTimes(store.database, draftId),
    signal,
    onProgress: fraction =>
      onProgress({ completedCount: fraction * durationMs, totalCount: durationMs }),
    onSuggestions: saveNewSuggestions
  });

  saveNewSuggestions(suggestions);
  if (outcome === 'no-stable-intervals') {
    store.runTransaction(transaction => deleteAllSuggestions(transaction, draftId));
  }
  return suggestions.length === 0 && outcome !== 'cancelled' ? outcome : null;
}
