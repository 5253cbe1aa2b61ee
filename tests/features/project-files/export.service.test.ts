import { sumBy } from 'es-toolkit/math';
import { unzipSync } from 'fflate';

import { photos } from '@/db/schema/project-tables';
import { createExportPlan } from '@/features/project-files/export-plan';
import { exportProject } from '@/features/project-files/export.service';
import { findProject } from '@/features/projects/project.repository';
import { getStatePhotos } from '@/features/states/state.repository';
import { AbortError } from '@/lib/long-task';
import { StorageFullError } from '@/lib/storage-full-error';
import { resolveDocumentUri } from '@/platform/file-locations';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createProject, createState } from '@tests/support/factories';
import { createTestJpeg } from '@tests/support/test-images';

import { readProjectContent } from './project-content';
import { createFullProject, exportToBytes, importFromBytes } from './project-file-fixtures';

let services: TestAppServices;
let project: ReturnType<typeof createFullProject>;

beforeEach(() => {
  services = createTestAppServices();
  project = createFullProject(services);
});

function createPlan() {
  return createExportPlan(services.store.database, project.id);
}

function getPrimaryPhotoUri(statePosition: number) {
  const { primary } = getStatePhotos(services.store.database, project.states[statePosition].id);

  return resolveDocumentUri(services.files, primary!.path);
}

function expectNoExport() {
  expect(services.storage.listCachePaths()).toEqual([]);
  expect(services.files.openHandleCount).toBe(0);
  expect(findProject(services.store.database, project.id)?.lastExportedAt).toBeNull();
}

it("writes the manifest and the project's photos, and nothing else", async () => {
  const photoPaths = services.store.database
    .select()
    .from(photos)
    .all()
    .map(photo => `photos/${photo.id}.jpg`);
  createProject(services, { title: 'Other project', states: 1 });

  const entries = unzipSync(await exportToBytes(services, project.id));

  expect(Object.keys(entries).sort()).toEqual(['manifest.json', ...photoPaths.sort()]);
});

it('names the file after the title', async () => {
  const { id } = createProject(services, { title: 'AM/FM radio #2' });

  await exportToBytes(services, id);

  expect(services.storage.listCachePaths()).toEqual(['exports/AM%20FM%20radio%20%232.putback']);
});

it('plans the exact size of the file', async () => {
  const { sizeBytes } = createPlan();

  expect(await exportToBytes(services, project.id)).toHaveLength(sizeBytes);
});

it('records when the file was made', async () => {
  const startTimeMs = Date.now();

  await exportToBytes(services, project.id);

  const { lastExportedAt } = findProject(services.store.database, project.id)!;
  expect(lastExportedAt?.getTime()).toBeGreaterThanOrEqual(startTimeMs);
});

it('stops at a missing photo and names its state', async () => {
  services.storage.removeFile(getPrimaryPhotoUri(1));

  const result = exportToBytes(services, project.id);

  await expect(result).rejects.toMatchObject({
    code: 'photo-missing',
    location: { statePosition: 1 }
  });
  expectNoExport();
});

it('stops at a damaged photo and names its state', async () => {
  services.storage.writeFile(getPrimaryPhotoUri(1), createTestJpeg().subarray(0, 300));

  const result = exportToBytes(services, project.id);

  await expect(result).rejects.toMatchObject({
    code: 'photo-checksum',
    location: { statePosition: 1 }
  });
  expectNoExport();
});

it('refuses a project whose manifest exceeds 16 MiB', () => {
  createState(services, project.id, { parts: Array(560).fill({ note: '螺'.repeat(10_000) }) });

  expect(createPlan).toThrow('manifest-too-large');
});

it('leaves no file when it is cancelled', async () => {
  const controller = new AbortController();

  const result = exportProject(services, createPlan(), {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 2 && controller.abort()
  });

  await expect(result).rejects.toThrow(AbortError);
  expectNoExport();
});

it('leaves no file when storage fills up', async () => {
  services.storage.fillBeforeCall(call => call.operation === 'appendBytes');

  await expect(exportToBytes(services, project.id)).rejects.toThrow(StorageFullError);

  expectNoExport();
});

describe('with a photo budget', () => {
  beforeEach(() => {
    createState(services, project.id, { photoSize: { width: 1600, height: 1200 } });
  });

  async function exportWithBudget(fractionOfPhotoBytes: number) {
    const plan = createPlan();
    const photoBudgetBytes =
      sumBy(plan.manifest.photos, photo => photo.bytes) * fractionOfPhotoBytes;
    const uri = await exportProject(services, { ...plan, photoBudgetBytes });
    const projectId = await importFromBytes(services, services.storage.getFile(uri).bytes);

    return { photoBudgetBytes, projectId, states: readProjectContent(services, projectId).states };
  }

  it('makes an importable file whose photos fit the budget', async () => {
    const { photoBudgetBytes, projectId } = await exportWithBudget(0.6);

    const { manifest } = createExportPlan(services.store.database, projectId);
    expect(sumBy(manifest.photos, photo => photo.bytes)).toBeLessThanOrEqual(photoBudgetBytes);
  });

  it('reduces only the largest photos', async () => {
    const originalStates = readProjectContent(services, project.id).states;

    const { states } = await exportWithBudget(0.6);

    expect(states.slice(0, 2)).toEqual(originalStates.slice(0, 2));
    expect(states[2].primary.width).toBeLessThan(1600);
  });

  it('keeps the aspect ratio, so that marks stay in place', async () => {
    const { states } = await exportWithBudget(0.6);

    expect(states[2].primary.width / states[2].primary.height).toBeCloseTo(4 / 3);
  });

  it('reduces no photo when they fit exactly', async () => {
    const { states } = await exportWithBudget(1);

    expect(states).toEqual(readProjectContent(services, project.id).states);
  });

  it("leaves the project's own photos unchanged", async () => {
    const originalContent = readProjectContent(services, project.id);

    await exportWithBudget(0.6);

    expect(readProjectContent(services, project.id)).toEqual(originalContent);
  });
});
