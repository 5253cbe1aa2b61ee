import { useEffect, useEffectEvent, useState } from 'react';

import type { TimelinePlayer } from '@/features/video/timeline-player';
import {
  centerViewport,
  isNearViewportEdge,
  type TimelineViewport
} from '@/features/video/timeline-viewport';

interface ZoomableViewport {
  viewport: TimelineViewport;
  /** Divides the span by `scale`, around the playhead. */
  zoomViewport: (scale: number) => void;
}

/** Starts with the whole timeline. Once zoomed, it scrolls to keep the playhead visible. */
export function useTimelineViewport(player: TimelinePlayer): ZoomableViewport {
  const { durationMs } = player.timeline;
  const [viewport, setViewport] = useState({ startMs: 0, spanMs: durationMs });

  const followPlayhead = useEffectEvent(() => {
    const { timeMs, mode } = player.store.getState();
    // Scrolling during a drag would change the time under the finger.
    if (mode === 'scrubbing' || !isNearViewportEdge(viewport, timeMs)) {
      return;
    }
    const centeredViewport = centerViewport(durationMs, timeMs, viewport.spanMs);
    if (centeredViewport.startMs !== viewport.startMs) {
      setViewport(centeredViewport);
    }
  });
  useEffect(() => player.store.subscribe(() => followPlayhead()), [player]);

  function zoomViewport(scale: number): void {
    const timeMs = player.getTimeMs();
    setViewport(({ spanMs }) => centerViewport(durationMs, timeMs, spanMs / scale));
  }

  return { viewport, zoomViewport };
}
