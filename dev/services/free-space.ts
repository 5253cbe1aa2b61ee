import { usePreviewSettings } from '../preview-settings';

const DEFAULT_FREE_SPACE_BYTES = 32_000_000_000;

/** Bytes deleted, less bytes written, since "Storage full" was last switched. */
let reclaimedBytes = 0;

usePreviewSettings.subscribe((settings, previousSettings) => {
  if (settings.isStorageFull !== previousSettings.isStorageFull) {
    reclaimedBytes = 0;
  }
});

export function getFreeSpaceBytes(): number {
  return (
    reclaimedBytes + (usePreviewSettings.getState().isStorageFull ? 0 : DEFAULT_FREE_SPACE_BYTES)
  );
}

/** Throws, without an error code as on a phone, when `sizeBytes` exceeds the free space. */
export function allocateSpace(sizeBytes: number): void {
  if (sizeBytes > getFreeSpaceBytes()) {
    throw new Error(`Write of ${sizeBytes} bytes failed: ENOSPC (No space left on device)`);
  }
  reclaimedBytes -= sizeBytes;
}

export function releaseSpace(sizeBytes: number): void {
  reclaimedBytes += sizeBytes;
}
