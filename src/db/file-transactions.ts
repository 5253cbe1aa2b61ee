import { chunk } from 'es-toolkit/array';

import type { AppServices } from '@/db/app-services';
import { clearPendingPaths, getPendingPaths, insertPendingPaths } from '@/db/pending-deletions';
import { restoreStorageReserve, runWithStorageReserve } from '@/db/storage-reserve';
import { executeTransaction, type Transaction, type TransactionCallback } from '@/db/transaction';
import { mapSequentially, type TaskOptions } from '@/lib/long-task';
import { resolveDocumentUri } from '@/platform/file-locations';
import { runWithFreeSpaceCheck } from '@/platform/free-space';

type StorageServices = Pick<AppServices, 'store' | 'files'>;
export type ProgressOptions = Pick<TaskOptions, 'onProgress'>;

const DELETION_BATCH_SIZE = 100;

/** Android restarted the activity during a write, and the startup cleanup deleted its files. */
export class InterruptedWriteError extends Error {
  override readonly name = 'InterruptedWriteError';
}

/** Never rejects: a path that cannot be deleted stays pending for the next launch. */
export async function deletePendingFiles(
  { store, files }: StorageServices,
  selectPaths: () => string[],
  options?: ProgressOptions
): Promise<void> {
  async function deleteBatch(paths: string[]): Promise<void> {
    const results = await Promise.allSettled(
      paths.map(path => files.deleteFile(resolveDocumentUri(files, path)))
    );
    const deletedPaths = paths.filter((_, index) => results[index].status === 'fulfilled');
    executeTransaction(store.database, transaction => clearPendingPaths(transaction, deletedPaths));
  }

  try {
    await mapSequentially(chunk(selectPaths(), DELETION_BATCH_SIZE), deleteBatch, options);
  } catch {
    // The remaining paths are still recorded as pending.
  }
}

function deleteObsoleteFiles(services: StorageServices, options?: ProgressOptions): Promise<void> {
  const selectPaths = (): string[] => getPendingPaths(services.store.database, 'obsolete');
  return deletePendingFiles(services, selectPaths, options);
}

interface FileCommit<TWritten> {
  /** Every new path that `writeFiles` may create, relative to the document directory. */
  paths: string[];
  /** The expected size of the files, when it exceeds that of one photo. */
  requiredBytes?: number;
  writeFiles: () => Promise<TWritten>;
  /** Must be synchronous. May call `markFilesObsolete` for the files that it replaces. */
  writeRows: (transaction: Transaction, written: TWritten) => void;
}

/**
 * Performs every write that involves files. After a failure, or a kill and a relaunch, either the
 * files and their rows both exist or neither does.
 */
export async function commitWithFiles<TWritten>(
  services: StorageServices,
  { paths, requiredBytes, writeFiles, writeRows }: FileCommit<TWritten>
): Promise<void> {
  const { store, files } = services;
  executeTransaction(store.database, transaction =>
    insertPendingPaths(transaction, paths, 'uncommitted')
  );
  try {
    const written = await runWithFreeSpaceCheck(files, writeFiles, requiredBytes);
    store.runTransaction(transaction => {
      const pendingCount = clearPendingPaths(transaction, paths);
      if (pendingCount < paths.length) {
        throw new InterruptedWriteError(
          `Only ${pendingCount} of ${paths.length} paths are still pending`
        );
      }
      writeRows(transaction, written);
    });
  } catch (error) {
    // Only the database can confirm that the commit did not take effect.
    const ownPaths = new Set(paths);
    await deletePendingFiles(services, () =>
      getPendingPaths(store.database, 'uncommitted').filter(path => ownPaths.has(path))
    );
    throw error;
  }
  await deleteObsoleteFiles(services);
}

/**
 * Commits `deleteRows`, then deletes the files that it marked obsolete. Works on a full disk, where
 * `deleteRows` runs a second time.
 */
export function commitDeletion<TResult>(
  services: StorageServices,
  deleteRows: TransactionCallback<TResult>,
  options?: ProgressOptions
): Promise<TResult> {
  return runWithStorageReserve(services.files, async () => {
    const result = services.store.runTransaction(deleteRows);
    await deleteObsoleteFiles(services, options);
    await restoreStorageReserve(services.files);
    return result;
  });
}
