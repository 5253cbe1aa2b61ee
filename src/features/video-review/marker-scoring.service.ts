import { maxBy, sortBy, uniq } from 'es-toolkit/array';
import { clamp, range } from 'es-toolkit/math';

import type { AppServices } from '@/db/app-services';
import { UnreadableFrameError } from '@/features/video-review/unreadable-frame-error';
import { convertToLuma } from '@/features/video/frame-analysis/luma';
import { calculateLaplacianVariance } from '@/features/video/frame-analysis/sharpness';
import { mapFramePixels } from '@/features/video/frame-pixels.service';
import type { FrameSource } from '@/features/video/frame-source';
import { getFrameDecodeMs } from '@/features/video/frame-times';
import { saveMarkerScore, type TimelineMarker } from '@/features/video/marker.repository';
import { locateTime, type Timeline } from '@/features/video/timeline';

const CANDIDATE_INTERVAL_MS = 33;
const CANDIDATE_RADIUS_MS = 300;
const SCORING_EDGE_PX = 320;

/** Candidates stay in the marker's segment, because the scene can change during a pause. */
function listCandidateTimes(timeline: Timeline, markerTimeMs: number): number[] {
  const { segment } = locateTime(timeline, markerTimeMs);
  const lastFrameMs = getFrameDecodeMs(timeline, segment.startMs + segment.durationMs - 1);
  const stepCount = Math.floor(CANDIDATE_RADIUS_MS / CANDIDATE_INTERVAL_MS);
  const timesMs = range(-stepCount, stepCount + 1).map(step =>
    clamp(markerTimeMs + step * CANDIDATE_INTERVAL_MS, segment.startMs, lastFrameMs)
  );
  return uniq(timesMs);
}

/** Finds the marker's sharpest candidate frame, saves the result and returns the scored marker. */
export async function scoreMarker(
  { files, store }: Pick<AppServices, 'files' | 'store'>,
  frameSource: FrameSource,
  marker: TimelineMarker,
  signal: AbortSignal
): Promise<TimelineMarker> {
  const timesMs = listCandidateTimes(frameSource.timeline, marker.timeMs);
  const request = { timesMs, maxEdgePx: SCORING_EDGE_PX, signal };
  const candidates = await mapFramePixels(files, frameSource, request, frame => ({
    deltaMs: frame.timeMs - marker.timeMs,
    sharpness: calculateLaplacianVariance(convertToLuma(frame))
  }));
  // `maxBy` keeps the first of equal scores, which this order makes the nearest to the marker.
  const nearestFirst = sortBy(candidates, [({ deltaMs }) => Math.abs(deltaMs)]);
  const sharpest = maxBy(nearestFirst, candidate => candidate.sharpness);
  if (sharpest === undefined) {
    throw new UnreadableFrameError(marker.timeMs);
  }

  const sharpestDeltaMs = sharpest.deltaMs;
  store.runTransaction(transaction => saveMarkerScore(transaction, marker, sharpestDeltaMs));
  return { ...marker, sharpestDeltaMs };
}
