import { getStorageUsage } from '@/features/settings/storage-usage.repository';
import { resolveDocumentUri } from '@/platform/file-locations';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { listMediaPaths } from '@tests/support/storage-consistency';
import { createVideoDraft } from '@tests/support/video-factories';

function createProjectWithVideo(services: TestAppServices) {
  const { id } = createProject(services, { states: [{ slots: ['tray'] }, {}] });
  createVideoDraft(services, id);
  return id;
}

async function sumFileSizes(services: TestAppServices, extension: string) {
  let totalBytes = 0;
  for (const path of listMediaPaths(services).filter(name => name.endsWith(extension))) {
    totalBytes += (await services.files.readBytes(resolveDocumentUri(services.files, path))).length;
  }
  return totalBytes;
}

it('equals the sizes of the stored photo and video files', async () => {
  const services = createTestAppServices();
  createProjectWithVideo(services);
  createProjectWithVideo(services);

  expect(getStorageUsage(services.store.database)).toMatchObject({
    photoBytes: await sumFileSizes(services, '.jpg'),
    videoBytes: await sumFileSizes(services, '.mp4')
  });
});

it('leaves other projects out of the usage of one project', () => {
  const services = createTestAppServices();
  const projectId = createProjectWithVideo(services);
  const expectedUsage = getStorageUsage(services.store.database);

  createProjectWithVideo(services);

  expect(getStorageUsage(services.store.database, projectId)).toEqual(expectedUsage);
});
