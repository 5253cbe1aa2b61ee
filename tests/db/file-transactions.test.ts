import { commitWithFiles } from '@/db/file-transactions';
import { runStartupCleanup } from '@/db/startup-cleanup';
import { createTemporaryUri, resolveDocumentUri } from '@/platform/file-locations';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createTestServices, relaunchServices } from '@tests/support/create-test-services';
import { createProjectFixture } from '@tests/support/project-fixture';
import { listMediaPaths } from '@tests/support/storage-consistency';

const PATH = 'photos/new.jpg';

function commitFile(
  services: TestAppServices,
  { afterWrite = async () => {}, writeRows = () => {} }
) {
  return commitWithFiles(services, {
    paths: [PATH],
    async writeFiles() {
      await services.files.writeBytes(resolveDocumentUri(services.files, PATH), new Uint8Array(8));
      await afterWrite();
    },
    writeRows
  });
}

describe('commitWithFiles', () => {
  it('deletes the files when the rows cannot be written', async () => {
    const services = createTestAppServices();
    function writeRows() {
      throw new Error('constraint failed');
    }

    await expect(commitFile(services, { writeRows })).rejects.toThrow('constraint failed');

    expect(listMediaPaths(services)).toEqual([]);
  });

  it('refreshes the queries once', async () => {
    const services = createTestAppServices();

    await commitFile(services, {});

    expect(services.store.getCommitCount()).toBe(1);
  });

  it('writes no row when the cleanup of a restarted app has deleted its file', async () => {
    const services = createTestAppServices();
    const writeRows = jest.fn();
    const afterWrite = () => runStartupCleanup(createTestAppServices(services));

    await expect(commitFile(services, { afterWrite, writeRows })).rejects.toThrow('still pending');

    expect(writeRows).not.toHaveBeenCalled();
  });
});

describe('runStartupCleanup', () => {
  it('deletes the file of a write that a kill interrupted', async () => {
    const services = createTestAppServices();
    let relaunchedServices = services;
    await commitFile(services, {
      async afterWrite() {
        relaunchedServices = createTestAppServices(relaunchServices(services));
      }
    });

    await runStartupCleanup(relaunchedServices);

    expect(listMediaPaths(relaunchedServices)).toEqual([]);
  });

  it('keeps the file of a write that started in this launch', async () => {
    const services = createTestAppServices();

    await commitFile(services, { afterWrite: () => runStartupCleanup(services) });

    expect(listMediaPaths(services)).toEqual([PATH]);
  });

  it('keeps the file of an earlier write that committed after the launch', async () => {
    const services = createTestAppServices();
    let restartedServices = services;
    await commitFile(services, {
      async afterWrite() {
        restartedServices = createTestAppServices(services);
      }
    });

    await runStartupCleanup(restartedServices);

    expect(listMediaPaths(services)).toEqual([PATH]);
  });

  it('deletes no photo after the database is lost', async () => {
    const { services } = createProjectFixture(2);
    const expectedPaths = listMediaPaths(services);

    await runStartupCleanup(
      createTestAppServices(createTestServices({ storage: services.storage }))
    );

    expect(listMediaPaths(services)).toEqual(expectedPaths);
  });

  it('deletes the temporary files of earlier launches only', async () => {
    const services = createTestAppServices();
    const currentUri = createTemporaryUri(services, 'bin');
    jest.spyOn(Date, 'now').mockReturnValueOnce(services.store.openedAtMs - 1);
    const earlierUri = createTemporaryUri(services, 'bin');
    services.storage.writeFile(currentUri, new Uint8Array(1));
    services.storage.writeFile(earlierUri, new Uint8Array(1));

    await runStartupCleanup(services);

    expect(await services.files.getFileInfo(earlierUri)).toBeNull();
    expect(await services.files.getFileInfo(currentUri)).not.toBeNull();
  });
});
