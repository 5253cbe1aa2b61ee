import { resolveDocumentUri } from '@/platform/file-locations';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { FileService } from '@/platform/services/files';

// Deleting rows grows the write-ahead log, which fails on a full disk. This file holds the space
// that such a transaction needs, so that no photo has to be deleted before its row.
const STORAGE_RESERVE_PATH = 'storage-reserve.bin';
const STORAGE_RESERVE_BYTES = 16 * 1024 * 1024;

export async function releaseStorageReserve(files: FileService): Promise<void> {
  await files.deleteFile(resolveDocumentUri(files, STORAGE_RESERVE_PATH));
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
