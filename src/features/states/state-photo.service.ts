import type { AppServices } from '@/db/app-services';
import { markFilesObsolete } from '@/db/pending-deletions';
import type { PhotoSlot } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import { rotateMarksClockwise } from '@/features/markup/markup.repository';
import { PhotoChangedError } from '@/features/photos/photo-changed-error';
import { commitWithPhoto } from '@/features/photos/photo-file.service';
import { findPhoto, insertPhoto, replacePhotoFile } from '@/features/photos/photo.repository';
import { getSlotColumn } from '@/features/states/photo-slots';
import { setSlotPhoto } from '@/features/states/slot.repository';
import { getInsertPosition } from '@/features/states/state-order.repository';
import { getState, insertStates } from '@/features/states/state.repository';
import { resolveDocumentUri } from '@/platform/file-locations';

interface PhotoSource {
  /** A local image file, which is left in place unless `obsoletePaths` names it. */
  sourceUri: string;
  /** Stored files to delete once the photo is committed. */
  obsoletePaths?: string[];
  /** The id of the new photo. Defaults to a random UUID. */
  photoId?: string;
}

interface NewStatePhoto extends PhotoSource {
  projectId: string;
  /** The number of states that came after the new one at `takenAt`. Defaults to 0. */
  followingStateCount?: number;
  /** Defaults to now. */
  takenAt?: Date;
}

/** Stores the image as the primary photo of a new state and returns the state's id. */
export async function createStateFromPhoto(
  services: AppServices,
  {
    projectId,
    sourceUri,
    followingStateCount = 0,
    takenAt = new Date(),
    obsoletePaths = [],
    photoId = services.crypto.createUuid()
  }: NewStatePhoto
): Promise<string> {
  const state = { id: services.crypto.createUuid(), primaryPhotoId: photoId, createdAt: takenAt };
  await commitWithPhoto(services, {
    sourceUri,
    writeRows(transaction, file) {
      const position = getInsertPosition(transaction, projectId, { followingStateCount, takenAt });
      insertPhoto(transaction, { id: photoId, projectId, ...file });
      insertStates(transaction, projectId, [state], position);
      markFilesObsolete(transaction, obsoletePaths);
    }
  });
  return state.id;
}

export interface SlotTarget {
  stateId: string;
  slot: PhotoSlot;
  /** The photo that the user agreed to delete, with its markup; null for an empty slot. */
  replacedPhotoId?: string | null;
}

/** Stores the image in `slot`. Throws `PhotoChangedError` if that would delete another photo. */
export function saveSlotPhoto(
  services: AppServices,
  {
    stateId,
    slot,
    sourceUri,
    replacedPhotoId = null,
    obsoletePaths = [],
    photoId = services.crypto.createUuid()
  }: SlotTarget & PhotoSource
): Promise<void> {
  return commitWithPhoto(services, {
    sourceUri,
    writeRows(transaction, file) {
      const currentPhotoId = getState(transaction, stateId)[getSlotColumn(slot)];
      if (currentPhotoId !== null && currentPhotoId !== replacedPhotoId) {
        throw new PhotoChangedError(
          `Expected ${replacedPhotoId} in ${slot}, found ${currentPhotoId}`
        );
      }
      setSlotPhoto(transaction, stateId, slot, { id: photoId, ...file });
      markFilesObsolete(transaction, obsoletePaths);
    }
  });
}

/** Turns the photo and its markup by 90 degrees. */
export function rotatePhotoClockwise(services: AppServices, photo: Photo): Promise<void> {
  return commitWithPhoto(services, {
    sourceUri: resolveDocumentUri(services.files, photo.path),
    rotationDegrees: 90,
    writeRows(transaction, file) {
      if (findPhoto(transaction, photo.id)?.path !== photo.path) {
        throw new PhotoChangedError(`Photo ${photo.id} no longer has path ${photo.path}`);
      }
      replacePhotoFile(transaction, photo.id, file);
      rotateMarksClockwise(transaction, photo.id);
    }
  });
}
