import type { AppServices } from '@/db/app-services';
import { deletePendingFiles } from '@/db/file-transactions';
import { restoreStorageReserve } from '@/db/storage-reserve';
import { deleteTemporaryFiles } from '@/platform/file-locations';

/**
 * Deletes what interrupted writes left behind. It never looks for unreferenced files in the
 * document directory: after the loss of the database, that would delete every photo.
 */
export async function runStartupCleanup(services: AppServices): Promise<void> {
  await deletePendingFiles(services, () => services.store.pendingPathsAtLaunch);
  await deleteTemporaryFiles(services.files, services.store.openedAtMs);
  await restoreStorageReserve(services.files);
}
