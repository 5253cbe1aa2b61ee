import { intersection } from 'es-toolkit/array';

import type { AppServices } from '@/db/app-services';
import { deletePendingFiles } from '@/db/file-transactions';
import { getPendingPaths } from '@/db/pending-deletions';
import { restoreStorageReserve } from '@/db/storage-reserve';
import { deleteTemporaryFiles } from '@/platform/file-locations';

/**
 * Deletes what interrupted writes left behind. It never looks for unreferenced files in the
 * document directory: after the loss of the database, that would delete every photo.
 */
export async function runStartupCleanup(services: AppServices): Promise<void> {
  const { store, files } = services;
  // A write from before an Android activity restart may have committed since the launch.
  await deletePendingFiles(services, () =>
    intersection(store.pendingPathsAtLaunch, getPendingPaths(store.database))
  );
  await deleteTemporaryFiles(files, store.openedAtMs);
  await restoreStorageReserve(files);
}
