import { createHash } from 'node:crypto';

import { getPendingPaths } from '@/db/pending-deletions';
import { photos } from '@/db/schema/project-tables';
import { states } from '@/db/schema/state-tables';
import { videoSegments } from '@/db/schema/video-tables';
import { listPhotoPaths } from '@/features/photos/photo-file.service';
import { listPhotoIds } from '@/features/states/photo-slots';
import { resolveDocumentUri } from '@/platform/file-locations';

import type { TestAppServices } from './create-test-app-services';
import { STORAGE_RESERVE_PATH } from './fakes/fake-storage';

/** Returns the sorted paths of the stored photos, thumbnails and videos. */
export function listMediaPaths({ storage }: TestAppServices) {
  return storage.listDocumentPaths().filter(path => path !== STORAGE_RESERVE_PATH);
}

/**
 * Asserts that every row has its intact file and every file its row, that every photo is in one
 * slot, and that no deletion is pending. After a kill, run the startup tasks first.
 */
export function expectConsistentStorage(services: TestAppServices) {
  const { database } = services.store;
  const storedPaths = listMediaPaths(services);
  const photoRows = database.select().from(photos).all();
  const segmentPaths = database
    .select()
    .from(videoSegments)
    .all()
    .filter(segment => segment.status === 'playable' || storedPaths.includes(segment.path))
    .map(segment => segment.path);
  const slotPhotoIds = database.select().from(states).all().flatMap(listPhotoIds);

  expect(storedPaths).toEqual([...photoRows.flatMap(listPhotoPaths), ...segmentPaths].sort());
  expect(slotPhotoIds.sort()).toEqual(photoRows.map(photo => photo.id).sort());
  expect(getPendingPaths(database)).toEqual([]);
  for (const photo of photoRows) {
    const { bytes } = services.storage.getFile(resolveDocumentUri(services.files, photo.path));
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(photo.sha256);
  }
}
