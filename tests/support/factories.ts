import { createHash, randomUUID } from 'node:crypto';

import { markup } from '@/db/schema/state-tables';
import { getParts, insertPart, type PartDetails } from '@/features/parts/part.repository';
import { createPhotoPaths, listPhotoPaths } from '@/features/photos/photo-file.service';
import { insertPhoto } from '@/features/photos/photo.repository';
import {
  findProject,
  insertProject,
  type ProjectDetails
} from '@/features/projects/project.repository';
import type { OptionalSlot } from '@/features/states/photo-slots';
import { setSlotPhoto } from '@/features/states/slot.repository';
import {
  getState,
  insertStates,
  updateStateText,
  type StateText
} from '@/features/states/state.repository';
import type { Size } from '@/lib/image-size';
import { resolveDocumentUri } from '@/platform/file-locations';

import type { TestAppServices } from './create-test-app-services';
import { createTestJpeg } from './test-images';

export interface StateOptions extends Partial<StateText> {
  parts?: Partial<PartDetails>[];
  /** The slots to fill besides the primary. */
  slots?: OptionalSlot[];
  photoSize?: Size;
  sourceVideoId?: string;
  sourceTimeMs?: number;
}

export interface ProjectOptions extends Partial<ProjectDetails> {
  /** In captured order. A number creates that many states without text or parts. */
  states?: StateOptions[] | number;
}

let photoCount = 0;

/** Writes a photo's files and returns its columns. By default, each photo has different content. */
export function writePhoto(
  services: TestAppServices,
  size: Size = { width: 48, height: 64 },
  content: Uint8Array = createTestJpeg({ ...size, seed: ++photoCount })
) {
  const paths = createPhotoPaths(services.crypto);
  for (const path of listPhotoPaths(paths)) {
    services.storage.writeFile(resolveDocumentUri(services.files, path), content);
  }

  return {
    id: randomUUID(),
    ...paths,
    ...size,
    sha256: createHash('sha256').update(content).digest('hex'),
    bytes: content.length,
    thumbnailBytes: content.length
  };
}

/** Appends a state with real photo files. Returns its row and its parts. */
export function createState(
  services: TestAppServices,
  projectId: string,
  { parts = [], slots = [], photoSize, sourceVideoId, sourceTimeMs, ...text }: StateOptions = {}
) {
  const stateId = randomUUID();

  return services.store.runTransaction(transaction => {
    const photo = writePhoto(services, photoSize);
    insertPhoto(transaction, { ...photo, projectId });
    insertStates(transaction, projectId, [
      { id: stateId, primaryPhotoId: photo.id, sourceVideoId, sourceTimeMs }
    ]);
    updateStateText(transaction, stateId, text);
    for (const slot of slots) {
      setSlotPhoto(transaction, stateId, slot, writePhoto(services, photoSize));
    }
    for (const part of parts) {
      insertPart(transaction, { id: randomUUID(), stateId, name: 'Screw', quantity: 1, ...part });
    }

    return { ...getState(transaction, stateId), parts: getParts(transaction, stateId) };
  });
}

/** Creates a teardown by default. Returns its row and its states. */
export function createProject(
  services: TestAppServices,
  { states = [], ...details }: ProjectOptions = {}
) {
  const id = randomUUID();
  services.store.runTransaction(transaction =>
    insertProject(transaction, { id, title: 'Desk radio', direction: 'teardown', ...details })
  );
  const stateOptions: StateOptions[] = typeof states === 'number' ? Array(states).fill({}) : states;
  const createdStates = stateOptions.map(options => createState(services, id, options));

  return { ...findProject(services.store.database, id)!, states: createdStates };
}

/** Creates a red arrow by default, or a pin when `values` has a `pinNumber`. */
export function createMark(
  services: TestAppServices,
  photoId: string,
  values: Partial<typeof markup.$inferInsert> = {}
) {
  const kind = values.pinNumber ? 'pin' : 'arrow';
  const geometry = { x1: 0.5, y1: 0.5, x2: kind === 'pin' ? 0.55 : 0.8, y2: 0.5, z: 0 };

  return services.store.runTransaction(transaction =>
    transaction
      .insert(markup)
      .values({ id: randomUUID(), photoId, kind, color: 'red', ...geometry, ...values })
      .returning()
      .get()
  );
}
