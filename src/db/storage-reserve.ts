import { StorageFullError } from '@/lib/storage-full-error';
import { resolveDocumentUri } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';

// Deleting rows grows the write-ahead log, which fails on a full disk. This file holds the space
// that such a transaction needs, so that no photo has to be deleted before its row. It also
// lets typed text be saved when its field closes.
const STORAGE_RESERVE_PATH = 'storage-reserve.bin';
const MAX_RESERVE_BYTES = 16 * 1024 * 1024;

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

/**
 * Never rejects. On a nearly full disk the reserve takes half of the available space: all of it
 * would block every write, and none would let another app take what the next deletion needs.
 */
export async function restoreStorageReserve(files: FileService): Promise<void> {
  const uri = resolveDocumentUri(files, STORAGE_RESERVE_PATH);
  try {
    const reserveBytes = (await files.getFileInfo(uri))?.sizeBytes ?? 0;
    const availableBytes = reserveBytes + (await files.getFreeSpaceBytes());
    const targetBytes = Math.min(MAX_RESERVE_BYTES, Math.floor(availableBytes / 2));
    if (reserveBytes < targetBytes) {
      await files.writeBytes(uri, new Uint8Array(targetBytes));
    }
  } catch {
    // The next deletion or launch tries again.
  }
}
