import { useState } from 'react';

import { useLongTask, type LongTask } from '@/components/hooks/use-long-task';
import { useTransaction } from '@/components/hooks/use-transaction';
import { announceMessage } from '@/components/ui/announcement';
import { useAppServices } from '@/db/app-services';
import { useQuery } from '@/db/use-query';
import {
  scanForSuggestions,
  type EmptyScanOutcome
} from '@/features/video-review/suggestion-scan.service';
import {
  deleteSuggestions,
  getSuggestionTimes
} from '@/features/video-review/suggestion.repository';
import type { FrameSource } from '@/features/video/frame-source';
import { addMarker } from '@/features/video/marker.repository';
import { formatCount } from '@/lib/text';

export interface Suggestions {
  timesMs: number[];
  scan: LongTask<[]>;
  /** Set while the notice of a scan that found nothing is displayed. */
  emptyOutcome: EmptyScanOutcome | null;
  clearEmptyOutcome: () => void;
  acceptSuggestions: (timesMs: number[]) => void;
  dismissSuggestions: (timesMs: number[]) => void;
}

export function useSuggestions(frameSource: FrameSource, draftId: string): Suggestions {
  const services = useAppServices();
  const runTransaction = useTransaction();
  const suggestionTimesMs = useQuery(getSuggestionTimes, draftId);
  const [emptyOutcome, setEmptyOutcome] = useState<EmptyScanOutcome | null>(null);

  const scan = useLongTask(async options => {
    setEmptyOutcome(null);
    setEmptyOutcome(await scanForSuggestions(services, frameSource, draftId, options));
  });

  function acceptSuggestions(timesMs: number[]): void {
    const { isSaved } = runTransaction(transaction => {
      deleteSuggestions(transaction, draftId, timesMs);
      for (const timeMs of timesMs) {
        addMarker(transaction, { id: services.crypto.createUuid(), draftId, timeMs });
      }
    });
    if (isSaved) {
      services.haptics.playHaptic('commit');
      announceMessage(`${formatCount(timesMs.length, 'marker')} added`);
    }
  }

  return {
    timesMs: suggestionTimesMs,
    scan,
    emptyOutcome,
    clearEmptyOutcome: () => setEmptyOutcome(null),
    acceptSuggestions,
    dismissSuggestions: timesMs =>
      runTransaction(transaction => deleteSuggestions(transaction, draftId, timesMs))
  };
}
