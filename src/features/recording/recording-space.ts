import { StorageFullError } from '@/lib/storage-full-error';
import type { FileService } from '@/platform/services/files';

/** 20 Mbit/s, the upper end of what phones use for 1080p. */
const BYTES_PER_MINUTE = 150_000_000;
/** Stays free, to finalize the file and to extract the states. */
const RESERVED_BYTES = 200_000_000;
const POLL_INTERVAL_MS = 2000;

/** Returns an estimate in whole minutes. */
export async function getRecordableMinutes(files: FileService): Promise<number> {
  const usableBytes = (await files.getFreeSpaceBytes()) - RESERVED_BYTES;
  return Math.max(0, Math.floor(usableBytes / BYTES_PER_MINUTE));
}

export async function assertRecordingSpace(files: FileService): Promise<void> {
  if ((await getRecordableMinutes(files)) === 0) {
    const requiredBytes = RESERVED_BYTES + BYTES_PER_MINUTE;
    throw new StorageFullError(`A recording requires ${requiredBytes} bytes of free space`);
  }
}

/** Calls `listener` repeatedly while storage is low. Returns a function that removes it. */
export function addLowStorageListener(files: FileService, listener: () => void): () => void {
  const timer = setInterval(async () => {
    // A failed measurement is no reason to end a recording.
    const freeBytes = await files.getFreeSpaceBytes().catch(() => Infinity);
    if (freeBytes < RESERVED_BYTES) {
      listener();
    }
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
