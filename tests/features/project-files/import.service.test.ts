import { readFileSync } from 'node:fs';

import { runStartupCleanup } from '@/db/startup-cleanup';
import { importProject } from '@/features/project-files/import.service';
import { AbortError } from '@/lib/long-task';
import { StorageFullError } from '@/lib/storage-full-error';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { relaunchServices } from '@tests/support/create-test-services';
import { createProject } from '@tests/support/factories';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';

import { readProjectContent } from './project-content';
import {
  corruptEntry,
  createFullProject,
  createProjectFile,
  editManifest,
  expectEmptyStorage,
  exportToBytes,
  getPrimaryPhotoPath,
  importFromBytes,
  listProjectTitles,
  readManifestJson,
  validateBytes
} from './project-file-fixtures';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

let fileBytes: Uint8Array;
let services: TestAppServices;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

beforeEach(() => {
  services = createTestAppServices();
});

it('restores the exported project on another device', async () => {
  const source = createTestAppServices();
  const { id } = createFullProject(source);

  const projectId = await importFromBytes(services, await exportToBytes(source, id));

  expect(readProjectContent(services, projectId)).toEqual(readProjectContent(source, id));
  expectConsistentStorage(services);
});

it('imports the version 1 fixture', async () => {
  const bytes = readFileSync(`${__dirname}/fixtures/version-1.putback`);

  const projectId = await importFromBytes(services, bytes);

  expect(readProjectContent(services, projectId)).toMatchObject({
    title: 'Desk radio',
    description: 'Crackling volume knob',
    run: { order: 'reverse', runCount: 2 },
    states: [
      {
        changeNote: 'Back cover',
        containerLabel: 'Bag A',
        parts: [{ name: 'Screw', quantity: 4, note: 'Phillips' }, { name: 'Cover' }],
        primary: { marks: [{ pinNumber: 1, partIndex: 0 }, { pinNumber: 2 }, { kind: 'circle' }] },
        details: [{ width: 48 }, { width: 48 }],
        tray: { width: 48 }
      },
      { isCompleted: true, primary: { isCover: true }, parts: [{ isChecked: true }] }
    ]
  });
});

it('reuses no id of the file in a row or a file name', async () => {
  const fileIds = JSON.stringify(readManifestJson(fileBytes)).match(UUID)!;

  await importFromBytes(services, fileBytes);

  const databaseFile = Buffer.from(services.database.exportFile());
  expect(fileIds.filter(id => databaseFile.includes(id))).toEqual([]);
});

it('numbers each further copy of a title', async () => {
  createProject(services, { title: 'Desk radio' });

  await importFromBytes(services, fileBytes);
  await importFromBytes(services, fileBytes);

  expect(listProjectTitles(services)).toEqual(['Desk radio', 'Desk radio (2)', 'Desk radio (3)']);
});

it('shortens a clashing title of 80 characters without splitting one', async () => {
  const { id } = createProject(services, { title: '🔧'.repeat(80) });

  await importFromBytes(services, await exportToBytes(services, id));

  expect(listProjectTitles(services)[1]).toBe(`${'🔧'.repeat(76)} (2)`);
});

it('omits the guide run when progress is not kept', async () => {
  const projectId = await importFromBytes(services, fileBytes, { keepsProgress: false });

  expect(readProjectContent(services, projectId).run).toBeUndefined();
});

it('imports more rows than one SQL statement can bind', async () => {
  const bytes = editManifest(fileBytes, manifest => {
    const createMark = () => ({ ...manifest.markup[0], id: services.crypto.createUuid() });
    manifest.markup = Array.from({ length: 5000 }, createMark);
  });

  const projectId = await importFromBytes(services, bytes);

  expect(readProjectContent(services, projectId).states[0].primary.marks).toHaveLength(5000);
});

it('holds one decoded photo at a time', async () => {
  await importFromBytes(services, fileBytes);

  expect(services.images).toMatchObject({ peakUnreleasedCount: 1, unreleasedCount: 0 });
});

it('rejects a file whose photo changed after validation', async () => {
  const validatedImport = await validateBytes(services, fileBytes);
  const changedBytes = corruptEntry(fileBytes, getPrimaryPhotoPath(fileBytes, 1));
  services.storage.writeFile(validatedImport.archiveUri, changedBytes);

  const result = importProject(services, validatedImport, { keepsProgress: true });

  await expect(result).rejects.toMatchObject({ code: 'file-changed' });
  expect(listMediaPaths(services)).toEqual([]);
});

it('rejects a file that the system removed from the cache after validation', async () => {
  const validatedImport = await validateBytes(services, fileBytes);
  services.storage.removeFile(validatedImport.archiveUri);

  const result = importProject(services, validatedImport, { keepsProgress: true });

  await expect(result).rejects.toMatchObject({ code: 'file-changed' });
});

it.each(['transferFile', 'writeBytes', 'encodeToFile', 'update'])(
  'leaves nothing when storage fills up at %s',
  async operation => {
    services.storage.fillBeforeCall(call => call.operation === operation);

    await expect(importFromBytes(services, fileBytes)).rejects.toThrow(StorageFullError);

    expectEmptyStorage(services);
  }
);

it('leaves no project or photo when it is cancelled half-way', async () => {
  const controller = new AbortController();

  const result = importProject(services, await validateBytes(services, fileBytes), {
    keepsProgress: true,
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 2 && controller.abort()
  });

  await expect(result).rejects.toThrow(AbortError);
  expect(listProjectTitles(services)).toEqual([]);
  expectConsistentStorage(services);
});

it('leaves nothing after a kill half-way and a relaunch', async () => {
  let nextLaunch;
  await importProject(services, await validateBytes(services, fileBytes), {
    keepsProgress: true,
    onProgress({ completedCount }) {
      if (completedCount === 2) {
        nextLaunch = relaunchServices(services);
      }
    }
  });
  const relaunchedServices = createTestAppServices(nextLaunch);
  expect(listMediaPaths(relaunchedServices)).toHaveLength(4);

  await runStartupCleanup(relaunchedServices);

  expectEmptyStorage(relaunchedServices);
});
