import { eq, sql } from 'drizzle-orm';

import { photos } from '@/db/schema/project-tables';
import { videoSegments, videoSources } from '@/db/schema/video-tables';
import type { Database } from '@/platform/services/database';

interface StorageUsage {
  /** Includes the thumbnails. */
  photoBytes: number;
  videoBytes: number;
  totalBytes: number;
}

/** Sums the stored files of one project, or of all projects when `projectId` is omitted. */
export function getStorageUsage(database: Database, projectId?: string): StorageUsage {
  const [{ photoBytes }] = database
    .select({ photoBytes: sql<number>`total(${photos.bytes} + ${photos.thumbnailBytes})` })
    .from(photos)
    .where(projectId ? eq(photos.projectId, projectId) : undefined)
    .all();
  const [{ videoBytes }] = database
    .select({ videoBytes: sql<number>`total(${videoSegments.bytes})` })
    .from(videoSegments)
    .innerJoin(videoSources, eq(videoSources.id, videoSegments.videoSourceId))
    .where(projectId ? eq(videoSources.projectId, projectId) : undefined)
    .all();
  return { photoBytes, videoBytes, totalBytes: photoBytes + videoBytes };
}
