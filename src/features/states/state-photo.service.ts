import type { AppServices } from '@/db/app-services';
import type { PhotoSlot } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import { rotateMarksClockwise } from '@/features/markup/markup.repository';
import { commitWithPhoto } from '@/features/photos/photo-file.service';
import { insertPhoto, replacePhotoFile } from '@/features/photos/photo.repository';
import { setSlotPhoto } from '@/features/states/slot.repository';
import { insertStates } from '@/features/states/state.repository';
import { resolveDocumentUri } from '@/platform/file-locations';

interface NewStatePhoto {
  projectId: string;
  /** A local image file, which is left in place. */
  sourceUri: string;
  /** Defaults to the end of the project. */
  position?: number;
}

/** Stores the image as the primary photo of a new state and returns the state's id. */
export async function createStateFromPhoto(
  services: AppServices,
  { projectId, sourceUri, position }: NewStatePhoto
): Promise<string> {
  const stateId = services.crypto.createUuid();
  const photoId = services.crypto.createUuid();
  await commitWithPhoto(services, {
    sourceUri,
    writeRows(transaction, file) {
      insertPhoto(transaction, { id: photoId, projectId, ...file });
      insertStates(transaction, projectId, [{ id: stateId, primaryPhotoId: photoId }], position);
    }
  });
  return stateId;
}

/** Stores the image in `slot`. A photo already there is deleted with its markup, so ask first. */
export function saveSlotPhoto(
  services: AppServices,
  { stateId, slot, sourceUri }: { stateId: string; slot: PhotoSlot; sourceUri: string }
): Promise<void> {
  return commitWithPhoto(services, {
    sourceUri,
    writeRows: (transaction, file) =>
      setSlotPhoto(transaction, stateId, slot, { id: services.crypto.createUuid(), ...file })
  });
}

/** Turns the photo and its markup by 90 degrees. */
export function rotatePhotoClockwise(services: AppServices, photo: Photo): Promise<void> {
  return commitWithPhoto(services, {
    sourceUri: resolveDocumentUri(services.files, photo.path),
    rotationDegrees: 90,
    writeRows(transaction, file) {
      replacePhotoFile(transaction, photo.id, file);
      rotateMarksClockwise(transaction, photo.id);
    }
  });
}
