import type { CameraService } from '@/platform/services/camera';
import type { CryptoService } from '@/platform/services/crypto';
import type { DatabaseService } from '@/platform/services/database';
import type {
  FilePickerService,
  IncomingFileService,
  PrintingService,
  SharingService
} from '@/platform/services/file-exchange';
import type { FileService } from '@/platform/services/files';
import type { HapticsService } from '@/platform/services/haptics';
import type { ImageService } from '@/platform/services/images';
import type { KeepAwakeService } from '@/platform/services/keep-awake';
import type { KeyValueStorage } from '@/platform/services/key-value-storage';
import type { PermissionService } from '@/platform/services/permissions';
import type { VideoService } from '@/platform/services/video';
import type { VolumeService } from '@/platform/services/volume';

/** Everything that the app needs from its host. The entry point passes one to `App`. */
export interface PlatformServices {
  camera: CameraService;
  crypto: CryptoService;
  database: DatabaseService;
  filePicker: FilePickerService;
  files: FileService;
  haptics: HapticsService;
  images: ImageService;
  incomingFiles: IncomingFileService;
  keepAwake: KeepAwakeService;
  keyValueStorage: KeyValueStorage;
  permissions: PermissionService;
  printing: PrintingService;
  sharing: SharingService;
  video: VideoService;
  volume: VolumeService;
}
