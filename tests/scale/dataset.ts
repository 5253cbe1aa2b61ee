import { range } from 'es-toolkit/math';
import { randomUUID } from 'node:crypto';

import { insertPendingPaths } from '@/db/pending-deletions';
import { PHOTO_SLOTS } from '@/db/schema/enums';
import { restoreGuideRun } from '@/features/guide/guide-run.repository';
import { createPhotoPaths, listPhotoPaths } from '@/features/photos/photo-file.service';
import { insertImportedProject } from '@/features/project-files/import.repository';
import type { Manifest } from '@/features/project-files/manifest/manifest.schema';
import { FORMAT_VERSION } from '@/features/project-files/project-file-format';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { relaunchServices } from '@tests/support/create-test-services';
import { writePhoto } from '@tests/support/factories';
import { createTestJpeg } from '@tests/support/test-images';

export const MAIN_PROJECT_TITLE = 'Car restoration';

const PARTS_PER_STATE = 5;
const STATES_PER_OTHER_PROJECT = 3;
const PHOTO_SIZE = { width: 48, height: 64 };
const PIN = { kind: 'pin', color: 'red', x1: 0.5, y1: 0.9, x2: 0.55, y2: 0.9 } as const;

export interface DatasetSize {
  projectCount: number;
  /** Of the main project. */
  stateCount: number;
}

export type Dataset = ReturnType<typeof createDataset>;

function createStateRows(photoIds: string[], position: number) {
  const [primaryPhotoId, trayPhotoId, ...detailPhotoIds] = photoIds;
  const state = {
    id: randomUUID(),
    position,
    changeNote: `Removed bracket ${position + 1}\nThe long edge faces the front.`,
    containerLabel: `Bag ${position + 1}`,
    primaryPhotoId,
    detailPhotoIds,
    trayPhotoId,
    createdAt: new Date()
  };
  const parts = range(PARTS_PER_STATE).map(() => ({
    id: randomUUID(),
    stateId: state.id,
    name: `Screw ${position + 1}`,
    quantity: 2,
    note: 'Hand tight'
  }));
  const pins = parts.map((part, z) => ({
    ...PIN,
    id: randomUUID(),
    photoId: primaryPhotoId,
    partId: part.id,
    pinNumber: z + 1,
    z
  }));

  return { state, parts, pins };
}

/** Inserts in batches, as an import does: the factories take too long for 1,000 states. */
function insertTeardown(services: TestAppServices, title: string, stateCount: number) {
  const content = createTestJpeg(PHOTO_SIZE);
  const photosByState = range(stateCount).map(() =>
    PHOTO_SLOTS.map(() => ({ ...writePhoto(services, PHOTO_SIZE, content), createdAt: new Date() }))
  );
  const rows = photosByState.map(photos => photos.map(photo => photo.id)).map(createStateRows);
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    project: {
      id: randomUUID(),
      title,
      description: null,
      direction: 'teardown',
      coverPhotoId: null,
      createdAt: new Date(),
      updatedAt: new Date()
    },
    states: rows.map(row => row.state),
    parts: rows.flatMap(row => row.parts),
    markup: rows.flatMap(row => row.pins),
    photos: photosByState.flat(),
    guideRun: null
  };
  services.store.runTransaction(transaction =>
    insertImportedProject(transaction, manifest, photosByState.flat())
  );

  return manifest;
}

/** Each state has 4 photos, 5 parts and 5 pins. The main project's guide is half done. */
export function createDataset({ projectCount, stateCount }: DatasetSize) {
  const services = createTestAppServices();
  for (const index of range(1, projectCount)) {
    insertTeardown(services, `Project ${index}`, STATES_PER_OTHER_PROJECT);
  }
  const { project, states } = insertTeardown(services, MAIN_PROJECT_TITLE, stateCount);
  services.store.runTransaction(transaction =>
    restoreGuideRun(transaction, {
      id: randomUUID(),
      projectId: project.id,
      order: 'reverse',
      runCount: 1,
      completedStateIds: states.slice(stateCount / 2).map(state => state.id),
      checkedPartIds: []
    })
  );

  return { services, projectId: project.id, states };
}

/** Simulates a killed import of the main project's size, on a disk that finishes no deletion. */
export function relaunchWithStalledCleanup(dataset: Dataset) {
  const services = createTestAppServices(relaunchServices(dataset.services));
  const paths = range(dataset.states.length * PHOTO_SLOTS.length).flatMap(() =>
    listPhotoPaths(createPhotoPaths(services.crypto))
  );
  services.store.runTransaction(transaction =>
    insertPendingPaths(transaction, paths, 'uncommitted')
  );
  services.files.deleteFile = () => new Promise(() => {});

  return services;
}
