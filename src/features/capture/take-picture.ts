import type { CameraController } from '@/features/capture/hooks/use-camera';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { FileService } from '@/platform/services/files';

/** Returns the URI of a cache file, which the caller discards. Throws `StorageFullError`. */
export function takePicture(files: FileService, camera: CameraController): Promise<string> {
  return runWithFreeSpaceCheck(files, () => camera.getHandle().takePicture());
}
