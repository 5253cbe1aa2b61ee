import { runStartupTasks } from '@/app/use-startup-tasks';
import { runStartupCleanup } from '@/db/startup-cleanup';
import {
  deleteProjectWithShots,
  recoverPendingShots,
  savePendingShot
} from '@/features/capture/pending-shot.service';
import { getSlotDestination } from '@/features/capture/shot-destination.repository';
import { useUnsavedShotStore } from '@/features/capture/unsaved-shots';
import { createShotFixture, listPhotoWidths } from '@tests/features/capture/shot-fixture';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createTestServices, relaunchServices } from '@tests/support/create-test-services';
import { failCalls } from '@tests/support/fail-calls';
import { getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';

import { expectRecoveryAtEveryCall } from './fault-injection';
import { launchServices } from './populated-device';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getUnsavedShots() {
  return useUnsavedShotStore.getState().shots;
}

/** Runs `operation` after the next photo's files are written and before its rows are committed. */
function runBeforeNextCommit({ crypto }: TestAppServices, operation: () => Promise<unknown>) {
  const { computeSha256 } = crypto;
  jest.spyOn(crypto, 'computeSha256').mockImplementationOnce(async bytes => {
    await operation();
    return computeSha256(bytes);
  });
}

it('saves the queued shots in order at their insertion point after a kill', async () => {
  const { services, takeShot } = createShotFixture();
  await takeShot(10);
  await takeShot(20);

  const nextServices = await launchServices(
    relaunchServices(services, { movesDocumentDirectory: true })
  );

  expect(listPhotoWidths(nextServices)).toEqual([48, 10, 20, 48]);
  expectConsistentStorage(nextServices);
});

it('leaves a shot for a slot to the user after a kill', async () => {
  const { services, database, states, takeShot } = createShotFixture();
  const shot = await takeShot(10, getSlotDestination(database, states[0].id));

  const nextServices = await launchServices(relaunchServices(services));

  expect(getStoredStates(nextServices)).toEqual(states);
  expect(getUnsavedShots()).toEqual([shot]);
});

it('lists a shot as unsaved when a launch cannot save it', async () => {
  const { services, takeShot } = createShotFixture();
  const shot = await takeShot();
  services.storage.setFreeSpace(0);

  await launchServices(relaunchServices(services));

  expect(getUnsavedShots()).toEqual([shot]);
});

it('saves a shot after the clock is set back', async () => {
  const { services, takeShot } = createShotFixture();
  await takeShot();
  jest.setSystemTime(Date.now() - 60_000);

  const nextServices = await launchServices(relaunchServices(services));

  expect(listPhotoWidths(nextServices)).toEqual([48, 10, 48]);
});

it('keeps a shot through a launch on full storage', async () => {
  const { services, takeShot } = createShotFixture();
  await takeShot();
  services.storage.setFreeSpace(0);
  const fullLaunch = await launchServices(relaunchServices(services));
  fullLaunch.storage.setFreeSpace(1_000_000_000);

  const nextServices = await launchServices(relaunchServices(fullLaunch));

  expect(listPhotoWidths(nextServices)).toEqual([48, 10, 48]);
});

it('does not save a shot again when its file cannot be deleted', async () => {
  const { services, takeShot } = createShotFixture();
  failCalls(services, 'deleteFile');
  await savePendingShot(services, await takeShot());
  const nextLaunch = relaunchServices(services);
  jest.spyOn(nextLaunch.files, 'deleteFile').mockRejectedValue(new Error('I/O error'));

  const nextServices = await launchServices(nextLaunch);

  expect(listPhotoWidths(nextServices)).toEqual([48, 10, 48]);
});

it('leaves a shot of the current launch to its queue', async () => {
  const { services, takeShot } = createShotFixture();
  const shot = await takeShot();

  await runStartupTasks(services);
  await savePendingShot(services, shot);

  expect(listPhotoWidths(services)).toEqual([48, 10, 48]);
});

it('keeps a shot after the database is lost', async () => {
  const { services, takeShot } = createShotFixture();
  const shot = await takeShot();

  const nextServices = await launchServices(createTestServices({ storage: services.storage }));

  expect(listMediaPaths(nextServices)).toContain(shot.path);
});

it('saves a shot whose write an activity restart interrupted', async () => {
  const { services, takeShot } = createShotFixture();
  const shot = await takeShot();
  runBeforeNextCommit(services, () => runStartupCleanup(createTestAppServices(services)));
  await expect(savePendingShot(services, shot)).rejects.toThrow('still pending');

  await runStartupTasks(createTestAppServices(services));

  expect(listPhotoWidths(services)).toEqual([48, 10, 48]);
});

describe('a shot that its queue commits while a restarted activity recovers it', () => {
  async function saveDuringRecovery() {
    const { services, takeShot } = createShotFixture();
    const shot = await takeShot();
    runBeforeNextCommit(services, () => savePendingShot(services, shot));
    await recoverPendingShots(createTestAppServices(services));

    return services;
  }

  it('becomes one state', async () => {
    const services = await saveDuringRecovery();

    expect(listPhotoWidths(services)).toEqual([48, 10, 48]);
    expectConsistentStorage(services);
  });

  it('is not listed as unsaved', async () => {
    await saveDuringRecovery();

    expect(getUnsavedShots()).toEqual([]);
  });
});

describe('the deletion of a project', () => {
  it('leaves no unsaved shot when it interrupts the recovery', async () => {
    const { services, projectId, takeShot } = createShotFixture();
    await takeShot();
    runBeforeNextCommit(services, () => deleteProjectWithShots(services, projectId));

    await recoverPendingShots(createTestAppServices(services));

    expect(getUnsavedShots()).toEqual([]);
  });

  it('keeps the shots of other projects', async () => {
    const { services, projectId, takeShot } = createShotFixture();
    await takeShot();
    const otherShot = await takeShot(10, { projectId: 'other', followingStateCount: 0 });

    await deleteProjectWithShots(services, projectId);

    expect(listMediaPaths(services)).toEqual([otherShot.path]);
  });

  it('deletes a shot together with the project after a kill at any call', async () => {
    const { services: device, database, projectId, states, takeShot } = createShotFixture();
    await takeShot(10, getSlotDestination(database, states[0].id));

    await expectRecoveryAtEveryCall(device, 'a kill', services => ({
      runOperation: () => deleteProjectWithShots(services, projectId),
      expectRecovery(nextServices) {
        const isDeleted = getStoredStates(nextServices).length === 0;
        expect(listMediaPaths(nextServices)).toEqual(isDeleted ? [] : listMediaPaths(device));
      }
    }));
  });
});
