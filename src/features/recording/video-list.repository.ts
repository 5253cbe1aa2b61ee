import { and, eq, getTableColumns } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { videoSegments, videoSources, type VideoSegment } from '@/db/schema/video-tables';
import {
  getVideoSourceSummaries,
  type VideoSourceSummary
} from '@/features/video/video-source.repository';
import type { Database } from '@/platform/services/database';

/** `unsaved`: a segment is still pending, for example because storage is full. */
export type VideoProblem = 'unsaved' | 'unplayable' | 'partlyUnplayable';

export interface VideoListItem extends VideoSourceSummary {
  /** The first playable segment. */
  posterSegment: VideoSegment | undefined;
  problem: VideoProblem | null;
  /** The part of `sizeBytes` in the segments that are not playable. */
  problemSizeBytes: number;
}

function classifyProblem(video: VideoSourceSummary): VideoProblem | null {
  if (video.pendingSegmentCount > 0) {
    return 'unsaved';
  }
  if (video.unplayableSegmentCount > 0) {
    return video.durationMs > 0 ? 'partlyUnplayable' : 'unplayable';
  }
  return null;
}

export function isReviewable({ problem }: { problem: VideoProblem | null }): boolean {
  return problem === null || problem === 'partlyUnplayable';
}

/** Review again opens a draft, which holds no unfinished work until it has a marker. */
export function hasUnfinishedReview(
  video: VideoListItem
): video is VideoListItem & { openDraftId: string } {
  const hasWork = video.markerCount > 0 || video.stateCount === 0;
  return video.openDraftId !== null && hasWork && isReviewable(video);
}

/** Returns the project's videos, newest first, in two statements. */
export function getVideoListItems(database: Database, projectId: string): VideoListItem[] {
  const playableSegments = database
    .select(getTableColumns(videoSegments))
    .from(videoSegments)
    .innerJoin(videoSources, eq(videoSources.id, videoSegments.videoSourceId))
    .where(and(eq(videoSources.projectId, projectId), eq(videoSegments.status, 'playable')))
    .orderBy(videoSegments.position)
    .all();
  const segmentsBySourceId = groupBy(playableSegments, segment => segment.videoSourceId);

  return getVideoSourceSummaries(database, projectId).map(video => {
    const segments = segmentsBySourceId[video.id] ?? [];
    return {
      ...video,
      posterSegment: segments.at(0),
      problem: classifyProblem(video),
      problemSizeBytes: video.sizeBytes - sumBy(segments, segment => segment.bytes)
    };
  });
}

export function findVideoProblem(
  database: Database,
  projectId: string,
  videoSourceId: string
): VideoProblem | null {
  const video = getVideoSourceSummaries(database, projectId).find(({ id }) => id === videoSourceId);
  return video === undefined ? null : classifyProblem(video);
}

/** Returns the draft of the project's newest video with an unfinished review. */
export function findLatestDraftId(database: Database, projectId: string): string | null {
  return getVideoListItems(database, projectId).find(hasUnfinishedReview)?.openDraftId ?? null;
}
