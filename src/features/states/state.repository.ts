import { and, eq } from 'drizzle-orm';
import { clamp } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';

import { insertRows } from '@/db/insert-rows';
import { PHOTO_SLOTS, type PhotoSlot } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import { states, type CapturedState } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import { deletePhotos, getPhotos } from '@/features/photos/photo.repository';
import { markProjectUpdated } from '@/features/projects/project.repository';
import { getSlotColumn, listPhotoIds } from '@/features/states/photo-slots';
import {
  countStates,
  shiftPositions,
  TEMPORARY_POSITION
} from '@/features/states/state-order.repository';
import { createSearchText } from '@/lib/search-text';
import { trimToNull } from '@/lib/text';
import type { Database } from '@/platform/services/database';

export type StateText = Pick<CapturedState, 'changeNote' | 'containerLabel'>;
export type StateWithoutText = Omit<CapturedState, keyof StateText | 'searchText'>;
export type StatePhotos = Partial<Record<PhotoSlot, Photo>>;
type NewState = Pick<CapturedState, 'id' | 'primaryPhotoId'> &
  Partial<Pick<CapturedState, 'sourceVideoId' | 'sourceTimeMs' | 'createdAt'>>;

export function findState(database: Database, stateId: string): CapturedState | undefined {
  return database.select().from(states).where(eq(states.id, stateId)).get();
}

/** Like `findState`, but throws when the state does not exist. */
export function getState(database: Database, stateId: string): CapturedState {
  const state = findState(database, stateId);
  if (state === undefined) {
    throw new Error(`No state has stateId ${stateId}`);
  }
  return state;
}

export function findStateText(
  database: Database,
  stateId: string,
  column: keyof StateText
): string | null {
  return findState(database, stateId)?.[column] ?? null;
}

/** A screen that reads this in place of `findState` does not render when typed text is saved. */
export function findStateWithoutText(
  database: Database,
  stateId: string
): StateWithoutText | undefined {
  const state = findState(database, stateId);
  return state && omit(state, ['changeNote', 'containerLabel', 'searchText']);
}

export function findStateAtPosition(
  database: Database,
  projectId: string,
  position: number
): CapturedState | undefined {
  return database
    .select()
    .from(states)
    .where(and(eq(states.projectId, projectId), eq(states.position, position)))
    .get();
}

/** Returns the photo in each filled slot; empty when the state does not exist. */
export function getStatePhotos(database: Database, stateId: string): StatePhotos {
  const state = findState(database, stateId);
  if (state === undefined) {
    return {};
  }
  const photos = getPhotos(database, listPhotoIds(state));
  return Object.fromEntries(
    PHOTO_SLOTS.map(slot => [slot, photos.find(photo => photo.id === state[getSlotColumn(slot)])])
  );
}

export function updateState(
  transaction: Transaction,
  stateId: string,
  values: Partial<CapturedState>
): void {
  transaction.update(states).set(values).where(eq(states.id, stateId)).run();
  markProjectUpdated(transaction, getState(transaction, stateId).projectId);
}

/** Inserts `newStates` in order from `position`, or after the last state by default. */
export function insertStates(
  transaction: Transaction,
  projectId: string,
  newStates: NewState[],
  position = Infinity
): void {
  const stateCount = countStates(transaction, projectId);
  const first = clamp(position, 0, stateCount);
  shiftPositions(transaction, projectId, { first, last: stateCount - 1, delta: newStates.length });
  const defaults = { projectId, searchText: '', createdAt: new Date() };
  const rows = newStates.map((state, index) => ({
    ...defaults,
    ...state,
    position: first + index
  }));
  insertRows(transaction, states, rows);
  markProjectUpdated(transaction, projectId);
}

/** Changes the fields that `changes` names. Blank text is stored as null. */
export function updateStateText(
  transaction: Transaction,
  stateId: string,
  changes: Partial<StateText>
): void {
  const text = { ...getState(transaction, stateId), ...changes };
  const changeNote = trimToNull(text.changeNote);
  const containerLabel = trimToNull(text.containerLabel);
  const searchText = createSearchText(changeNote, containerLabel);
  updateState(transaction, stateId, { changeNote, containerLabel, searchText });
}

/** Moves the state to `position`, which is clamped to the project's range. */
export function moveState(transaction: Transaction, stateId: string, position: number): void {
  const { projectId, position: source } = getState(transaction, stateId);
  const target = clamp(position, 0, countStates(transaction, projectId) - 1);
  updateState(transaction, stateId, { position: TEMPORARY_POSITION - 1 });
  shiftPositions(
    transaction,
    projectId,
    target < source
      ? { first: target, last: source - 1, delta: 1 }
      : { first: source + 1, last: target, delta: -1 }
  );
  updateState(transaction, stateId, { position: target });
}

/** Deletes the state and closes the gap in positions. The caller deletes or reuses its photos. */
export function deleteStateRow(transaction: Transaction, state: CapturedState): void {
  const last = countStates(transaction, state.projectId) - 1;
  transaction.delete(states).where(eq(states.id, state.id)).run();
  shiftPositions(transaction, state.projectId, { first: state.position + 1, last, delta: -1 });
  markProjectUpdated(transaction, state.projectId);
}

/** Deletes the state with its photos, parts and markup. Run it through `commitDeletion`. */
export function deleteState(transaction: Transaction, stateId: string): void {
  const state = getState(transaction, stateId);
  deleteStateRow(transaction, state);
  deletePhotos(transaction, listPhotoIds(state));
}
