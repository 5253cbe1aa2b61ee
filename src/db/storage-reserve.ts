import { StorageFullError } from '@/lib/storage-full-error';
import { resolveDocumentUri } from '@/platform/file-locations';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { FileService } from '@/platform/services/files';

// Deleting rows grows the write-ahead log, which fails on a full disk. This file holds the space
// that such a transaction needs, so that no photo has to be deleted before its row. It also
// lets typed text be saved when its field closes.
const STORAGE_RESERVE_PATH = 'storage-reserve.bin';
const STORAGE_RESERVE_BYTES = 16 * 1024 * 1024;

/** Calls `commitWrite` synchronously. On full storage, frees the reserve and calls it again. */
export async function runWithStorageReserve<TResult>(
  files: FileService,
  commitWrite: () => TResult | Promise<TResult>
): Promise<TResult> {
  try {
    return await commitWrite();
  } catch (error) {
    if (!(error instanceof StorageFullError)) {
      throw error;
    }
  }
  await files.deleteFile(resolveDocumentUri(files, STORAGE_RESERVE_PATH));
  try {
    return await commitWrite();
  } finally {
    await restoreStorageReserve(files);
  }
}

export async function restoreStorageReserve(files: FileService): Promise<void> {
  const uri = resolveDocumentUri(files, STORAGE_RESERVE_PATH);
  try {
    const reserve = await files.getFileInfo(uri);
    if (reserve?.sizeBytes !== STORAGE_RESERVE_BYTES) {
      await runWithFreeSpaceCheck(
        files,
        () => files.writeBytes(uri, new Uint8Array(STORAGE_RESERVE_BYTES)),
        STORAGE_RESERVE_BYTES
      );
    }
  } catch {
    // The next launch tries again.
  }
}
