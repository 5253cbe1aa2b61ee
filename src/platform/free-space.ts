import { AbortError } from '@/lib/long-task';
import { StorageFullError } from '@/lib/storage-full-error';
import type { FileService } from '@/platform/services/files';

/** Room for one photo with its temporary copies, and for the commit that follows it. */
const FREE_SPACE_MARGIN_BYTES = 32 * 1024 * 1024;

/** Throws `StorageFullError` unless `requiredBytes` and a margin are free. */
export async function assertFreeSpace(files: FileService, requiredBytes = 0): Promise<void> {
  const freeBytes = await files.getFreeSpaceBytes();
  const minimumBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES;
  if (freeBytes < minimumBytes) {
    throw new StorageFullError(`Free space is ${freeBytes} bytes; ${minimumBytes} are required`);
  }
}

/**
 * Runs `writeFiles` if `requiredBytes` are free. File errors carry no code, so a failure that
 * leaves little free space is rethrown as `StorageFullError`.
 */
export async function runWithFreeSpaceCheck<TResult>(
  files: FileService,
  writeFiles: () => Promise<TResult>,
  requiredBytes = 0
): Promise<TResult> {
  await assertFreeSpace(files, requiredBytes);
  try {
    return await writeFiles();
  } catch (error) {
    if (!(error instanceof AbortError)) {
      await assertFreeSpace(files);
    }
    throw error;
  }
}
