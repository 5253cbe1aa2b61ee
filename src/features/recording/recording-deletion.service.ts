import type { AppServices } from '@/db/app-services';
import { findCameraVideo } from '@/features/recording/camera-files.service';
import { findSegment } from '@/features/recording/recording.repository';
import { getPendingSegments } from '@/features/video/segment.repository';
import { discardCacheFile } from '@/platform/file-locations';

/**
 * Runs `deletion`, then deletes the videos that its pending segments left in the camera's
 * directory. `commitDeletion` covers only the document directory.
 */
export async function runWithCameraVideoCleanup(
  services: AppServices,
  deletion: () => Promise<unknown>
): Promise<void> {
  const { files, store } = services;
  const segments = getPendingSegments(store.database);
  // A failed lookup must not block the deletion: the system reclaims the cache later.
  const videos = await Promise.all(
    segments.map(segment => findCameraVideo(services, segment).catch(() => undefined))
  );
  await deletion();
  for (const [index, video] of videos.entries()) {
    if (video && findSegment(store.database, segments[index].id) === undefined) {
      await discardCacheFile(files, video.uri);
    }
  }
}
