import { createHash, randomUUID } from 'node:crypto';

import type { PlatformServices } from '@/platform/platform-services';

import { FakeCamera } from './fakes/fake-camera';
import { createFakeDatabase } from './fakes/fake-database';
import { createFakeHaptics, createFakeKeepAwake } from './fakes/fake-device-feedback';
import {
  createFakeFilePicker,
  createFakeIncomingFiles,
  createFakePrinting,
  createFakeSharing
} from './fakes/fake-file-exchange';
import { createFakeFiles } from './fakes/fake-files';
import { createFakeImages } from './fakes/fake-images';
import { createFakeKeyValueStorage } from './fakes/fake-key-value-storage';
import { createFakePermissions, type PermissionStatuses } from './fakes/fake-permissions';
import { FakeStorage } from './fakes/fake-storage';
import { createFakeVideo } from './fakes/fake-video';
import { createFakeVolume } from './fakes/fake-volume';

/** What a phone holds before the app launches. The defaults describe a fresh install. */
interface DeviceState {
  /** Selects the behaviour of the volume keys and of sharing. `Platform.OS` is unaffected. */
  platform?: 'android' | 'ios';
  storage?: FakeStorage;
  databaseBytes?: Uint8Array;
  keyValues?: Map<string, boolean | number>;
  permissionStatuses?: PermissionStatuses;
}

export interface RelaunchOptions {
  /** iOS moves the directory when the app is updated. */
  movesDocumentDirectory?: boolean;
  /** Whether a recording in progress leaves a playable file. Defaults to true. */
  isRecordingPlayable?: boolean;
}

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices({
  platform = 'ios',
  storage = new FakeStorage(),
  databaseBytes,
  keyValues = new Map(),
  permissionStatuses = { camera: 'undetermined', microphone: 'undetermined' }
}: DeviceState = {}) {
  const images = createFakeImages(storage);
  const permissions = createFakePermissions(permissionStatuses);
  const platformServices = {
    camera: new FakeCamera(storage, permissions),
    crypto: {
      createUuid: (): string => randomUUID(),
      computeSha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex')
    },
    database: createFakeDatabase(storage, databaseBytes),
    filePicker: createFakeFilePicker(storage),
    files: createFakeFiles(storage),
    haptics: createFakeHaptics(),
    images,
    incomingFiles: createFakeIncomingFiles(),
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeKeyValueStorage(storage, keyValues),
    permissions,
    printing: createFakePrinting(storage),
    sharing: createFakeSharing(storage, platform),
    video: createFakeVideo(storage, images),
    volume: createFakeVolume(platform)
  } satisfies PlatformServices;

  return { ...platformServices, platform, storage };
}

/**
 * Simulates a kill at this instant and returns the services of the next launch. They work on a
 * copy of the storage, so an open transaction is lost and later calls to `services` have no effect.
 */
export function relaunchServices(services: TestServices, options: RelaunchOptions = {}) {
  services.camera.recording?.writeFile(options.isRecordingPlayable ?? true);
  const storage = services.storage.createCopy();
  if (options.movesDocumentDirectory) {
    storage.moveDocumentDirectory();
  }

  return createTestServices({
    platform: services.platform,
    storage,
    databaseBytes: services.database.exportFile(),
    keyValues: new Map(services.keyValueStorage.values),
    permissionStatuses: { ...services.permissions.statuses }
  });
}
