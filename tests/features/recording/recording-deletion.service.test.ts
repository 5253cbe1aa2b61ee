import { commitDeletion } from '@/db/file-transactions';
import { deleteProject } from '@/features/projects/project.repository';
import { runWithCameraVideoCleanup } from '@/features/recording/recording-deletion.service';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';

import { advanceClock, relaunchApp, startSession } from './recorder-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** After a kill, the video is in the camera's directory and no row has its name. */
async function createUnsavedRecording() {
  const { services, projectId } = await startSession();
  await advanceClock(5000);

  return { services: relaunchApp(services), projectId };
}

function deleteProjectWithCleanup(services: TestAppServices, projectId: string) {
  return runWithCameraVideoCleanup(services, () =>
    commitDeletion(services, transaction => deleteProject(transaction, projectId))
  );
}

it("deletes the camera's file with its project", async () => {
  const { services, projectId } = await createUnsavedRecording();

  await deleteProjectWithCleanup(services, projectId);

  expect(services.storage.listCachePaths()).toEqual([]);
});

it("keeps the camera's file when another project is deleted", async () => {
  const { services } = await createUnsavedRecording();

  await deleteProjectWithCleanup(services, createProject(services).id);

  expect(services.storage.listCachePaths()).toHaveLength(1);
});
