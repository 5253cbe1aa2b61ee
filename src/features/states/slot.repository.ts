import { and, eq, inArray, notInArray } from 'drizzle-orm';

import type { PhotoSlot } from '@/db/schema/enums';
import { markup, parts } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import type { PhotoFile } from '@/features/photos/photo-file.service';
import { deletePhotos, insertPhoto } from '@/features/photos/photo.repository';
import { findProject, setProjectCover } from '@/features/projects/project.repository';
import { getSlotColumn, listPhotoIds, type OptionalSlot } from '@/features/states/photo-slots';
import { getState, updateState } from '@/features/states/state.repository';

/** Puts a new `photo` in `slot`. It replaces a previous photo there, also as the cover. */
export function setSlotPhoto(
  transaction: Transaction,
  stateId: string,
  slot: PhotoSlot,
  photo: PhotoFile & { id: string }
): void {
  const state = getState(transaction, stateId);
  const previousPhotoId = state[getSlotColumn(slot)];
  insertPhoto(transaction, { ...photo, projectId: state.projectId });
  updateState(transaction, stateId, { [getSlotColumn(slot)]: photo.id });
  if (previousPhotoId === null) {
    return;
  }
  if (findProject(transaction, state.projectId)?.coverPhotoId === previousPhotoId) {
    setProjectCover(transaction, state.projectId, photo.id);
  }
  deletePhotos(transaction, [previousPhotoId]);
}

/** Deletes the photo in `slot`, if any. Run it through `commitDeletion`. */
export function deleteSlotPhoto(
  transaction: Transaction,
  stateId: string,
  slot: OptionalSlot
): void {
  const photoId = getState(transaction, stateId)[getSlotColumn(slot)];
  if (photoId !== null) {
    updateState(transaction, stateId, { [getSlotColumn(slot)]: null });
    deletePhotos(transaction, [photoId]);
  }
}

/** Empties `slot` and returns the id of its photo, which the caller must put in another slot. */
export function detachSlotPhoto(
  transaction: Transaction,
  stateId: string,
  slot: OptionalSlot
): string {
  const photoId = getState(transaction, stateId)[getSlotColumn(slot)];
  if (photoId === null) {
    throw new Error(`Slot ${slot} of state ${stateId} is empty`);
  }
  updateState(transaction, stateId, { [getSlotColumn(slot)]: null });
  return photoId;
}

export function swapWithPrimary(
  transaction: Transaction,
  stateId: string,
  slot: OptionalSlot
): void {
  const { primaryPhotoId } = getState(transaction, stateId);
  updateState(transaction, stateId, {
    primaryPhotoId: detachSlotPhoto(transaction, stateId, slot),
    [getSlotColumn(slot)]: primaryPhotoId
  });
}

/** Unlinks each pin on the state's photos whose part belongs to another state. */
export function clearInvalidPinLinks(transaction: Transaction, stateId: string): void {
  const photoIds = listPhotoIds(getState(transaction, stateId));
  const partIds = transaction
    .select({ id: parts.id })
    .from(parts)
    .where(eq(parts.stateId, stateId));
  transaction
    .update(markup)
    .set({ partId: null })
    .where(and(inArray(markup.photoId, photoIds), notInArray(markup.partId, partIds)))
    .run();
}
