import { intersection } from 'es-toolkit/array';
import isDeepEqual from 'fast-deep-equal';

import { MAX_NOTE_LENGTH } from '@/db/schema/limits';
import type { Transaction } from '@/db/transaction';
import { getParts, moveParts } from '@/features/parts/part.repository';
import { getSlotColumn, listPhotoIds, type OptionalSlot } from '@/features/states/photo-slots';
import { clearInvalidPinLinks, detachSlotPhoto } from '@/features/states/slot.repository';
import {
  deleteStateRow,
  getState,
  insertStates,
  updateState,
  updateStateText,
  type StateText
} from '@/features/states/state.repository';
import { NoteLengthError } from '@/lib/note-length-error';

/** What a merge moved. `splitSlotIntoState` takes it to move the same content back. */
export interface MergeRecord {
  partIds: string[];
  sourceText: StateText;
  targetText: StateText;
}

/** A state has one label, so a second one is kept as a line of the note. Throws `NoteLengthError`. */
export function mergeStateText(target: StateText, source: StateText): StateText {
  const containerLabel = target.containerLabel ?? source.containerLabel;
  const otherLabel = source.containerLabel === containerLabel ? null : source.containerLabel;
  const noteLines = [target.changeNote, source.changeNote, otherLabel].filter(Boolean);
  const changeNote = noteLines.join('\n');
  if (changeNote.length > MAX_NOTE_LENGTH) {
    throw new NoteLengthError(`Merged note length ${changeNote.length} exceeds ${MAX_NOTE_LENGTH}`);
  }
  return { changeNote: changeNote || null, containerLabel };
}

function pickText({ changeNote, containerLabel }: StateText): StateText {
  return { changeNote, containerLabel };
}

/**
 * Moves a state's only photo to an empty `slot` of another state, together with its note, label
 * and parts, and deletes the emptied state.
 */
export function mergeStateIntoSlot(
  transaction: Transaction,
  { stateId, targetStateId, slot }: { stateId: string; targetStateId: string; slot: OptionalSlot }
): MergeRecord {
  const source = getState(transaction, stateId);
  const target = getState(transaction, targetStateId);
  if (listPhotoIds(source).length > 1) {
    throw new Error(`State ${stateId} has more than one photo and cannot be merged`);
  }
  if (target[getSlotColumn(slot)] !== null) {
    throw new Error(`Slot ${slot} of state ${targetStateId} is not empty`);
  }

  const record = {
    partIds: getParts(transaction, stateId).map(part => part.id),
    sourceText: pickText(source),
    targetText: pickText(target)
  };
  moveParts(transaction, record.partIds, targetStateId);
  deleteStateRow(transaction, source);
  updateState(transaction, targetStateId, { [getSlotColumn(slot)]: source.primaryPhotoId });
  updateStateText(transaction, targetStateId, mergeStateText(target, source));
  return record;
}

interface SlotSplit {
  stateId: string;
  slot: OptionalSlot;
  newStateId: string;
  /** From the merge that filled `slot`. Text and parts that changed since then stay in place. */
  mergeRecord?: MergeRecord;
}

/** Makes the photo in `slot` the primary photo of a new state directly after its state. */
export function splitSlotIntoState(
  transaction: Transaction,
  { stateId, slot, newStateId, mergeRecord }: SlotSplit
): void {
  const state = getState(transaction, stateId);
  const newState = { id: newStateId, primaryPhotoId: detachSlotPhoto(transaction, stateId, slot) };
  insertStates(transaction, state.projectId, [newState], state.position + 1);

  if (mergeRecord) {
    const { partIds, sourceText, targetText } = mergeRecord;
    const ownPartIds = getParts(transaction, stateId).map(part => part.id);
    moveParts(transaction, intersection(partIds, ownPartIds), newStateId);
    if (isDeepEqual(pickText(state), mergeStateText(targetText, sourceText))) {
      updateStateText(transaction, stateId, targetText);
      updateStateText(transaction, newStateId, sourceText);
    }
  }
  clearInvalidPinLinks(transaction, stateId);
  clearInvalidPinLinks(transaction, newStateId);
}
