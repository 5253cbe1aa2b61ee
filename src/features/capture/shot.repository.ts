import { PHOTO_SLOTS, type PhotoSlot } from '@/db/schema/enums';
import type { CapturedState } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import { getSlotColumn } from '@/features/states/photo-slots';
import { deleteSlotPhoto, detachSlotPhoto } from '@/features/states/slot.repository';
import {
  mergeStateIntoSlot,
  splitSlotIntoState,
  type MergeRecord
} from '@/features/states/state-merge.repository';
import { countStates } from '@/features/states/state-order.repository';
import { deleteState, findStateAtPosition, updateState } from '@/features/states/state.repository';
import type { Database } from '@/platform/services/database';

/** The most recent photo of a capture session, where it is stored now. */
export interface Shot {
  state: CapturedState;
  slot: PhotoSlot;
  /** The state whose detail or tray photo the shot is or can become. */
  precedingState: CapturedState | undefined;
}

/**
 * Returns the state directly before a session's insertion point. `followingStateCount` is the number
 * of states after that point, which shots, moves and discards do not change.
 */
export function findLatestState(
  database: Database,
  projectId: string,
  followingStateCount: number
): CapturedState | undefined {
  const position = countStates(database, projectId) - followingStateCount - 1;
  return findStateAtPosition(database, projectId, position);
}

/** Returns undefined unless `photoId` is in a slot of the session's latest state. */
export function findShot(
  database: Database,
  projectId: string,
  followingStateCount: number,
  photoId: string | undefined
): Shot | undefined {
  const state = findLatestState(database, projectId, followingStateCount);
  const slot = state && PHOTO_SLOTS.find(candidate => state[getSlotColumn(candidate)] === photoId);
  if (!state || !slot) {
    return undefined;
  }
  const precedingState =
    slot === 'primary' ? findStateAtPosition(database, projectId, state.position - 1) : state;
  return { state, slot, precedingState };
}

interface ShotMove {
  /** `primary` makes the shot a state of its own, with the id `newStateId`. */
  targetSlot: PhotoSlot;
  newStateId: string;
  /** The result of the shot's previous move. */
  mergeRecord: MergeRecord | undefined;
}

/** Moves the shot with its note and parts. A photo already in `targetSlot` is deleted. */
export function moveShot(
  transaction: Transaction,
  { state, slot, precedingState }: Shot,
  { targetSlot, newStateId, mergeRecord }: ShotMove
): MergeRecord | undefined {
  if (precedingState === undefined || slot === targetSlot) {
    throw new Error(`Cannot move the shot in state ${state.id} from ${slot} to ${targetSlot}`);
  }
  if (targetSlot === 'primary') {
    if (slot !== 'primary') {
      splitSlotIntoState(transaction, { stateId: state.id, slot, newStateId, mergeRecord });
    }
    return undefined;
  }

  deleteSlotPhoto(transaction, precedingState.id, targetSlot);
  if (slot === 'primary') {
    const merge = { stateId: state.id, targetStateId: precedingState.id, slot: targetSlot };
    return mergeStateIntoSlot(transaction, merge);
  }
  const photoId = detachSlotPhoto(transaction, state.id, slot);
  updateState(transaction, state.id, { [getSlotColumn(targetSlot)]: photoId });
  return mergeRecord;
}

export function deleteShot(transaction: Transaction, { state, slot }: Shot): void {
  if (slot === 'primary') {
    deleteState(transaction, state.id);
  } else {
    deleteSlotPhoto(transaction, state.id, slot);
  }
}
