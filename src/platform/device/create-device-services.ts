import { deviceCamera } from '@/platform/device/camera';
import { deviceCrypto } from '@/platform/device/crypto';
import { deviceDatabase } from '@/platform/device/database';
import { deviceFilePicker } from '@/platform/device/file-picker';
import { deviceFiles } from '@/platform/device/files';
import { deviceHaptics } from '@/platform/device/haptics';
import { deviceImages } from '@/platform/device/images';
import { createDeviceIncomingFiles } from '@/platform/device/incoming-files';
import { deviceKeepAwake } from '@/platform/device/keep-awake';
import { createDeviceKeyValueStorage } from '@/platform/device/key-value-storage';
import { devicePermissions } from '@/platform/device/permissions';
import { devicePrinting } from '@/platform/device/printing';
import { deviceSharing } from '@/platform/device/sharing';
import { deviceVideo } from '@/platform/device/video';
import { deviceVolume } from '@/platform/device/volume';
import type { PlatformServices } from '@/platform/platform-services';

export function createDeviceServices(): PlatformServices {
  return {
    camera: deviceCamera,
    crypto: deviceCrypto,
    database: deviceDatabase,
    filePicker: deviceFilePicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    images: deviceImages,
    incomingFiles: createDeviceIncomingFiles(),
    keepAwake: deviceKeepAwake,
    keyValueStorage: createDeviceKeyValueStorage(),
    permissions: devicePermissions,
    printing: devicePrinting,
    sharing: deviceSharing,
    video: deviceVideo,
    volume: deviceVolume
  };
}
