import { randomUUID } from 'node:crypto';

import { commitDeletion } from '@/db/file-transactions';
import type { PhotoSlot } from '@/db/schema/enums';
import { savePendingShot } from '@/features/capture/pending-shot.service';
import { takePendingShot } from '@/features/capture/shot-file.service';
import { findShot, moveShot } from '@/features/capture/shot.repository';
import { findPhoto } from '@/features/photos/photo.repository';
import { appendStatesFromFiles } from '@/features/states/photo-import.service';
import { getSlotColumn } from '@/features/states/photo-slots';
import { rotatePhotoClockwise, saveSlotPhoto } from '@/features/states/state-photo.service';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { createTestJpeg } from '@tests/support/test-images';

import { expectAtomicity, type WriteOperation } from './atomicity';
import { expectRecoveryAtEveryCall, FAULTS } from './fault-injection';
import { createPopulatedDevice, type PopulatedDevice } from './populated-device';

const JPEG = createTestJpeg({ width: 8, height: 8 });

function takePicture({ files, camera }: TestAppServices) {
  camera.queuedPictures.push(JPEG);

  return runWithFreeSpaceCheck(files, () => camera.takePicture());
}

async function changeSlot(
  { services, projectId, states }: PopulatedDevice,
  position: number,
  slot: PhotoSlot,
  targetSlot: PhotoSlot
) {
  const photoId = states[position][getSlotColumn(slot)]!;
  const shot = findShot(services.store.database, projectId, states.length - 1 - position, photoId)!;
  const move = { targetSlot, newStateId: randomUUID(), mergeRecord: undefined };
  await commitDeletion(services, transaction => moveShot(transaction, shot, move));
}

async function replaceMarkedPhoto({ services, states: [state] }: PopulatedDevice) {
  await saveSlotPhoto(services, {
    stateId: state.id,
    slot: 'primary',
    sourceUri: await takePicture(services),
    replacedPhotoId: state.primaryPhotoId
  });
}

function rotateMarkedPhoto({ services, states: [state] }: PopulatedDevice) {
  return rotatePhotoClockwise(services, findPhoto(services.store.database, state.primaryPhotoId)!);
}

async function addTwoPhotos({ services, projectId }: PopulatedDevice) {
  const pickedFiles = ['1.jpg', '2.jpg'].map(name =>
    services.filePicker.createExternalFile({ name, bytes: JPEG })
  );
  await appendStatesFromFiles(services, projectId, pickedFiles, {
    onFileSettled(file, isAdded) {
      if (!isAdded) {
        throw new Error(`${file.name} was not added`);
      }
    }
  });
}

describe.each<WriteOperation>([
  {
    name: 'a move of a shot to a filled slot',
    run: device => changeSlot(device, 1, 'primary', 'tray')
  },
  {
    name: 'a move of a shot between slots',
    run: device => changeSlot(device, 0, 'detail1', 'tray')
  },
  {
    name: 'a move of a shot to a new state',
    run: device => changeSlot(device, 0, 'tray', 'primary')
  },
  { name: 'a replacement', run: replaceMarkedPhoto },
  { name: 'a rotation', run: rotateMarkedPhoto },
  { name: 'each photo added from files', run: addTwoPhotos, transactionCount: 2 }
])('$name', operation => {
  it.each(FAULTS)('is whole or absent after %s at any call', async fault => {
    await expectAtomicity(await createPopulatedDevice(), fault, operation);
  });
});

it.each(FAULTS)('saves a pending shot exactly once after %s at any call', async fault => {
  const { services: device, projectId } = await createPopulatedDevice();
  const expectedStateCount = getStoredStates(device).length + 1;
  device.camera.queuedPictures.push(JPEG);
  const shot = await takePendingShot(device, device.camera, { projectId, followingStateCount: 1 });

  await expectRecoveryAtEveryCall(device, fault, services => ({
    runOperation: () => savePendingShot(services, shot),
    expectRecovery(nextServices) {
      expect(getStoredStates(nextServices)).toHaveLength(expectedStateCount);
      expectConsistentStorage(nextServices);
    }
  }));
});
