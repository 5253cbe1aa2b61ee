import { maxBy } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';

import type { AppServices } from '@/db/app-services';
import type { VideoSegment } from '@/db/schema/video-tables';
import {
  getPendingSegments,
  markSegmentUnplayable,
  updateSegmentFile
} from '@/features/video/segment.repository';
import { getFileName, resolveDocumentUri } from '@/platform/file-locations';
import type { CameraService } from '@/platform/services/camera';
import type { FileInfo } from '@/platform/services/files';

/** The camera writes photos to the same directory. */
const VIDEO_FILE_NAME = /\.(mp4|mov)$/;
const ORPHAN_DIRECTORY = 'orphaned-recordings/';

// Keyed by the camera, because Android can restart the app, with a new store, during a recording.
const cameraMutexes = new WeakMap<CameraService, Mutex>();

/** Guards the camera's directory. A segment holds it from before its first frame until its move. */
export function getCameraMutex({ camera }: AppServices): Mutex {
  const mutex = cameraMutexes.get(camera) ?? new Mutex();
  cameraMutexes.set(camera, mutex);
  return mutex;
}

/** Returns the path of the camera's file at `uri`, relative to the cache directory. */
export function getCachePath({ camera, files }: AppServices, uri: string): string {
  return camera.recordingDirectoryUri.slice(files.cacheDirectoryUri.length) + getFileName(uri);
}

async function listCameraVideos({ camera, files }: AppServices): Promise<FileInfo[]> {
  const cameraFiles = await files.listFiles(camera.recordingDirectoryUri);
  return cameraFiles.filter(file => VIDEO_FILE_NAME.test(file.uri));
}

async function hasStoredFile({ files }: AppServices, { path }: VideoSegment): Promise<boolean> {
  return (await files.getFileInfo(resolveDocumentUri(files, path))) !== null;
}

/** Returns the video of a pending `segment` if it is still in the camera's directory. */
export async function findCameraVideo(
  services: AppServices,
  segment: VideoSegment
): Promise<FileInfo | undefined> {
  const videos = await listCameraVideos(services);
  // With a `cachePath`, a stored file may be the partial output of an interrupted move.
  if (segment.cachePath !== null) {
    return videos.find(video => getCachePath(services, video.uri) === segment.cachePath);
  }
  const isStored = await hasStoredFile(services, segment);
  return isStored ? undefined : maxBy(videos, video => video.modifiedAtMs);
}

async function storeSegmentFile(services: AppServices, segment: VideoSegment): Promise<void> {
  const { files, store } = services;
  const video = await findCameraVideo(services, segment);
  if (video !== undefined) {
    const file = { cachePath: getCachePath(services, video.uri), bytes: video.sizeBytes };
    try {
      store.runTransaction(transaction => updateSegmentFile(transaction, segment.id, file));
    } finally {
      // The commit fails on full storage, which is also when the system empties the cache.
      await files.moveFile(video.uri, resolveDocumentUri(files, segment.path));
    }
  } else if (!(await hasStoredFile(services, segment))) {
    store.runTransaction(transaction => markSegmentUnplayable(transaction, segment.id, 0));
  }
}

/**
 * Moves each pending segment's video from the camera's directory to private storage, and marks a
 * segment without one unplayable. The caller must hold the camera mutex.
 *
 * After a kill or a rejection, the name of the camera's file is unknown. A segment starts only
 * after this function has succeeded, so at most one segment lacks a file, and a video in the
 * directory can only be that segment's.
 */
export async function collectCameraVideos(services: AppServices): Promise<void> {
  const { files, store } = services;
  for (const segment of getPendingSegments(store.database)) {
    await storeSegmentFile(services, segment);
  }
  // The rows of these videos were deleted or lost.
  for (const { uri } of await listCameraVideos(services)) {
    await files.moveFile(uri, files.cacheDirectoryUri + ORPHAN_DIRECTORY + getFileName(uri));
  }
}
