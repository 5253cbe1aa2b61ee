import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { projects } from '@/db/schema/project-tables';
import { restoreGuideRun } from '@/features/guide/guide-run.repository';
import { createExportPlan } from '@/features/project-files/export-plan';
import { exportProject } from '@/features/project-files/export.service';
import {
  discardImportFiles,
  validateProjectFile
} from '@/features/project-files/import-validation.service';
import { importProject } from '@/features/project-files/import.service';
import { setProjectCover } from '@/features/projects/project.repository';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createMark, createProject } from '@tests/support/factories';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import { readProjectContent } from './project-content';

/** Creates "Desk radio": 2 states, 5 photos, 3 parts, 3 marks, a cover and a run under way. */
export function createFullProject(services: TestAppServices) {
  const project = createProject(services, {
    description: 'Crackling volume knob',
    states: [
      {
        changeNote: 'Back cover',
        containerLabel: 'Bag A',
        parts: [{ name: 'Screw', quantity: 4, note: 'Phillips' }, { name: 'Cover' }],
        slots: ['detail1', 'detail2', 'tray']
      },
      { changeNote: 'Battery', parts: [{ name: 'Cell' }], photoSize: { width: 64, height: 48 } }
    ]
  });
  const [first, second] = project.states;
  createMark(services, first.primaryPhotoId, { pinNumber: 1, partId: first.parts[0].id });
  createMark(services, first.primaryPhotoId, { pinNumber: 2, color: 'blue', z: 1 });
  createMark(services, first.primaryPhotoId, { kind: 'circle', z: 2 });
  services.store.runTransaction(transaction => {
    setProjectCover(transaction, project.id, second.primaryPhotoId);
    restoreGuideRun(transaction, {
      id: services.crypto.createUuid(),
      projectId: project.id,
      order: 'reverse',
      runCount: 2,
      completedStateIds: [second.id],
      checkedPartIds: [second.parts[0].id]
    });
  });

  return project;
}

export async function exportToBytes(services: TestAppServices, projectId: string) {
  const uri = await exportProject(services, createExportPlan(services.store.database, projectId));

  return services.storage.getFile(uri).bytes;
}

/** Returns the export of `createFullProject` from another device. */
export function createProjectFile() {
  const services = createTestAppServices();

  return exportToBytes(services, createFullProject(services).id);
}

export function validateBytes(services: TestAppServices, bytes: Uint8Array) {
  const file = services.filePicker.createExternalFile({ name: 'Desk radio.putback', bytes });

  return validateProjectFile(services, file);
}

/** Validates and confirms the file. Returns the id of the new project. */
export async function importFromBytes(
  services: TestAppServices,
  bytes: Uint8Array,
  { keepsProgress = true } = {}
) {
  const validatedImport = await validateBytes(services, bytes);
  try {
    return await importProject(services, validatedImport, { keepsProgress });
  } finally {
    await discardImportFiles(services.files, validatedImport);
  }
}

/** Returns the project that `bytes` becomes on a new device. */
export async function importProjectContent(bytes: Uint8Array) {
  const services = createTestAppServices();

  return readProjectContent(services, await importFromBytes(services, bytes));
}

export function readManifestJson(bytes: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(bytes)['manifest.json']));
}

export type ManifestJson = ReturnType<typeof readManifestJson>;

/** Unpacks the file, lets `editEntries` change it in place, and zips it again uncompressed. */
export function editArchive(bytes: Uint8Array, editEntries: (entries: Unzipped) => unknown) {
  const entries = unzipSync(bytes);
  editEntries(entries);

  return zipSync(entries, { level: 0 });
}

export function editManifest(
  bytes: Uint8Array,
  editJson: (manifest: ManifestJson, entries: Unzipped) => unknown
) {
  return editArchive(bytes, entries => {
    const manifest = readManifestJson(bytes);
    editJson(manifest, entries);
    entries['manifest.json'] = strToU8(JSON.stringify(manifest));
  });
}

export function getPrimaryPhotoPath(bytes: Uint8Array, statePosition: number) {
  return `photos/${readManifestJson(bytes).states[statePosition].primaryPhotoId}.jpg`;
}

/** Returns a copy of the file with one byte changed in the middle of the stored entry at `path`. */
export function corruptEntry(bytes: Uint8Array, path: string) {
  const content = unzipSync(bytes)[path];
  const copy = Buffer.from(bytes);
  copy[copy.indexOf(Buffer.from(content)) + Math.floor(content.length / 2)] ^= 1;

  return copy;
}

export function listProjectTitles({ store }: TestAppServices) {
  return store.database
    .select()
    .from(projects)
    .all()
    .map(project => project.title);
}

/** Asserts that the device has no project, stored file, cached file or open handle. */
export function expectEmptyStorage(services: TestAppServices) {
  expect(listProjectTitles(services)).toEqual([]);
  expect(services.storage.listCachePaths()).toEqual([]);
  expect(services.files.openHandleCount).toBe(0);
  expectConsistentStorage(services);
}

/** Asserts that importing `bytes` fails with `code` and leaves nothing on a new device. */
export async function expectImportRejection(bytes: Uint8Array, code: string, location = {}) {
  const services = createTestAppServices();

  await expect(importFromBytes(services, bytes)).rejects.toMatchObject({ code, location });
  expectEmptyStorage(services);
}
