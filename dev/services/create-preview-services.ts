import type { PlatformServices } from '@/platform/platform-services';

import { CAMERA_DIRECTORY_URI } from '../camera/camera-session';
import { CameraView } from '../camera/camera-view';
import { applyRequestedDataReset } from './data-reset';
import { createDatabaseService } from './database';
import { filePicker, incomingFiles } from './file-picker';
import { files } from './files';
import { images } from './images';
import { keyValueStorage } from './key-value-storage';
import { startStorageWorker } from './origin-storage';
import { permissions } from './permissions';
import { printing, sharing } from './sharing';
import { video } from './video';
import { volume } from './volume';

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
}

export async function createPreviewServices(): Promise<PlatformServices> {
  await startStorageWorker();
  await applyRequestedDataReset();

  return {
    camera: { CameraView, recordingDirectoryUri: CAMERA_DIRECTORY_URI },
    crypto: { createUuid: () => crypto.randomUUID(), computeSha256 },
    database: await createDatabaseService(),
    filePicker,
    files,
    images,
    incomingFiles,
    keyValueStorage,
    permissions,
    printing,
    sharing,
    video,
    volume,
    // Neither has an observable effect on a desktop.
    haptics: { playHaptic() {} },
    keepAwake: { acquireWakeLock: () => () => {} }
  };
}
