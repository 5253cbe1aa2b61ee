import { loadAsync } from 'expo-font';

import type { AppServices } from '@/db/app-services';
import { openDataStore } from '@/db/data-store';
import { PHOTO_SLOTS } from '@/db/schema/enums';
import { getDefaultOrder } from '@/features/guide/guide-order';
import { restoreGuideRun } from '@/features/guide/guide-run.repository';
import { saveMarks } from '@/features/markup/markup.repository';
import { getParts, insertPart } from '@/features/parts/part.repository';
import { insertProject } from '@/features/projects/project.repository';
import { createStateFromPhoto, saveSlotPhoto } from '@/features/states/state-photo.service';
import { getStatePhotos, updateStateText } from '@/features/states/state.repository';
import { createTemporaryUri } from '@/platform/file-locations';
import type { PlatformServices } from '@/platform/platform-services';
import { FONT_ASSETS } from '@/theme/fonts';

import { encodeCanvas } from '../canvas';
import { writeBlob } from '../services/files';
import { KEYPAD_BUILD } from './keypad-build';
import { RADIO_TEARDOWN } from './radio-teardown';
import { createMarkupRows } from './sample-markup';
import { renderSamplePhotos, type SamplePhoto, type SamplePhotos } from './sample-photos';
import type { SampleProject, SampleState } from './sample-project';

async function writeTemporaryPhoto(services: AppServices, photo: SamplePhoto): Promise<string> {
  const uri = createTemporaryUri(services, 'jpg');
  await writeBlob(uri, await encodeCanvas(photo.canvas, 'image/jpeg'));
  return uri;
}

/** Returns the id of the new state that holds `photos`. */
async function createStateWithPhotos(
  services: AppServices,
  projectId: string,
  photos: SamplePhotos
): Promise<string> {
  const primaryUri = await writeTemporaryPhoto(services, photos.primary);
  const stateId = await createStateFromPhoto(services, { projectId, sourceUri: primaryUri });

  for (const slot of PHOTO_SLOTS) {
    const photo = photos[slot];
    if (photo && slot !== 'primary') {
      const sourceUri = await writeTemporaryPhoto(services, photo);
      await saveSlotPhoto(services, { stateId, slot, sourceUri });
    }
  }
  return stateId;
}

function annotateState(
  { store, crypto }: AppServices,
  stateId: string,
  { changeNote, containerLabel, parts, marks }: SampleState,
  photos: SamplePhotos
): void {
  store.runTransaction(transaction => {
    updateStateText(transaction, stateId, { changeNote, containerLabel: containerLabel ?? null });
    for (const part of parts) {
      insertPart(transaction, { id: crypto.createUuid(), stateId, note: null, ...part });
    }

    const partRows = getParts(transaction, stateId);
    const photoRows = getStatePhotos(transaction, stateId);
    for (const slot of PHOTO_SLOTS) {
      if (marks?.[slot] && photos[slot] && photoRows[slot]) {
        saveMarks(
          transaction,
          photoRows[slot].id,
          createMarkupRows(marks[slot], photos[slot], partRows)
        );
      }
    }
  });
}

async function createSampleProject(services: AppServices, sample: SampleProject): Promise<void> {
  const { store, crypto } = services;
  const projectId = crypto.createUuid();
  store.runTransaction(transaction =>
    insertProject(transaction, { id: projectId, ...sample.details })
  );

  const stateIds: string[] = [];
  for (const [position, photos] of renderSamplePhotos(sample).entries()) {
    const stateId = await createStateWithPhotos(services, projectId, photos);
    annotateState(services, stateId, sample.states[position], photos);
    stateIds.push(stateId);
  }

  if (sample.completedStepCount > 0) {
    const order = getDefaultOrder(sample.details.direction);
    const stepStateIds = order === 'reverse' ? stateIds.reverse() : stateIds;
    store.runTransaction(transaction =>
      restoreGuideRun(transaction, {
        id: crypto.createUuid(),
        projectId,
        order,
        runCount: 1,
        completedStateIds: stepStateIds.slice(0, sample.completedStepCount),
        checkedPartIds: []
      })
    );
  }
}

/** Writes through a data store of its own, so a running app must reload to show the projects. */
export async function loadSampleProjects({
  database,
  ...otherServices
}: PlatformServices): Promise<void> {
  const services = { ...otherServices, store: openDataStore(database) };
  await loadAsync(FONT_ASSETS);
  await createSampleProject(services, KEYPAD_BUILD);
  await createSampleProject(services, RADIO_TEARDOWN);
}
