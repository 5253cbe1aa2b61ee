import { runStartupTasks } from '@/app/use-startup-tasks';
import { runStartupCleanup } from '@/db/startup-cleanup';
import {
  deletePendingShots,
  savePendingShot,
  storePendingShot
} from '@/features/capture/pending-shot.service';
import { findPhoto } from '@/features/photos/photo.repository';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createTestServices, relaunchServices } from '@tests/support/create-test-services';
import { failCalls } from '@tests/support/fail-calls';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';
import { createTestJpeg } from '@tests/support/test-images';

import { launchServices } from './populated-device';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The project has two states whose photos are 48 px wide. Shots go between them. */
function createSession() {
  const { services, projectId } = createProjectFixture(2);

  async function takeShot(width = 10) {
    jest.advanceTimersByTime(1000);
    services.camera.queuedPictures.push(createTestJpeg({ width }));
    const pictureUri = await services.camera.takePicture();

    return storePendingShot(services, pictureUri, { projectId, followingStateCount: 1 });
  }

  return { services, takeShot };
}

function listPhotoWidths(services: TestAppServices) {
  return getStoredStates(services).map(
    state => findPhoto(services.store.database, state.primaryPhotoId)?.width
  );
}

it('saves the queued shots in order at their insertion point after a kill', async () => {
  const { services, takeShot } = createSession();
  await takeShot(10);
  await takeShot(20);

  const nextServices = await launchServices(
    relaunchServices(services, { movesDocumentDirectory: true })
  );

  expect(listPhotoWidths(nextServices)).toEqual([48, 10, 20, 48]);
  expectConsistentStorage(nextServices);
});

it('keeps the order of shots whose saves overlap', async () => {
  const { services, takeShot } = createSession();
  const shots = [await takeShot(10), await takeShot(20)];

  await Promise.all(shots.map(shot => savePendingShot(services, shot)));

  expect(listPhotoWidths(services)).toEqual([48, 10, 20, 48]);
});

it('keeps a shot through a launch on full storage', async () => {
  const { services, takeShot } = createSession();
  await takeShot();
  services.storage.setFreeSpace(0);
  const fullLaunch = await launchServices(relaunchServices(services));
  fullLaunch.storage.setFreeSpace(1_000_000_000);

  const nextServices = await launchServices(relaunchServices(fullLaunch));

  expect(listPhotoWidths(nextServices)).toEqual([48, 10, 48]);
});

it('does not save a shot again when its file cannot be deleted', async () => {
  const { services, takeShot } = createSession();
  failCalls(services, 'deleteFile');
  await savePendingShot(services, await takeShot());
  const nextLaunch = relaunchServices(services);
  jest.spyOn(nextLaunch.files, 'deleteFile').mockRejectedValue(new Error('I/O error'));

  const nextServices = await launchServices(nextLaunch);

  expect(listPhotoWidths(nextServices)).toEqual([48, 10, 48]);
});

it('leaves a shot of the current launch to its queue', async () => {
  const { services, takeShot } = createSession();
  const shot = await takeShot();

  await runStartupTasks(services);
  await savePendingShot(services, shot);

  expect(listPhotoWidths(services)).toEqual([48, 10, 48]);
});

it('keeps a shot after the database is lost', async () => {
  const { services, takeShot } = createSession();
  const shot = await takeShot();

  const nextServices = await launchServices(createTestServices({ storage: services.storage }));

  expect(listMediaPaths(nextServices)).toContain(shot.path);
});

it('saves a shot whose write an activity restart interrupted', async () => {
  const { services, takeShot } = createSession();
  const shot = await takeShot();
  const { computeSha256 } = services.crypto;
  jest.spyOn(services.crypto, 'computeSha256').mockImplementationOnce(async bytes => {
    await runStartupCleanup(createTestAppServices(services));
    return computeSha256(bytes);
  });
  await expect(savePendingShot(services, shot)).rejects.toThrow('still pending');

  await runStartupTasks(createTestAppServices(services));

  expect(listPhotoWidths(services)).toEqual([48, 10, 48]);
});

it('deletes only the shots of the deleted project', async () => {
  const { services, takeShot } = createSession();
  const shot = await takeShot();
  const destination = { projectId: 'other', followingStateCount: 0 };
  const otherShot = await storePendingShot(
    services,
    await services.camera.takePicture(),
    destination
  );

  await deletePendingShots(services.files, shot.projectId);

  expect(listMediaPaths(services).filter(path => path.startsWith('pending'))).toEqual([
    otherShot.path
  ]);
});
