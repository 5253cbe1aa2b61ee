import { useEffect, useEffectEvent, useState } from 'react';

import { useAppServices } from '@/db/app-services';
import { scoreMarker } from '@/features/video-review/marker-scoring.service';
import type { FrameSource } from '@/features/video/frame-source';
import type { TimelineMarker } from '@/features/video/marker.repository';

/**
 * Scores `unscoredMarkers` one at a time: each saved score removes its marker from the next
 * render's list. Returns the times of the markers that failed, which extraction tries again.
 */
export function useBackgroundScoring(
  frameSource: FrameSource,
  unscoredMarkers: TimelineMarker[]
): number[] {
  const services = useAppServices();
  const [failedTimesMs, setFailedTimesMs] = useState<number[]>([]);
  const marker = unscoredMarkers.find(({ timeMs }) => !failedTimesMs.includes(timeMs));

  const startScoring = useEffectEvent((signal: AbortSignal) => {
    if (marker === undefined) {
      return;
    }
    scoreMarker(services, frameSource, marker, signal).catch(() => {
      if (!signal.aborted) {
        setFailedTimesMs(timesMs => [...timesMs, marker.timeMs]);
      }
    });
  });

  // Every commit replaces the marker objects, which must not restart the work in progress.
  useEffect(() => {
    const controller = new AbortController();
    startScoring(controller.signal);
    return () => controller.abort();
  }, [marker?.id, marker?.timeMs]);

  return failedTimesMs;
}
