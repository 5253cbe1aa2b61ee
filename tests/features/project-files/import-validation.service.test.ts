import { validateProjectFile } from '@/features/project-files/import-validation.service';
import { AbortError } from '@/lib/long-task';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { listMediaPaths } from '@tests/support/storage-consistency';
import { inspectImage } from '@tests/support/test-images';

import { createProjectFile, expectEmptyStorage, validateBytes } from './project-file-fixtures';

let fileBytes: Uint8Array;
let services: TestAppServices;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

beforeEach(() => {
  services = createTestAppServices();
});

function createFile(sizes = {}) {
  return services.filePicker.createExternalFile({
    name: 'download.bin',
    bytes: fileBytes,
    ...sizes
  });
}

it('writes nothing to the database or the document directory', async () => {
  services.database.statements.length = 0;

  await validateProjectFile(services, createFile());

  expect(services.database.statements).toEqual([]);
  expect(listMediaPaths(services)).toEqual([]);
});

it('puts the chosen cover in the cache', async () => {
  const { coverUri } = await validateBytes(services, fileBytes);

  expect(inspectImage(services.storage.getFile(coverUri).bytes)).toMatchObject({
    width: 64,
    height: 48
  });
});

it('refuses a file over 2 GB without copying it', async () => {
  const transferFile = jest.spyOn(services.filePicker, 'transferFile');

  const result = validateProjectFile(services, createFile({ sizeBytes: 2_000_000_001 }));

  await expect(result).rejects.toMatchObject({ code: 'file-too-large' });
  expect(transferFile).not.toHaveBeenCalled();
  expect(services.filePicker.temporaryCopies.size).toBe(0);
});

it('refuses a file over 2 GB whose provider reports no size', async () => {
  const file = createFile({ sizeBytes: 2_000_000_001, reportedSizeBytes: null });

  const result = validateProjectFile(services, file);

  await expect(result).rejects.toMatchObject({ code: 'file-too-large' });
  expectEmptyStorage(services);
});

it('rejects a file that its provider cannot deliver', async () => {
  const file = createFile();
  await services.filePicker.releaseFile(file);

  const result = validateProjectFile(services, file);

  await expect(result).rejects.toMatchObject({ code: 'unreadable-file' });
});

it('deletes its copy when it is cancelled', async () => {
  const controller = new AbortController();

  const result = validateProjectFile(services, createFile(), {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 2 && controller.abort()
  });

  await expect(result).rejects.toThrow(AbortError);
  expectEmptyStorage(services);
});
