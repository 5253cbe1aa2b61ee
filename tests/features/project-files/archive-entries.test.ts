import { mapKeys } from 'es-toolkit/object';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import {
  createProjectFile,
  editArchive,
  expectImportRejection,
  importFromBytes,
  listProjectTitles
} from './project-file-fixtures';

let fileBytes: Uint8Array;
let services: TestAppServices;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

beforeEach(() => {
  services = createTestAppServices();
});

function renameEntries(renamePath: (path: string) => string) {
  return mapKeys(unzipSync(fileBytes), (_, path) => renamePath(String(path)));
}

function addEntry(path: string) {
  return editArchive(fileBytes, entries => (entries[path] = strToU8('extra')));
}

it.each([
  ['one wrapping directory', (path: string) => `Radio à piles/${path}`],
  ['backslash separators', (path: string) => `Radio/${path}`.replaceAll('/', '\\')],
  ['a leading "./"', (path: string) => `./Radio/${path}`]
])('accepts paths with %s', async (_, renamePath) => {
  await importFromBytes(services, zipSync(renameEntries(renamePath)));

  expect(listProjectTitles(services)).toEqual(['Desk radio']);
});

it('accepts entries in any order', async () => {
  const reversedEntries = Object.entries(unzipSync(fileBytes)).reverse();

  await importFromBytes(services, zipSync(Object.fromEntries(reversedEntries)));

  expect(listProjectTitles(services)).toEqual(['Desk radio']);
});

it.each(['photos/', '__MACOSX/._manifest.json', 'photos/unlisted.jpg', 'old/manifest.json'])(
  'ignores the unlisted entry %s',
  async path => {
    await importFromBytes(services, addEntry(path));

    expectConsistentStorage(services);
  }
);

it.each(['../note.txt', 'photos/../../a.jpg', '..\\note.txt', '/etc/note', '\\note', 'C:\\note'])(
  'rejects the entry path %s',
  path => expectImportRejection(addEntry(path), 'unsafe-path')
);

it('rejects two entries with the same path', () =>
  expectImportRejection(addEntry('./manifest.json'), 'duplicate-entry'));

it('rejects a zip without a manifest', async () => {
  const bytes = editArchive(fileBytes, entries => delete entries['manifest.json']);

  await expectImportRejection(bytes, 'manifest-missing');
});

it('rejects a zip of two unpacked projects', async () => {
  const bytes = zipSync({
    ...renameEntries(path => `A/${path}`),
    ...renameEntries(path => `B/${path}`)
  });

  await expectImportRejection(bytes, 'multiple-manifests');
});
